export const preflight = {
  skip: 'Omitir pruebas',
  continue: 'Continuar',
  muted: 'El teléfono está en silencio, así que las señales no sonarán.',
  openSettings: 'Abrir ajustes del teléfono',
  useFinishTime: 'Terminar a una hora fija',
  fit: {
    label: 'Ajustar con Smart Fit',
    description: 'Solo por esta vez.',
    tooShort:
      'La charla necesita al menos {{duration}}. Las secciones se acortarán todo lo posible.',
    noFlexibleSections:
      'Todas las secciones son fijas o están protegidas, así que el plan no cambia.',
  },
  startSection: 'Empezar en',
  singleSection: 'Solo esta sección',
  partialNote:
    'Este ensayo cuenta para las estadísticas de sus secciones, no para el total de la charla.',
  signals: {
    title: 'Señales',
    vibration: 'Vibración',
    sound: {
      live: 'Sonido en directo',
      practice: 'Sonido en ensayos',
    },
  },
  checks: {
    title: 'Prueba las señales',
    untested: 'Probar',
    passed: 'Bien',
    failed: 'Falló',
    visual: {
      label: 'Colores',
      question: '¿Viste los colores desde donde vas a estar?',
      advice: 'Sube el brillo o acerca el teléfono.',
    },
    haptic: {
      label: 'Vibración',
      question: '¿Notaste dos vibraciones?',
      advice:
        'Comprueba en los ajustes del teléfono que la vibración está activada y el ahorro de batería no.',
    },
    audio: {
      label: 'Tono',
      question: '¿Oíste el tono?',
      advice: 'Desactiva el modo silencio y sube el volumen.',
    },
  },
};
