export const preflight = {
  skip: 'Skip checks',
  continue: 'Continue',
  muted: 'Your phone is silenced, so audio cues are muted.',
  openSettings: 'Open phone settings',
  useFinishTime: 'Finish by a clock time',
  fit: {
    label: 'Smart Fit to the time left',
    description: 'For this run only.',
    tooShort: 'The talk needs at least {{duration}}. Its sections will be as short as they can be.',
    noFlexibleSections: 'Every section is fixed or protected, so the plan stays as it is.',
  },
  startSection: 'Start from',
  singleSection: 'Only this section',
  partialNote: 'This rehearsal counts toward its sections’ statistics, not the talk’s totals.',
  signals: {
    title: 'Signals',
    vibration: 'Vibration',
    sound: {
      live: 'Sound in live talks',
      practice: 'Sound in rehearsals',
    },
  },
  checks: {
    title: 'Check your signals',
    untested: 'Test',
    passed: 'OK',
    failed: 'Failed',
    visual: {
      label: 'Colour flash',
      question: 'Could you see the colours from where you will stand?',
      advice: 'Turn up the brightness or move the phone closer.',
    },
    haptic: {
      label: 'Vibration',
      question: 'Did you feel two buzzes?',
      advice: 'Check that vibration is on and battery saving is off in your phone’s settings.',
    },
    audio: {
      label: 'Tone',
      question: 'Did you hear the tone?',
      advice: 'Turn off silent mode and raise the volume.',
    },
  },
} as const;
