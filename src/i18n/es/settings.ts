export const settings = {
  language: {
    title: 'Idioma',
    device: 'El del dispositivo',
  },
  appearance: {
    title: 'Apariencia',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  timerDisplay: 'Pantalla del temporizador',
  counters: {
    title: 'Contadores beta',
    description: 'Cuentan algunas acciones, sin contenido. Solo se envían si los compartes.',
    share: 'Compartir contadores',
    names: {
      runs_started: 'Sesiones en directo iniciadas',
      rehearsals_started: 'Ensayos iniciados',
      talks_created: 'Charlas creadas',
      recovery_plans_accepted: 'Planes de recuperación aceptados',
    },
  },
  privacy: {
    title: 'Privacidad',
    statement:
      'Sin cuenta, anuncios ni rastreo. Tus charlas se quedan en este dispositivo, salvo que sincronices un reloj o compartas un archivo. La app solo se conecta para mostrar el precio de Pro, comprarlo o restaurarlo.',
  },
};
