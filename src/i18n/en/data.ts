export const data = {
  backup: {
    title: 'Backup',
    note: 'Your talks are not in iCloud or Google backups. To move to a new phone, save a backup file and restore it there.',
    create: 'Save a backup',
    description: 'All talks and results in one file',
    fileName: 'Speaker Timer backup {{date}}',
    full: {
      title: 'Not all results fit',
      message_one:
        'A backup holds up to {{megabytes}} MB. This one has every talk, but leaves out your oldest result.',
      message_other:
        'A backup holds up to {{megabytes}} MB. This one has every talk, but leaves out your {{count}} oldest results.',
      confirm: 'Save anyway',
    },
  },
  restore: {
    action: 'Restore a backup',
    description: 'Replaces all talks and results',
    title: 'Replace your talks and results?',
    message:
      'On this device now: {{currentContent}}.\nIn the backup of {{date}}: {{backupContent}}.\n\nThe backup replaces them all. Your settings and Pro stay. This can’t be undone.',
    confirm: 'Replace',
    done: 'Backup restored',
  },
  content: {
    summary: '{{talks}} and {{results}}',
    talks_one: '{{count}} talk',
    talks_other: '{{count}} talks',
    results_one: '{{count}} result',
    results_other: '{{count}} results',
  },
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This deletes every talk, result and setting, and stops a running timer. Your watch is cleared when it is next in range.\n\nA Pro purchase is kept, and so are files you saved elsewhere. This can’t be undone.',
    confirm: 'Delete all',
    done: 'All data deleted',
  },
  progress: {
    createBackup: 'Creating the backup',
    readBackup: 'Checking the file',
    restoreBackup: 'Restoring',
    deleteAllData: 'Deleting',
  },
  sectionLimit: {
    title: 'This talk needs Pro',
    message:
      '“{{title}}” has {{sectionCount}} sections. Without Pro, a talk can have {{limit}}. No talk was created.',
    confirm: 'See Pro',
  },
  failures: {
    createBackup: 'Couldn’t save the backup',
    restoreBackup: 'Couldn’t restore. Your data is unchanged.',
    deleteAllData: 'Couldn’t delete everything',
    share: 'Couldn’t share',
    importTalk: 'Couldn’t import the talk',
  },
  causes: {
    unknown: 'Check your free storage, then try again.',
    unfinishedRun: 'A timer is still running or paused. End it first.',
    unreadable: 'The file couldn’t be read. If it is in cloud storage, download it first.',
    notText:
      'This isn’t a UTF-8 text file. Choose the .json file as the app saved it, and unzip it first if needed.',
    truncated: 'The file is incomplete: its end is missing. Copy or download it again.',
    invalidJson: 'The file is damaged: it isn’t valid JSON. Use an unedited copy.',
    unknownFormat: 'This file isn’t a backup or a talk from Speaker Timer.',
    newerVersion:
      'This file is from a newer version of Speaker Timer. Update the app, then try again.',
    duplicateId: 'The file is damaged: two entries have the same ID ({{location}}).',
    brokenReference: 'The file is damaged: it refers to an entry that is missing ({{location}}).',
    invalidValue: 'The file is damaged: a value is missing or not allowed ({{location}}).',
    tooLarge: {
      backup: 'This file is over {{megabytes}} MB, which is more than any backup from this app.',
      talk: 'This file is over {{megabytes}} MB, too large for a shared talk. If it is a backup, restore it in Settings.',
    },
    otherFileKind: {
      backup:
        'This file is one shared talk, not a backup. Add it with “$t(home.importTalk)” below your talks.',
      talk: 'This file is a whole backup, not a shared talk. You can restore it in Settings.',
    },
  },
} as const;
