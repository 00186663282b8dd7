export const watch = {
  title: 'Watch',
  titleWithState: 'Watch: {{state}}',
  noWatch: 'No watch found',
  noWatchHint: 'Pair a watch with this phone and install Speaker Timer on it.',
  selectedWatch: 'Your watch',
  selectionNote:
    'Your talks are copied to the watch you select, so it works without the phone. Switch it off to remove them.',
  state: {
    connected: 'Connected',
    syncing: 'Sending talks…',
    unreachable: 'Not reachable',
    appMissing: 'App not installed',
    phoneOutdated: 'Update needed',
    watchOutdated: 'Update needed',
  },
  hint: {
    connected: 'The watch keeps going if the connection drops.',
    syncing: 'Keep the watch near the phone.',
    unreachable: 'Bring the watch close and open Speaker Timer on it.',
    appMissing: 'Install Speaker Timer on the watch.',
    phoneOutdated: 'Update Speaker Timer on this phone.',
    watchOutdated: 'Update Speaker Timer on the watch.',
  },
  testVibration: 'Test watch vibration',
  testVibrationSent:
    'You should feel two taps. If not, open Speaker Timer on the watch and check its vibration settings.',
  vibrations: 'Watch vibrations',
  vibrationsNote: 'Each talk sets the vibrations of its own warnings.',
  signal: {
    sectionEnd: 'End of a section',
    handoff: 'Speaker handoff',
    timeUp: 'Time up',
  },
  pattern: {
    standard: 'Standard',
    short: 'Short',
    double: 'Double',
    long: 'Long',
  },
} as const;
