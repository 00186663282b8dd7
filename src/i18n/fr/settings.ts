export const settings = {
  language: {
    title: 'Langue',
    device: 'Celle de l’appareil',
  },
  appearance: {
    title: 'Apparence',
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  timerDisplay: 'Affichage du minuteur',
  counters: {
    title: 'Compteurs bêta',
    description: 'Comptent quelques actions, sans contenu. Envoyés seulement si vous les partagez.',
    share: 'Partager les compteurs',
    names: {
      runs_started: 'Séances en direct lancées',
      rehearsals_started: 'Répétitions lancées',
      talks_created: 'Présentations créées',
      recovery_plans_accepted: 'Plans de rattrapage acceptés',
    },
  },
  privacy: {
    title: 'Confidentialité',
    statement:
      'Ni compte, ni publicité, ni pistage. Vos présentations restent sur cet appareil, sauf si vous synchronisez une montre ou partagez un fichier. L’app ne se connecte que pour afficher le prix de Pro, l’acheter ou le restaurer.',
  },
};
