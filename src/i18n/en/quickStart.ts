export const quickStart = {
  otherLength: 'Other length',
  minutes: '{{minutes}} min',
  startMinutes: 'Start {{minutes}} min',
  minutesLabel: 'Minutes',
  lengthError: 'Enter {{min}} to {{max}} minutes.',
  targetKinds: {
    label: 'Kind of timer',
    length: 'Length',
    finishTime: 'Finish time',
  },
  finishTime: {
    label: 'Finish by',
    summary:
      'About {{minutes}} min from now. There is no Pause, because the room’s clock keeps going.',
    passed: 'That time has already passed. Choose a later one.',
    tooFar: 'That is more than {{limit}} minutes away. Choose an earlier time.',
  },
} as const;
