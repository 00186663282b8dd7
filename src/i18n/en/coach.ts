export const coach = {
  title: 'Coach',
  overTarget: {
    finding: 'You ran {{difference}} over the {{target}} target.',
    advice: 'Choose a point to leave out, rather than speaking faster.',
  },
  slightlyOverTarget: {
    finding: 'You ran just {{difference}} over the {{target}} target.',
    advice: 'Start your closing words one sentence sooner.',
  },
  onTarget: {
    finding: 'You finished in {{duration}}, within the {{target}} target.',
    advice: 'Keep this length.',
  },
  underTarget: {
    finding: 'You left {{difference}} of the {{target}} target unused.',
    advice: 'If that was the whole talk, you have room for another example.',
  },
  endedEarly: {
    finding:
      'The run ended in section {{reachedCount}} of {{sectionCount}}, so it may not show the talk’s full length.',
    advice: 'Next time, mark each section through to the last.',
  },
  sectionOver: {
    finding: '“{{name}}” took {{actual}} instead of {{planned}}.',
    advice: 'If you need to save time, start there.',
  },
  sectionUnder: {
    finding: '“{{name}}” took only {{actual}} instead of {{planned}}.',
    advice: 'Check that you left nothing out there.',
  },
  runsLong: {
    finding:
      '“{{name}}” ran long in {{matchCount}} of its last {{runCount}} runs, usually by {{difference}}.',
    advice: 'Give it more time in the plan.',
  },
  runsShort: {
    finding:
      '“{{name}}” ran short in {{matchCount}} of its last {{runCount}} runs, usually by {{difference}}.',
    advice: 'Move that time to a section that needs it.',
  },
  varies: {
    finding: '“{{name}}” took anywhere from {{min}} to {{max}} in its last {{runCount}} runs.',
    advice: 'Rehearse it on its own until its length settles.',
  },
  rushedEnding: {
    finding:
      'In {{matchCount}} of your last {{runCount}} full runs you reached “{{name}}” late and rushed it: usually {{median}} instead of {{planned}}.',
    advice: 'Shorten an earlier section so that the ending gets its time.',
  },
  finishesEarly: {
    finding:
      'You finished far too early in {{matchCount}} of your last {{runCount}} full runs, usually at {{median}} of {{target}}.',
    advice: 'Add a section, such as an example or questions.',
  },
  converging: {
    finding:
      'Your last {{runCount}} full rehearsals came steadily closer to the target, from {{from}} to {{to}}.',
    advice: 'Keep the changes you made.',
  },
  diverging: {
    finding:
      'Your last {{runCount}} full rehearsals moved steadily away from the target, from {{from}} to {{to}}.',
    advice: 'Go back to what you said in the first of them.',
  },
  speakerShare: {
    finding:
      '{{speaker}} spoke for {{actualPct}}% of the time, against {{plannedPct}}% in the plan.',
    advice: 'Agree on the handoff times before the next run.',
  },
  finish: {
    label: 'Likely length',
    range: '{{min}}–{{max}}',
    exact: 'About {{min}}',
    description: 'From this talk’s last {{runCount}} full runs.',
  },
  rehearsal: {
    open: 'Use my rehearsal times',
    explanation: 'Each section gets the time it typically took in your recent runs (the median).',
    fit: 'Fit to the {{target}} target',
    total: 'New plan {{duration}}',
    apply: 'Apply to talk',
    tooShort: 'These times can’t be fitted: they need at least {{duration}}.',
    noFlexibleSections: 'These times can’t be fitted: every section is fixed or protected.',
    exceptions: {
      unmeasured: '“{{name}}” has no measured time yet.',
      fixed: '“{{name}}” is fixed and keeps its time.',
      minimum: '“{{name}}” took less than the minimum you set, which still applies.',
    },
    empty: {
      title: 'No measured times yet',
      message: 'Rehearse this talk and mark each section change yourself.',
    },
    readOnly: 'This talk is archived or over your limit, so its plan can’t be changed.',
  },
} as const;
