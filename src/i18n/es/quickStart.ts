export const quickStart = {
  otherLength: 'Otra duración',
  minutes: '{{minutes}} min',
  startMinutes: 'Iniciar {{minutes}} min',
  minutesLabel: 'Minutos',
  lengthError: 'Escribe de {{min}} a {{max}} minutos.',
  targetKinds: {
    label: 'Tipo de temporizador',
    length: 'Duración',
    finishTime: 'Hora de fin',
  },
  finishTime: {
    label: 'Terminar a las',
    summary:
      'Dentro de unos {{minutes}} min. No hay pausa, porque el reloj de la sala no se detiene.',
    passed: 'Esa hora ya ha pasado. Elige una posterior.',
    tooFar: 'Faltan más de {{limit}} minutos. Elige una hora anterior.',
  },
};
