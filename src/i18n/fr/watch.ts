export const watch = {
  title: 'Montre',
  titleWithState: 'Montre : {{state}}',
  noWatch: 'Aucune montre trouvée',
  noWatchHint: 'Associez une montre à ce téléphone et installez-y Speaker Timer.',
  selectedWatch: 'Votre montre',
  selectionNote:
    'Vos présentations sont copiées sur la montre choisie, qui fonctionne alors sans le téléphone. Désactivez-la pour les retirer.',
  state: {
    connected: 'Connectée',
    syncing: 'Envoi des présentations…',
    unreachable: 'Injoignable',
    appMissing: 'App non installée',
    phoneOutdated: 'Mise à jour requise',
    watchOutdated: 'Mise à jour requise',
  },
  hint: {
    connected: 'La montre continue si la connexion est perdue.',
    syncing: 'Gardez la montre près du téléphone.',
    unreachable: 'Approchez la montre et ouvrez-y Speaker Timer.',
    appMissing: 'Installez Speaker Timer sur la montre.',
    phoneOutdated: 'Mettez à jour Speaker Timer sur ce téléphone.',
    watchOutdated: 'Mettez à jour Speaker Timer sur la montre.',
  },
  testVibration: 'Tester la vibration de la montre',
  testVibrationSent:
    'Vous devriez sentir deux vibrations. Sinon, ouvrez Speaker Timer sur la montre et vérifiez ses réglages de vibration.',
  vibrations: 'Vibrations de la montre',
  vibrationsNote: 'Chaque présentation définit les vibrations de ses alertes.',
  signal: {
    sectionEnd: 'Fin d’une section',
    handoff: 'Passage de parole',
    timeUp: 'Temps écoulé',
  },
  pattern: {
    standard: 'Standard',
    short: 'Courte',
    double: 'Double',
    long: 'Longue',
  },
};
