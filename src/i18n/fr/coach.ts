export const coach = {
  title: 'Coach',
  overTarget: {
    finding: 'Vous avez dépassé de {{difference}} l’objectif de {{target}}.',
    advice: 'Retirez un point plutôt que de parler plus vite.',
  },
  slightlyOverTarget: {
    finding: 'Vous n’avez dépassé que de {{difference}} l’objectif de {{target}}.',
    advice: 'Commencez à conclure une phrase plus tôt.',
  },
  onTarget: {
    finding: 'Vous avez terminé en {{duration}}, dans l’objectif de {{target}}.',
    advice: 'Gardez cette durée.',
  },
  underTarget: {
    finding: 'Il vous restait {{difference}} sur l’objectif de {{target}}.',
    advice: 'Si c’était toute la présentation, vous pouvez ajouter un exemple.',
  },
  endedEarly: {
    finding:
      'La séance s’est arrêtée à la section {{reachedCount}} sur {{sectionCount}} : elle ne reflète peut-être pas la durée totale.',
    advice: 'La prochaine fois, marquez chaque section jusqu’à la dernière.',
  },
  sectionOver: {
    finding: '« {{name}} » a duré {{actual}} au lieu de {{planned}}.',
    advice: 'Pour gagner du temps, commencez par là.',
  },
  sectionUnder: {
    finding: '« {{name}} » n’a duré que {{actual}} au lieu de {{planned}}.',
    advice: 'Vérifiez que vous n’y avez rien oublié.',
  },
  runsLong: {
    finding:
      '« {{name}} » a débordé dans {{matchCount}} de ses {{runCount}} dernières séances, en général de {{difference}}.',
    advice: 'Donnez-lui plus de temps dans le plan.',
  },
  runsShort: {
    finding:
      '« {{name}} » a été plus courte que prévu dans {{matchCount}} de ses {{runCount}} dernières séances, en général de {{difference}}.',
    advice: 'Reportez ce temps sur une section qui en a besoin.',
  },
  varies: {
    finding: '« {{name}} » a varié de {{min}} à {{max}} sur ses {{runCount}} dernières séances.',
    advice: 'Répétez-la séparément jusqu’à ce que sa durée se stabilise.',
  },
  rushedEnding: {
    finding:
      'Dans {{matchCount}} de vos {{runCount}} dernières séances complètes, vous avez abordé « {{name}} » en retard et l’avez écourtée : en général {{median}} au lieu de {{planned}}.',
    advice: 'Raccourcissez une section précédente pour laisser son temps à la fin.',
  },
  finishesEarly: {
    finding:
      'Vous avez fini bien trop tôt dans {{matchCount}} de vos {{runCount}} dernières séances complètes, en général en {{median}} sur {{target}}.',
    advice: 'Ajoutez une section, par exemple un cas concret ou des questions.',
  },
  converging: {
    finding:
      'Vos {{runCount}} dernières répétitions complètes se sont rapprochées de l’objectif, de {{from}} à {{to}}.',
    advice: 'Conservez les changements apportés.',
  },
  diverging: {
    finding:
      'Vos {{runCount}} dernières répétitions complètes se sont éloignées de l’objectif, de {{from}} à {{to}}.',
    advice: 'Revenez à ce que vous disiez dans la première.',
  },
  speakerShare: {
    finding: '{{speaker}} a parlé {{actualPct}} % du temps, contre {{plannedPct}} % prévus.',
    advice: 'Convenez des passages de parole avant la prochaine séance.',
  },
  finish: {
    label: 'Durée probable',
    range: '{{min}}–{{max}}',
    exact: 'Environ {{min}}',
    description: 'D’après les {{runCount}} dernières séances complètes.',
  },
  rehearsal: {
    open: 'Utiliser mes temps de répétition',
    explanation:
      'Chaque section reçoit le temps qu’elle a pris en général lors de vos dernières séances (la médiane).',
    fit: 'Ajuster à l’objectif de {{target}}',
    total: 'Nouveau plan {{duration}}',
    apply: 'Appliquer',
    tooShort: 'Ces temps ne peuvent pas être ajustés : il faut au moins {{duration}}.',
    noFlexibleSections:
      'Ces temps ne peuvent pas être ajustés : toutes les sections sont fixes ou protégées.',
    exceptions: {
      unmeasured: '« {{name}} » n’a pas encore de temps mesuré.',
      fixed: '« {{name}} » est fixe et garde sa durée.',
      minimum: '« {{name}} » a duré moins que le minimum fixé, qui reste appliqué.',
    },
    empty: {
      title: 'Pas encore de temps mesurés',
      message: 'Répétez cette présentation en marquant vous-même chaque changement de section.',
    },
    readOnly:
      'Cette présentation est archivée ou dépasse votre limite : son plan ne peut pas être modifié.',
  },
};
