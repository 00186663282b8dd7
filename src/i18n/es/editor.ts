export const editor = {
  errors: {
    required: 'No puede quedar vacío.',
    tooLong: 'Usa {{limit}} caracteres como máximo.',
    durationFormat: 'Escribe un tiempo como 5, 4:30 o 90s.',
    durationRange: 'Escribe un tiempo entre {{min}} y {{max}}.',
    integerRange: 'Escribe un número entero entre {{min}} y {{max}}.',
    minimumAbovePlanned: 'El mínimo no puede superar el tiempo previsto.',
    plannedBelowMinimum: 'El tiempo previsto no puede ser menor que el mínimo.',
    slideOrder: 'La primera diapositiva no puede ir después de la última.',
    duplicateSpeaker: 'Ya hay otro ponente con este nombre.',
  },
};
