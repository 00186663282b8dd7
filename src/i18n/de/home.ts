export const home = {
  quota: '{{talkCount}} von {{limit}} Vorträgen',
  newTalk: 'Neuer Vortrag',
  fromFormat: 'Aus Format',
  untitledTalk: 'Unbenannter Vortrag',
  notRehearsed: 'Nicht geprobt',
  empty: {
    title: 'Noch keine Vorträge',
    message:
      'Nimm den Schnellstart für einen einfachen Timer oder plane einen Vortrag aus einem Format.',
  },
  emptyArchive: {
    title: 'Keine archivierten Vorträge',
    message:
      'Archiviere einen Vortrag über sein Menü. Er bleibt erhalten und zählt nicht zu deinem Limit.',
  },
  currentRun: {
    running: 'Läuft · Zurück zum Timer',
    paused: 'Pausiert · Zurück zum Timer',
  },
  talkLimit: {
    title: 'Limit erreicht',
    message: 'Du kannst {{limit}} Vorträge gleichzeitig haben. Archiviere oder lösche einen.',
  },
  talkMenu: {
    label: 'Weitere Aktionen für {{title}}',
    duplicate: 'Duplizieren',
    share: 'Teilen',
    archive: 'Archivieren',
    unarchive: 'Aus dem Archiv holen',
    copyTitle: '{{title}} (Kopie)',
  },
  importTalk: 'Geteilten Vortrag importieren',
  deleteTalk: {
    title: '„{{title}}“ löschen?',
    message: 'Die Ergebnisse bleiben im Verlauf. Das lässt sich nicht rückgängig machen.',
  },
};
