export const quickStart = {
  otherLength: 'Autre durée',
  minutes: '{{minutes}} min',
  startMinutes: 'Lancer {{minutes}} min',
  minutesLabel: 'Minutes',
  lengthError: 'Saisissez de {{min}} à {{max}} minutes.',
  targetKinds: {
    label: 'Type de minuteur',
    length: 'Durée',
    finishTime: 'Heure de fin',
  },
  finishTime: {
    label: 'Terminer à',
    summary: 'Dans environ {{minutes}} min. Pas de pause, car l’horloge de la salle continue.',
    passed: 'Cette heure est déjà passée. Choisissez une heure plus tardive.',
    tooFar: 'C’est dans plus de {{limit}} minutes. Choisissez une heure plus proche.',
  },
};
