export const results = {
  runAgain: 'Run again',
  abandoned: 'Abandoned',
  stillSpeaking: 'Still speaking?',
  legend: 'Planned (grey) and actual',
  actualOfPlanned: '{{actual}} of {{planned}}',
  notReached: 'Not reached',
  skipped: 'Skipped',
  openTalk: 'Open talk',
  saveAsTalk: 'Save as talk',
  discard: {
    label: 'Discard result',
    title: 'Discard this result?',
    message: 'It will be removed from History and statistics.',
    confirm: 'Discard',
  },
  missing: {
    title: 'This result is gone',
    message: 'It was discarded or replaced by a backup.',
  },
} as const;
