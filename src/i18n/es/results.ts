export const results = {
  runAgain: 'Repetir',
  abandoned: 'Abandonada',
  stillSpeaking: '¿Sigues hablando?',
  legend: 'Previsto (gris) y real',
  actualOfPlanned: '{{actual}} de {{planned}}',
  notReached: 'No alcanzada',
  skipped: 'Omitida',
  openTalk: 'Abrir charla',
  saveAsTalk: 'Guardar como charla',
  discard: {
    label: 'Descartar resultado',
    title: '¿Descartar este resultado?',
    message: 'Se quitará del historial y de las estadísticas.',
    confirm: 'Descartar',
  },
  missing: {
    title: 'Este resultado ya no existe',
    message: 'Se descartó o lo reemplazó una copia de seguridad.',
  },
};
