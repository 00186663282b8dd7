export const home = {
  quota: '{{talkCount}} of {{limit}} talks',
  newTalk: 'New talk',
  fromFormat: 'From format',
  untitledTalk: 'Untitled talk',
  notRehearsed: 'Not rehearsed',
  empty: {
    title: 'No talks yet',
    message: 'Use Quick start for a plain timer, or plan a talk in sections from a format.',
  },
  emptyArchive: {
    title: 'No archived talks',
    message: 'Archive a talk from its menu to keep it without counting toward your limit.',
  },
  currentRun: {
    running: 'Running · Back to timer',
    paused: 'Paused · Back to timer',
  },
  talkLimit: {
    title: 'Talk limit reached',
    message: 'You can have {{limit}} talks at a time. Archive or delete one to make room.',
  },
  talkMenu: {
    label: 'More actions for {{title}}',
    duplicate: 'Duplicate',
    share: 'Share',
    archive: 'Archive',
    unarchive: 'Unarchive',
    copyTitle: '{{title}} (copy)',
  },
  importTalk: 'Import a shared talk',
  deleteTalk: {
    title: 'Delete “{{title}}”?',
    message: 'Its results stay in History. This can’t be undone.',
  },
} as const;
