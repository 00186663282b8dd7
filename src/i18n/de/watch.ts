export const watch = {
  title: 'Uhr',
  titleWithState: 'Uhr: {{state}}',
  noWatch: 'Keine Uhr gefunden',
  noWatchHint: 'Kopple eine Uhr mit diesem Telefon und installiere Speaker Timer darauf.',
  selectedWatch: 'Deine Uhr',
  selectionNote:
    'Deine Vorträge werden auf die gewählte Uhr kopiert, damit sie ohne Telefon funktioniert. Hebe die Auswahl auf, um sie dort zu entfernen.',
  state: {
    connected: 'Verbunden',
    syncing: 'Vorträge werden gesendet …',
    unreachable: 'Nicht erreichbar',
    appMissing: 'App nicht installiert',
    phoneOutdated: 'Update nötig',
    watchOutdated: 'Update nötig',
  },
  hint: {
    connected: 'Die Uhr läuft weiter, wenn die Verbindung abbricht.',
    syncing: 'Lass die Uhr in der Nähe des Telefons.',
    unreachable: 'Bring die Uhr in die Nähe und öffne Speaker Timer darauf.',
    appMissing: 'Installiere Speaker Timer auf der Uhr.',
    phoneOutdated: 'Aktualisiere Speaker Timer auf diesem Telefon.',
    watchOutdated: 'Aktualisiere Speaker Timer auf der Uhr.',
  },
  testVibration: 'Vibration der Uhr testen',
  testVibrationSent:
    'Du solltest zwei Impulse spüren. Falls nicht, öffne Speaker Timer auf der Uhr und prüfe ihre Vibrationseinstellungen.',
  vibrations: 'Vibrationen der Uhr',
  vibrationsNote: 'Die Vibrationen der Warnungen legst du im jeweiligen Vortrag fest.',
  signal: {
    sectionEnd: 'Ende eines Abschnitts',
    handoff: 'Übergabe',
    timeUp: 'Zeit abgelaufen',
  },
  pattern: {
    standard: 'Standard',
    short: 'Kurz',
    double: 'Doppelt',
    long: 'Lang',
  },
};
