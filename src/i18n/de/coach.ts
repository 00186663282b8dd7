export const coach = {
  title: 'Coach',
  overTarget: {
    finding: 'Du hast das Ziel von {{target}} um {{difference}} überzogen.',
    advice: 'Lass lieber einen Punkt weg, statt schneller zu sprechen.',
  },
  slightlyOverTarget: {
    finding: 'Du hast das Ziel von {{target}} nur um {{difference}} überzogen.',
    advice: 'Beginne dein Schlusswort einen Satz früher.',
  },
  onTarget: {
    finding: 'Du warst nach {{duration}} fertig, innerhalb des Ziels von {{target}}.',
    advice: 'Behalte diese Länge bei.',
  },
  underTarget: {
    finding: 'Von den {{target}} blieben {{difference}} ungenutzt.',
    advice: 'Wenn das der ganze Vortrag war, ist Platz für ein weiteres Beispiel.',
  },
  endedEarly: {
    finding:
      'Der Durchlauf endete in Abschnitt {{reachedCount}} von {{sectionCount}} und zeigt daher vielleicht nicht die volle Länge.',
    advice: 'Markiere nächstes Mal jeden Abschnitt bis zum letzten.',
  },
  sectionOver: {
    finding: '„{{name}}“ dauerte {{actual}} statt {{planned}}.',
    advice: 'Wenn du Zeit sparen musst, fang dort an.',
  },
  sectionUnder: {
    finding: '„{{name}}“ dauerte nur {{actual}} statt {{planned}}.',
    advice: 'Prüfe, ob du dort etwas ausgelassen hast.',
  },
  runsLong: {
    finding:
      '„{{name}}“ war in {{matchCount}} der letzten {{runCount}} Durchläufe zu lang, meist um {{difference}}.',
    advice: 'Gib dem Abschnitt im Plan mehr Zeit.',
  },
  runsShort: {
    finding:
      '„{{name}}“ war in {{matchCount}} der letzten {{runCount}} Durchläufe kürzer als geplant, meist um {{difference}}.',
    advice: 'Gib diese Zeit einem Abschnitt, der sie braucht.',
  },
  varies: {
    finding:
      '„{{name}}“ schwankte in den letzten {{runCount}} Durchläufen zwischen {{min}} und {{max}}.',
    advice: 'Probe den Abschnitt einzeln, bis seine Länge sitzt.',
  },
  rushedEnding: {
    finding:
      'In {{matchCount}} der letzten {{runCount}} vollständigen Durchläufe kamst du zu spät zu „{{name}}“ und musstest hetzen: meist {{median}} statt {{planned}}.',
    advice: 'Kürze einen früheren Abschnitt, damit der Schluss seine Zeit bekommt.',
  },
  finishesEarly: {
    finding:
      'In {{matchCount}} der letzten {{runCount}} vollständigen Durchläufe warst du viel zu früh fertig, meist nach {{median}} von {{target}}.',
    advice: 'Füge einen Abschnitt hinzu, etwa ein Beispiel oder Fragen.',
  },
  converging: {
    finding:
      'Deine letzten {{runCount}} vollständigen Proben kamen dem Ziel immer näher, von {{from}} auf {{to}}.',
    advice: 'Behalte deine Änderungen bei.',
  },
  diverging: {
    finding:
      'Deine letzten {{runCount}} vollständigen Proben entfernten sich immer weiter vom Ziel, von {{from}} auf {{to}}.',
    advice: 'Kehre zur Fassung der ersten dieser Proben zurück.',
  },
  speakerShare: {
    finding: '{{speaker}} sprach {{actualPct}} % der Zeit, geplant waren {{plannedPct}} %.',
    advice: 'Sprecht vor dem nächsten Durchlauf die Übergabezeiten ab.',
  },
  finish: {
    label: 'Voraussichtliche Dauer',
    range: '{{min}}–{{max}}',
    exact: 'Etwa {{min}}',
    description: 'Aus den letzten {{runCount}} vollständigen Durchläufen.',
  },
  rehearsal: {
    open: 'Meine Probenzeiten verwenden',
    explanation:
      'Jeder Abschnitt bekommt die Zeit, die er in deinen letzten Durchläufen meist brauchte (den Median).',
    fit: 'An das Ziel von {{target}} anpassen',
    total: 'Neuer Plan {{duration}}',
    apply: 'Übernehmen',
    tooShort: 'Diese Zeiten lassen sich nicht anpassen: Sie brauchen mindestens {{duration}}.',
    noFlexibleSections:
      'Diese Zeiten lassen sich nicht anpassen: Alle Abschnitte sind fest oder geschützt.',
    exceptions: {
      unmeasured: 'Für „{{name}}“ gibt es noch keine gemessene Zeit.',
      fixed: '„{{name}}“ ist fest und behält seine Zeit.',
      minimum: '„{{name}}“ war kürzer als dein Minimum, das weiterhin gilt.',
    },
    empty: {
      title: 'Noch keine gemessenen Zeiten',
      message: 'Probe diesen Vortrag und markiere jeden Abschnittswechsel selbst.',
    },
    readOnly:
      'Dieser Vortrag ist archiviert oder über deinem Limit, daher lässt sich sein Plan nicht ändern.',
  },
};
