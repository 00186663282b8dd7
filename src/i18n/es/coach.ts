export const coach = {
  title: 'Consejos',
  overTarget: {
    finding: 'Superaste en {{difference}} el objetivo de {{target}}.',
    advice: 'Elige un punto que quitar en vez de hablar más rápido.',
  },
  slightlyOverTarget: {
    finding: 'Superaste solo en {{difference}} el objetivo de {{target}}.',
    advice: 'Empieza el cierre una frase antes.',
  },
  onTarget: {
    finding: 'Terminaste en {{duration}}, dentro del objetivo de {{target}}.',
    advice: 'Mantén esta duración.',
  },
  underTarget: {
    finding: 'Te sobraron {{difference}} del objetivo de {{target}}.',
    advice: 'Si esa fue la charla entera, te cabe un ejemplo más.',
  },
  endedEarly: {
    finding:
      'La sesión acabó en la sección {{reachedCount}} de {{sectionCount}}, así que quizá no refleje la duración total.',
    advice: 'La próxima vez, marca cada sección hasta la última.',
  },
  sectionOver: {
    finding: '«{{name}}» duró {{actual}} en vez de {{planned}}.',
    advice: 'Si necesitas ganar tiempo, empieza por ahí.',
  },
  sectionUnder: {
    finding: '«{{name}}» duró solo {{actual}} en vez de {{planned}}.',
    advice: 'Comprueba que no te dejaste nada ahí.',
  },
  runsLong: {
    finding:
      '«{{name}}» se alargó en {{matchCount}} de sus últimas {{runCount}} sesiones, normalmente {{difference}}.',
    advice: 'Dale más tiempo en el plan.',
  },
  runsShort: {
    finding:
      '«{{name}}» se quedó corta en {{matchCount}} de sus últimas {{runCount}} sesiones, normalmente por {{difference}}.',
    advice: 'Pasa ese tiempo a una sección que lo necesite.',
  },
  varies: {
    finding: '«{{name}}» varió entre {{min}} y {{max}} en sus últimas {{runCount}} sesiones.',
    advice: 'Ensáyala por separado hasta que su duración se estabilice.',
  },
  rushedEnding: {
    finding:
      'En {{matchCount}} de tus últimas {{runCount}} sesiones completas llegaste tarde a «{{name}}» y la diste con prisa: normalmente {{median}} en vez de {{planned}}.',
    advice: 'Acorta una sección anterior para que el final tenga su tiempo.',
  },
  finishesEarly: {
    finding:
      'Terminaste demasiado pronto en {{matchCount}} de tus últimas {{runCount}} sesiones completas, normalmente en {{median}} de {{target}}.',
    advice: 'Añade una sección, como un ejemplo o preguntas.',
  },
  converging: {
    finding:
      'Tus últimos {{runCount}} ensayos completos se fueron acercando al objetivo, de {{from}} a {{to}}.',
    advice: 'Conserva los cambios que hiciste.',
  },
  diverging: {
    finding:
      'Tus últimos {{runCount}} ensayos completos se fueron alejando del objetivo, de {{from}} a {{to}}.',
    advice: 'Vuelve a lo que dijiste en el primero de ellos.',
  },
  speakerShare: {
    finding:
      '{{speaker}} habló el {{actualPct}} % del tiempo, frente al {{plannedPct}} % previsto.',
    advice: 'Acuerda los momentos de relevo antes de la próxima sesión.',
  },
  finish: {
    label: 'Duración probable',
    range: '{{min}}–{{max}}',
    exact: 'Aprox. {{min}}',
    description: 'Según las últimas {{runCount}} sesiones completas.',
  },
  rehearsal: {
    open: 'Usar mis tiempos de ensayo',
    explanation:
      'Cada sección recibe el tiempo que solió durar en tus últimas sesiones (la mediana).',
    fit: 'Ajustar al objetivo de {{target}}',
    total: 'Nuevo plan {{duration}}',
    apply: 'Aplicar a la charla',
    tooShort: 'Estos tiempos no se pueden ajustar: necesitan al menos {{duration}}.',
    noFlexibleSections:
      'Estos tiempos no se pueden ajustar: todas las secciones son fijas o están protegidas.',
    exceptions: {
      unmeasured: '«{{name}}» aún no tiene un tiempo medido.',
      fixed: '«{{name}}» es fija y conserva su tiempo.',
      minimum: '«{{name}}» duró menos que el mínimo que fijaste, que sigue vigente.',
    },
    empty: {
      title: 'Aún no hay tiempos medidos',
      message: 'Ensaya esta charla y marca tú cada cambio de sección.',
    },
    readOnly: 'Esta charla está archivada o supera tu límite, así que su plan no se puede cambiar.',
  },
};
