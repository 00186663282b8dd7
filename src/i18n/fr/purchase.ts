export const purchase = {
  buy: 'Acheter Pro',
  restore: 'Restaurer l’achat',
  oneTime: 'Achat unique, sans abonnement',
  oneTimePrice: '{{price}} une seule fois, sans abonnement',
  contactingStore: 'Connexion à la boutique',
  tierLabel: 'Votre version',
  tiers: {
    free: 'Gratuite',
    pro: 'Pro',
  },
  showBenefits: 'Ce que Pro apporte',
  headline: 'Finissez toujours à l’heure',
  reasons: {
    talkLimit:
      'La version gratuite accepte {{maxTalkCount}} présentations. Archivez-en ou supprimez-en une, ou passez à Pro.',
    sectionLimit:
      'Dans la version gratuite, une présentation compte jusqu’à {{maxSectionCount}} sections.',
    historyLimit:
      'La version gratuite affiche vos {{maxVisibleResultCount}} derniers résultats. Les autres sont conservés, et Pro les affiche tous.',
    sectionDetails: 'Les intervenants, les diapos et les fiches mémo font partie de Pro.',
    customZones: 'Les zones personnalisées font partie de Pro.',
    smartFit: 'Smart Fit fait partie de Pro.',
    recovery: 'Les plans de rattrapage font partie de Pro.',
    adjustTarget: 'Modifier la durée en cours de présentation fait partie de Pro.',
    outlineImport: 'L’import de plans fait partie de Pro.',
    fullCoach: 'Le coach complet fait partie de Pro.',
    statistics: 'Les statistiques font partie de Pro.',
    reports: 'Les rapports CSV et PDF font partie de Pro.',
    advancedWatchControls: 'Les commandes avancées de la montre font partie de Pro.',
  },
  benefits: {
    talks: {
      title: 'Plus de présentations',
      description:
        '{{maxTalkCount}} présentations, jusqu’à {{maxSectionCount}} sections chacune, et import de plans',
    },
    timing: {
      title: 'Smart Fit et plans de rattrapage',
      description: 'Adaptez-vous à un nouveau créneau et voyez quoi raccourcir en cas de retard',
    },
    team: {
      title: 'Intervenants, diapos et fiches mémo',
      description: 'Sachez qui enchaîne, sur quelle diapo et quoi dire',
    },
    review: {
      title: 'Coach et historique complets',
      description: 'Tous les résultats, les statistiques et les rapports CSV et PDF',
    },
    signals: {
      title: 'Zones personnalisées et commandes de la montre',
      description: 'Vos couleurs et vibrations, avec +1 min et Passer au poignet',
    },
  },
  unlocked: {
    title: 'Pro est activé',
    message: 'Merci. Toutes les fonctions Pro sont disponibles, même hors ligne.',
  },
  code: {
    label: 'Code de restauration',
    note: 'Gardez ce code en lieu sûr. Il sert à retrouver Pro sur un nouveau téléphone ou après une réinstallation.',
    hint: 'Il figure dans Réglages, sur le téléphone où vous avez acheté Pro.',
    submit: 'Restaurer',
    copy: 'Copier le code',
    copied: 'Copié',
    copyFailed: 'Impossible de copier le code. Notez-le.',
  },
  outcomes: {
    purchased: 'Votre achat de Pro est confirmé.',
    unpaid: 'L’achat lié à ce code n’a pas été payé.',
    processing:
      'Votre paiement est en cours. Pro s’activera dès sa validation, inutile de payer à nouveau.',
    refused: 'Le paiement a été refusé. Aucun montant n’a été débité.',
    expired: 'La page de paiement a expiré. Aucun montant n’a été débité.',
    revoked: 'Cet achat a été remboursé et n’active plus Pro.',
    unknownToken: 'Aucun achat ne correspond à ce code. Vérifiez qu’il est complet.',
    storeUnavailable: 'Boutique indisponible, réessayez plus tard',
    storageFailed:
      'Impossible de lire ou d’enregistrer l’achat sur ce téléphone. Vérifiez l’espace libre et réessayez. Vous ne paierez pas deux fois.',
    noToken: 'Saisissez votre code de restauration.',
  },
};
