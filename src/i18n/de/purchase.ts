export const purchase = {
  buy: 'Pro kaufen',
  restore: 'Kauf wiederherstellen',
  oneTime: 'Einmaliger Kauf, kein Abo',
  oneTimePrice: 'Einmalig {{price}}, kein Abo',
  contactingStore: 'Verbindung zum Store',
  tierLabel: 'Deine Version',
  tiers: {
    free: 'Kostenlos',
    pro: 'Pro',
  },
  showBenefits: 'Was Pro bietet',
  headline: 'Jeden Vortrag pünktlich beenden',
  reasons: {
    talkLimit:
      'Die kostenlose Version fasst {{maxTalkCount}} Vorträge. Archiviere oder lösche einen, oder hol dir Pro.',
    sectionLimit:
      'In der kostenlosen Version hat ein Vortrag bis zu {{maxSectionCount}} Abschnitte.',
    historyLimit:
      'Die kostenlose Version zeigt deine {{maxVisibleResultCount}} neuesten Ergebnisse. Ältere bleiben erhalten, und Pro zeigt alle.',
    sectionDetails: 'Vortragende, Folienbereiche und Stichwortkarten gehören zu Pro.',
    customZones: 'Eigene Zonen gehören zu Pro.',
    smartFit: 'Smart Fit gehört zu Pro.',
    recovery: 'Aufholpläne gehören zu Pro.',
    adjustTarget: 'Mit Pro kannst du die Zeit während des Vortrags ändern.',
    outlineImport: 'Der Import von Gliederungen gehört zu Pro.',
    fullCoach: 'Der vollständige Coach gehört zu Pro.',
    statistics: 'Die Statistik gehört zu Pro.',
    reports: 'CSV- und PDF-Berichte gehören zu Pro.',
    advancedWatchControls: 'Die erweiterte Steuerung per Uhr gehört zu Pro.',
  },
  benefits: {
    talks: {
      title: 'Mehr Vorträge',
      description:
        '{{maxTalkCount}} Vorträge mit bis zu {{maxSectionCount}} Abschnitten und Import von Gliederungen',
    },
    timing: {
      title: 'Smart Fit und Aufholpläne',
      description:
        'Passe den Vortrag an eine neue Dauer an und sieh bei Verzug, wo du kürzen kannst',
    },
    team: {
      title: 'Vortragende, Folien und Stichwortkarten',
      description: 'Sieh, wer bei welcher Folie übernimmt und was zu sagen ist',
    },
    review: {
      title: 'Coach und ganzer Verlauf',
      description: 'Alle Ergebnisse, Statistik sowie CSV- und PDF-Berichte',
    },
    signals: {
      title: 'Eigene Zonen und mehr auf der Uhr',
      description: 'Eigene Farben und Vibrationen, dazu +1 Min. und Überspringen am Handgelenk',
    },
  },
  unlocked: {
    title: 'Pro ist freigeschaltet',
    message: 'Danke! Alle Pro-Funktionen sind jetzt verfügbar, auch offline.',
  },
  code: {
    label: 'Freischaltcode',
    note: 'Bewahre diesen Code gut auf. Du brauchst ihn für Pro auf einem neuen Telefon oder nach einer Neuinstallation.',
    hint: 'Er steht in den Einstellungen auf dem Telefon, mit dem du Pro gekauft hast.',
    submit: 'Freischalten',
    copy: 'Code kopieren',
    copied: 'Kopiert',
    copyFailed: 'Der Code ließ sich nicht kopieren. Schreib ihn dir auf.',
  },
  outcomes: {
    purchased: 'Dein Kauf von Pro ist bestätigt.',
    unpaid: 'Der Kauf zu diesem Code wurde nicht bezahlt.',
    processing:
      'Deine Zahlung wird bearbeitet. Danach wird Pro freigeschaltet, du musst nicht erneut zahlen.',
    refused: 'Die Zahlung wurde abgelehnt. Es wurde nichts abgebucht.',
    expired: 'Die Zahlungsseite ist abgelaufen. Es wurde nichts abgebucht.',
    revoked: 'Dieser Kauf wurde erstattet und schaltet Pro nicht mehr frei.',
    unknownToken: 'Zu diesem Code gibt es keinen Kauf. Prüfe, ob er vollständig ist.',
    storeUnavailable: 'Store nicht erreichbar, versuche es später',
    storageFailed:
      'Der Kauf ließ sich auf diesem Telefon nicht lesen oder speichern. Prüfe den freien Speicher und versuche es erneut. Du zahlst nicht doppelt.',
    noToken: 'Gib deinen Freischaltcode ein.',
  },
};
