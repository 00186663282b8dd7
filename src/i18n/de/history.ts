export const history = {
  talkFilter: 'Vortrag',
  allTalks: 'Alle Vorträge',
  modeFilter: 'Art des Durchlaufs',
  allModes: 'Alle',
  runCount_one: '{{count}} Durchlauf',
  runCount_other: '{{count}} Durchläufe',
  hidden: {
    label_one: '{{count}} weiteres Ergebnis mit Pro',
    label_other: '{{count}} weitere Ergebnisse mit Pro',
    description: 'Ältere Ergebnisse bleiben auf diesem Telefon gespeichert.',
  },
  empty: {
    title: 'Noch keine Ergebnisse',
    message: 'Halte einen Vortrag oder probe ihn, dann erscheint das Ergebnis hier.',
  },
  noMatch: {
    title: 'Keine passenden Ergebnisse',
    message: 'Wähle einen anderen Vortrag oder eine andere Art von Durchlauf.',
  },
  noStatistics: {
    title: 'Noch keine Statistik',
    message: 'Beende einen Durchlauf oder ändere die Auswahl.',
  },
  onTime: {
    label: 'Pünktlichkeit',
    none: 'Keine Live-Vorträge',
    detail_one: '{{onTimeRunCount}} von {{count}} Live-Vortrag',
    detail_other: '{{onTimeRunCount}} von {{count}} Live-Vorträgen',
  },
  average: {
    label: 'Abstand zum Ziel',
    detail_one: 'Aus {{count}} Durchlauf',
    detail_other: 'Mittel aus {{count}} Durchläufen',
  },
  totalsNote: 'Ohne Teilproben, abgebrochene und vor der Hälfte der Zielzeit beendete Durchläufe.',
  sectionAverages: 'Mittlere Abweichung vom Plan',
  trend: {
    title: 'Entwicklung',
    legend: 'Ein Balken je Durchlauf, der älteste links. Über der Linie heißt überzogen.',
    summary:
      'Das Ziel wurde in {{overCount}} der letzten {{runCount}} Durchläufe überzogen. Der älteste endete bei {{first}}, der neueste bei {{last}}; die Spanne reicht von {{min}} bis {{max}}.',
  },
};
