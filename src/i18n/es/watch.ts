export const watch = {
  title: 'Reloj',
  titleWithState: 'Reloj: {{state}}',
  noWatch: 'No se encontró ningún reloj',
  noWatchHint: 'Vincula un reloj con este teléfono e instala Speaker Timer en él.',
  selectedWatch: 'Tu reloj',
  selectionNote:
    'Tus charlas se copian al reloj que elijas para que funcione sin el teléfono. Desactívalo para quitarlas.',
  state: {
    connected: 'Conectado',
    syncing: 'Enviando charlas…',
    unreachable: 'Sin conexión',
    appMissing: 'App no instalada',
    phoneOutdated: 'Hay que actualizar',
    watchOutdated: 'Hay que actualizar',
  },
  hint: {
    connected: 'El reloj sigue aunque se corte la conexión.',
    syncing: 'Mantén el reloj cerca del teléfono.',
    unreachable: 'Acerca el reloj y abre Speaker Timer en él.',
    appMissing: 'Instala Speaker Timer en el reloj.',
    phoneOutdated: 'Actualiza Speaker Timer en este teléfono.',
    watchOutdated: 'Actualiza Speaker Timer en el reloj.',
  },
  testVibration: 'Probar la vibración del reloj',
  testVibrationSent:
    'Deberías notar dos toques. Si no, abre Speaker Timer en el reloj y revisa sus ajustes de vibración.',
  vibrations: 'Vibraciones del reloj',
  vibrationsNote: 'Cada charla define las vibraciones de sus avisos.',
  signal: {
    sectionEnd: 'Fin de una sección',
    handoff: 'Relevo de ponente',
    timeUp: 'Tiempo agotado',
  },
  pattern: {
    standard: 'Estándar',
    short: 'Corta',
    double: 'Doble',
    long: 'Larga',
  },
};
