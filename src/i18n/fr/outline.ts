export const outline = {
  source: {
    label: 'Collez votre plan',
    example: '# Ma présentation (10 min)\n## Ouverture (1 min)\n## Démo (6:30)\n## Questions',
    hint: 'Les titres, les lignes numérotées ou les lignes avec une durée comme (3 min) deviennent des sections.',
    chooseFile: 'Choisir un fichier',
    fileHint: 'Texte ou Markdown, jusqu’à {{limit}} Ko',
    showPreview: 'Aperçu',
  },
  failures: {
    empty: 'Collez d’abord un plan ou choisissez un fichier.',
    noHeadings:
      'Aucun titre trouvé. Commencez la ligne de chaque section par # ou un numéro, comme « # Ouverture (2 min) ».',
    tooLarge:
      'La taille dépasse {{limit}} Ko. Ne gardez que les titres et les notes, puis réessayez.',
    notText:
      'Ce fichier ne peut pas être lu comme du texte. Enregistrez-le en texte UTF-8 ou en Markdown, ou collez son contenu.',
    unreadable:
      'Impossible d’ouvrir le fichier. Téléchargez-le sur ce téléphone et réessayez, ou collez son contenu.',
  },
  discard: {
    title: 'Abandonner ce plan ?',
    message: 'Le texte saisi n’a pas encore été importé.',
    confirm: 'Abandonner',
  },
  preview: {
    title: 'Titre',
    target: 'Objectif de durée',
    targetHint: 'Laissez vide pour utiliser le total des sections.',
    summary_one: '{{count}} section, {{total}} au total',
    summary_other: '{{count}} sections, {{total}} au total',
    untimed: 'Aucune durée dans le plan',
    excludeUntimed: 'En désactiver {{untimedCount}} sans durée',
    includeAll: 'Tout activer',
    excludeAll: 'Tout désactiver',
    noSections: 'Activez au moins un titre.',
    tooManySections:
      'Une présentation peut avoir {{limit}} sections. Désactivez-en encore {{excessCount}}.',
    createTalk: 'Créer la présentation',
  },
};
