export const preflight = {
  skip: 'Ohne Check weiter',
  continue: 'Weiter',
  muted: 'Dein Telefon ist stummgeschaltet, daher sind keine Signaltöne zu hören.',
  openSettings: 'Systemeinstellungen öffnen',
  useFinishTime: 'Bis zu einer Uhrzeit',
  fit: {
    label: 'Mit Smart Fit anpassen',
    description: 'Nur für diesen Durchlauf.',
    tooShort:
      'Der Vortrag braucht mindestens {{duration}}. Die Abschnitte werden so weit wie möglich gekürzt.',
    noFlexibleSections:
      'Alle Abschnitte sind fest oder geschützt, daher bleibt der Plan unverändert.',
  },
  startSection: 'Beginnen bei',
  singleSection: 'Nur dieser Abschnitt',
  partialNote:
    'Diese Probe zählt für die Statistik ihrer Abschnitte, nicht für die Gesamtzeit des Vortrags.',
  signals: {
    title: 'Signale',
    vibration: 'Vibration',
    sound: {
      live: 'Ton bei Live-Vorträgen',
      practice: 'Ton bei Proben',
    },
  },
  checks: {
    title: 'Signale prüfen',
    untested: 'Testen',
    passed: 'OK',
    failed: 'Fehler',
    visual: {
      label: 'Farben',
      question: 'Waren die Farben von deinem Platz aus zu sehen?',
      advice: 'Erhöhe die Helligkeit oder stelle das Telefon näher heran.',
    },
    haptic: {
      label: 'Vibration',
      question: 'Hast du zwei Vibrationen gespürt?',
      advice:
        'Prüfe in den Systemeinstellungen, ob die Vibration an und der Energiesparmodus aus ist.',
    },
    audio: {
      label: 'Ton',
      question: 'Hast du den Ton gehört?',
      advice: 'Schalte den Stummmodus aus und erhöhe die Lautstärke.',
    },
  },
};
