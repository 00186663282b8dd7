export const settings = {
  language: {
    title: 'Language',
    device: 'Same as device',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  timerDisplay: 'Timer display',
  counters: {
    title: 'Beta counters',
    description: 'Counts a few actions, without any content. Sent only if you share them.',
    share: 'Share counters',
    names: {
      runs_started: 'Live runs started',
      rehearsals_started: 'Rehearsals started',
      talks_created: 'Talks created',
      recovery_plans_accepted: 'Recovery plans accepted',
    },
  },
  privacy: {
    title: 'Privacy',
    statement:
      'No account, no ads, no tracking. Your talks stay on this device unless you sync a watch or share a file. The app goes online only to show the price of Pro, and to buy or restore it.',
  },
} as const;
