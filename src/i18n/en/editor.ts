export const editor = {
  errors: {
    required: 'This can’t be empty.',
    tooLong: 'Use at most {{limit}} characters.',
    durationFormat: 'Enter a time such as 5, 4:30 or 90s.',
    durationRange: 'Enter a time from {{min}} to {{max}}.',
    integerRange: 'Enter a whole number from {{min}} to {{max}}.',
    minimumAbovePlanned: 'The minimum can’t be longer than the planned time.',
    plannedBelowMinimum: 'The planned time can’t be shorter than the minimum.',
    slideOrder: 'The first slide can’t come after the last.',
    duplicateSpeaker: 'Another speaker has this name.',
  },
} as const;
