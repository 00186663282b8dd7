export const history = {
  talkFilter: 'Présentation',
  allTalks: 'Toutes les présentations',
  modeFilter: 'Type de séance',
  allModes: 'Tout',
  runCount_one: '{{count}} séance',
  runCount_other: '{{count}} séances',
  hidden: {
    label_one: '{{count}} résultat de plus avec Pro',
    label_other: '{{count}} résultats de plus avec Pro',
    description: 'Les résultats plus anciens restent sur ce téléphone.',
  },
  empty: {
    title: 'Aucun résultat pour l’instant',
    message: 'Chronométrez une présentation ou une répétition : son résultat apparaîtra ici.',
  },
  noMatch: {
    title: 'Aucun résultat correspondant',
    message: 'Choisissez une autre présentation ou un autre type de séance.',
  },
  noStatistics: {
    title: 'Pas encore de statistiques',
    message: 'Terminez une séance ou changez de filtre.',
  },
  onTime: {
    label: 'Ponctualité',
    none: 'Aucune séance en direct',
    detail_one: '{{onTimeRunCount}} sur {{count}} séance en direct',
    detail_other: '{{onTimeRunCount}} sur {{count}} séances en direct',
  },
  average: {
    label: 'Écart à l’objectif',
    detail_one: 'Sur {{count}} séance',
    detail_other: 'Moyenne de {{count}} séances',
  },
  totalsNote:
    'Hors répétitions partielles et séances abandonnées ou arrêtées avant la moitié de l’objectif.',
  sectionAverages: 'Écart moyen par rapport au plan',
  trend: {
    title: 'Tendance',
    legend:
      'Une barre par séance, la plus ancienne en premier. Au-dessus de la ligne, l’objectif est dépassé.',
    summary:
      'L’objectif a été dépassé dans {{overCount}} des {{runCount}} dernières séances. La plus ancienne a fini à {{first}} et la plus récente à {{last}}, dans une plage de {{min}} à {{max}}.',
  },
};
