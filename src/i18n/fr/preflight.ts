export const preflight = {
  skip: 'Ignorer les tests',
  continue: 'Continuer',
  muted: 'Votre téléphone est en silencieux : les signaux sonores sont coupés.',
  openSettings: 'Ouvrir les réglages du téléphone',
  useFinishTime: 'Terminer à une heure précise',
  fit: {
    label: 'Ajuster avec Smart Fit',
    description: 'Pour cette fois seulement.',
    tooShort: 'Il faut au moins {{duration}}. Les sections seront raccourcies au maximum.',
    noFlexibleSections: 'Toutes les sections sont fixes ou protégées : le plan ne change pas.',
  },
  startSection: 'Commencer à',
  singleSection: 'Cette section seulement',
  partialNote:
    'Cette répétition compte pour les statistiques de ses sections, pas pour la durée totale.',
  signals: {
    title: 'Signaux',
    vibration: 'Vibration',
    sound: {
      live: 'Son en direct',
      practice: 'Son en répétition',
    },
  },
  checks: {
    title: 'Testez vos signaux',
    untested: 'Tester',
    passed: 'OK',
    failed: 'Échec',
    visual: {
      label: 'Couleurs',
      question: 'Avez-vous vu les couleurs depuis votre place ?',
      advice: 'Augmentez la luminosité ou rapprochez le téléphone.',
    },
    haptic: {
      label: 'Vibration',
      question: 'Avez-vous senti deux vibrations ?',
      advice:
        'Vérifiez dans les réglages du téléphone que la vibration est activée et l’économie d’énergie désactivée.',
    },
    audio: {
      label: 'Son',
      question: 'Avez-vous entendu le son ?',
      advice: 'Désactivez le mode silencieux et montez le volume.',
    },
  },
};
