export const results = {
  runAgain: 'Noch einmal',
  abandoned: 'Abgebrochen',
  stillSpeaking: 'Sprichst du noch?',
  legend: 'Geplant (grau) und tatsächlich',
  actualOfPlanned: '{{actual}} von {{planned}}',
  notReached: 'Nicht erreicht',
  skipped: 'Übersprungen',
  openTalk: 'Vortrag öffnen',
  saveAsTalk: 'Als Vortrag speichern',
  discard: {
    label: 'Ergebnis verwerfen',
    title: 'Dieses Ergebnis verwerfen?',
    message: 'Es wird aus Verlauf und Statistik entfernt.',
    confirm: 'Verwerfen',
  },
  missing: {
    title: 'Dieses Ergebnis gibt es nicht mehr',
    message: 'Es wurde verworfen oder durch ein Backup ersetzt.',
  },
};
