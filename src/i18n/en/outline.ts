export const outline = {
  source: {
    label: 'Paste your outline',
    example: '# My talk (10 min)\n## Opening (1 min)\n## Demo (6:30)\n## Questions',
    hint: 'Headings, numbered lines or lines with a time such as (3 min) become sections.',
    chooseFile: 'Choose a file',
    fileHint: 'Text or Markdown, up to {{limit}} KB',
    showPreview: 'Preview',
  },
  failures: {
    empty: 'Paste an outline or choose a file first.',
    noHeadings:
      'No headings found. Start each section’s line with # or a number, such as “# Opening (2 min)”.',
    tooLarge: 'This is larger than {{limit}} KB. Keep only the headings and notes, then try again.',
    notText:
      'This file can’t be read as text. Save the file as UTF-8 text or Markdown, or paste its text.',
    unreadable:
      'Couldn’t open the file. Download it to this phone and try again, or paste its text.',
  },
  discard: {
    title: 'Discard this outline?',
    message: 'The text that you entered hasn’t been imported yet.',
    confirm: 'Discard',
  },
  preview: {
    title: 'Title',
    target: 'Target length',
    targetHint: 'Leave empty to use the total of the sections.',
    summary_one: '{{count}} section, {{total}} in total',
    summary_other: '{{count}} sections, {{total}} in total',
    untimed: 'No time in the outline',
    excludeUntimed: 'Switch off {{untimedCount}} without a time',
    includeAll: 'All on',
    excludeAll: 'All off',
    noSections: 'Switch on at least one heading.',
    tooManySections: 'A talk can have {{limit}} sections. Switch off {{excessCount}} more.',
    createTalk: 'Create talk',
  },
} as const;
