export const history = {
  talkFilter: 'Talk',
  allTalks: 'All talks',
  modeFilter: 'Kind of run',
  allModes: 'All',
  runCount_one: '{{count}} run',
  runCount_other: '{{count}} runs',
  hidden: {
    label_one: '{{count}} more result with Pro',
    label_other: '{{count}} more results with Pro',
    description: 'Older results are kept on this phone.',
  },
  empty: {
    title: 'No results yet',
    message: 'Time a talk or a rehearsal, and its result appears here.',
  },
  noMatch: {
    title: 'No matching results',
    message: 'Choose another talk or kind of run.',
  },
  noStatistics: {
    title: 'No statistics yet',
    message: 'Finish a run, or choose another talk or kind of run.',
  },
  onTime: {
    label: 'On-time rate',
    none: 'No live runs',
    detail_one: '{{onTimeRunCount}} of {{count}} live run',
    detail_other: '{{onTimeRunCount}} of {{count}} live runs',
  },
  average: {
    label: 'Against the target',
    detail_one: 'From {{count}} run',
    detail_other: 'Average of {{count}} runs',
  },
  totalsNote:
    'Leaves out partial rehearsals, abandoned runs and runs ended before half their target.',
  sectionAverages: 'Average difference from the plan',
  trend: {
    title: 'Trend',
    legend: 'One bar per run, oldest first. Above the line is over the target.',
    summary:
      '{{overCount}} of the last {{runCount}} runs went over the target. The oldest ended at {{first}} and the newest at {{last}}, in a range from {{min}} to {{max}}.',
  },
} as const;
