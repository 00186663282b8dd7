export const settings = {
  language: {
    title: 'Sprache',
    device: 'Wie das Gerät',
  },
  appearance: {
    title: 'Darstellung',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  timerDisplay: 'Timer-Anzeige',
  counters: {
    title: 'Beta-Zähler',
    description: 'Zählt einige Aktionen, ohne Inhalte. Gesendet wird nur, wenn du sie teilst.',
    share: 'Zähler teilen',
    names: {
      runs_started: 'Gestartete Live-Vorträge',
      rehearsals_started: 'Gestartete Proben',
      talks_created: 'Erstellte Vorträge',
      recovery_plans_accepted: 'Angenommene Aufholpläne',
    },
  },
  privacy: {
    title: 'Datenschutz',
    statement:
      'Kein Konto, keine Werbung, kein Tracking. Deine Vorträge bleiben auf diesem Gerät, außer du verbindest eine Uhr oder teilst eine Datei. Die App geht nur online, um den Preis von Pro zu zeigen und es zu kaufen oder wiederherzustellen.',
  },
};
