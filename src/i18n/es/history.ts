export const history = {
  talkFilter: 'Charla',
  allTalks: 'Todas las charlas',
  modeFilter: 'Tipo de sesión',
  allModes: 'Todas',
  runCount_one: '{{count}} sesión',
  runCount_other: '{{count}} sesiones',
  hidden: {
    label_one: '{{count}} resultado más con Pro',
    label_other: '{{count}} resultados más con Pro',
    description: 'Los resultados anteriores se conservan en este teléfono.',
  },
  empty: {
    title: 'Aún no hay resultados',
    message: 'Cronometra una charla o un ensayo y su resultado aparecerá aquí.',
  },
  noMatch: {
    title: 'Ningún resultado coincide',
    message: 'Elige otra charla u otro tipo de sesión.',
  },
  noStatistics: {
    title: 'Aún no hay estadísticas',
    message: 'Completa una sesión o cambia el filtro.',
  },
  onTime: {
    label: 'Puntualidad',
    none: 'Sin sesiones en directo',
    detail_one: '{{onTimeRunCount}} de {{count}} sesión en directo',
    detail_other: '{{onTimeRunCount}} de {{count}} sesiones en directo',
  },
  average: {
    label: 'Frente al objetivo',
    detail_one: 'De {{count}} sesión',
    detail_other: 'Media de {{count}} sesiones',
  },
  totalsNote:
    'No incluye ensayos parciales ni sesiones abandonadas o detenidas antes de la mitad del objetivo.',
  sectionAverages: 'Diferencia media respecto al plan',
  trend: {
    title: 'Tendencia',
    legend:
      'Una barra por sesión, la más antigua primero. Por encima de la línea se supera el objetivo.',
    summary:
      'El objetivo se superó en {{overCount}} de las últimas {{runCount}} sesiones. La más antigua acabó en {{first}} y la más reciente en {{last}}, con un intervalo de {{min}} a {{max}}.',
  },
};
