export const quickStart = {
  otherLength: 'Andere Dauer',
  minutes: '{{minutes}} Min.',
  startMinutes: '{{minutes}} Min. starten',
  minutesLabel: 'Minuten',
  lengthError: 'Gib {{min}} bis {{max}} Minuten ein.',
  targetKinds: {
    label: 'Art des Timers',
    length: 'Dauer',
    finishTime: 'Endzeit',
  },
  finishTime: {
    label: 'Fertig bis',
    summary: 'Noch etwa {{minutes}} Min. Es gibt keine Pause, denn die Uhr im Saal läuft weiter.',
    passed: 'Diese Uhrzeit ist schon vorbei. Wähle eine spätere.',
    tooFar: 'Bis dahin sind es mehr als {{limit}} Minuten. Wähle eine frühere Uhrzeit.',
  },
};
