export const data = {
  backup: {
    title: 'Backup',
    note: 'Deine Vorträge sind nicht in iCloud- oder Google-Backups. Für ein neues Telefon speicherst du eine Backup-Datei und spielst sie dort ein.',
    create: 'Backup speichern',
    description: 'Alle Vorträge und Ergebnisse in einer Datei',
    fileName: 'Speaker Timer Backup {{date}}',
    full: {
      title: 'Nicht alle Ergebnisse passen ins Backup',
      message_one:
        'Ein Backup fasst bis zu {{megabytes}} MB. Dieses enthält alle Vorträge, aber nicht dein ältestes Ergebnis.',
      message_other:
        'Ein Backup fasst bis zu {{megabytes}} MB. Dieses enthält alle Vorträge, aber nicht deine {{count}} ältesten Ergebnisse.',
      confirm: 'Trotzdem speichern',
    },
  },
  restore: {
    action: 'Backup einspielen',
    description: 'Ersetzt alle Vorträge und Ergebnisse',
    title: 'Vorträge und Ergebnisse ersetzen?',
    message:
      'Jetzt auf diesem Gerät: {{currentContent}}.\nIm Backup vom {{date}}: {{backupContent}}.\n\nDas Backup ersetzt alles davon. Einstellungen und Pro bleiben. Das lässt sich nicht rückgängig machen.',
    confirm: 'Ersetzen',
    done: 'Backup eingespielt',
  },
  content: {
    summary: '{{talks}} und {{results}}',
    talks_one: '{{count}} Vortrag',
    talks_other: '{{count}} Vorträge',
    results_one: '{{count}} Ergebnis',
    results_other: '{{count}} Ergebnisse',
  },
  deleteAll: {
    action: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message:
      'Das löscht alle Vorträge, Ergebnisse und Einstellungen und stoppt einen laufenden Timer. Die Daten auf deiner Uhr werden gelöscht, sobald sie in Reichweite ist.\n\nEin Pro-Kauf bleibt erhalten, ebenso anderswo gespeicherte Dateien. Das lässt sich nicht rückgängig machen.',
    confirm: 'Alles löschen',
    done: 'Alle Daten gelöscht',
  },
  progress: {
    createBackup: 'Backup wird erstellt',
    readBackup: 'Datei wird geprüft',
    restoreBackup: 'Backup wird eingespielt',
    deleteAllData: 'Wird gelöscht',
  },
  sectionLimit: {
    title: 'Dieser Vortrag braucht Pro',
    message:
      '„{{title}}“ hat {{sectionCount}} Abschnitte. Ohne Pro sind {{limit}} möglich. Es wurde kein Vortrag erstellt.',
    confirm: 'Pro ansehen',
  },
  failures: {
    createBackup: 'Backup fehlgeschlagen',
    restoreBackup: 'Nicht eingespielt. Deine Daten sind unverändert.',
    deleteAllData: 'Nicht alles ließ sich löschen',
    share: 'Teilen fehlgeschlagen',
    importTalk: 'Import fehlgeschlagen',
  },
  causes: {
    unknown: 'Prüfe den freien Speicher und versuche es erneut.',
    unfinishedRun: 'Ein Timer läuft noch oder ist pausiert. Beende ihn zuerst.',
    unreadable:
      'Die Datei ließ sich nicht lesen. Liegt sie in einer Cloud, lade sie zuerst herunter.',
    notText:
      'Das ist keine UTF-8-Textdatei. Wähle die .json-Datei, wie die App sie gespeichert hat, und entpacke sie bei Bedarf.',
    truncated:
      'Die Datei ist unvollständig: Ihr Ende fehlt. Kopiere sie erneut oder lade sie neu herunter.',
    invalidJson:
      'Die Datei ist beschädigt: Sie ist kein gültiges JSON. Nimm eine unveränderte Kopie.',
    unknownFormat: 'Diese Datei ist weder ein Backup noch ein Vortrag aus Speaker Timer.',
    newerVersion:
      'Diese Datei stammt aus einer neueren Version von Speaker Timer. Aktualisiere die App und versuche es erneut.',
    duplicateId: 'Die Datei ist beschädigt: Zwei Einträge haben dieselbe ID ({{location}}).',
    brokenReference:
      'Die Datei ist beschädigt: Sie verweist auf einen fehlenden Eintrag ({{location}}).',
    invalidValue: 'Die Datei ist beschädigt: Ein Wert fehlt oder ist unzulässig ({{location}}).',
    tooLarge: {
      backup: 'Diese Datei hat über {{megabytes}} MB, mehr als jedes Backup dieser App.',
      talk: 'Diese Datei hat über {{megabytes}} MB, zu viel für einen geteilten Vortrag. Ein Backup spielst du in den Einstellungen ein.',
    },
    otherFileKind: {
      backup:
        'Diese Datei ist ein geteilter Vortrag, kein Backup. Füge ihn mit „$t(home.importTalk)“ unter deinen Vorträgen hinzu.',
      talk: 'Diese Datei ist ein ganzes Backup, kein geteilter Vortrag. Du kannst es in den Einstellungen einspielen.',
    },
  },
};
