export const editor = {
  errors: {
    required: 'Das darf nicht leer sein.',
    tooLong: 'Verwende höchstens {{limit}} Zeichen.',
    durationFormat: 'Gib eine Zeit wie 5, 4:30 oder 90s ein.',
    durationRange: 'Gib eine Zeit von {{min}} bis {{max}} ein.',
    integerRange: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
    minimumAbovePlanned: 'Das Minimum darf nicht länger als die geplante Zeit sein.',
    plannedBelowMinimum: 'Die geplante Zeit darf nicht kürzer als das Minimum sein.',
    slideOrder: 'Die erste Folie darf nicht nach der letzten kommen.',
    duplicateSpeaker: 'Eine andere Person hat schon diesen Namen.',
  },
};
