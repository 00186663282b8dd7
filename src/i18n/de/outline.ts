export const outline = {
  source: {
    label: 'Gliederung einfügen',
    example: '# Mein Vortrag (10 Min.)\n## Einstieg (1 Min.)\n## Demo (6:30)\n## Fragen',
    hint: 'Überschriften, nummerierte Zeilen oder Zeilen mit einer Zeit wie (3 Min.) werden zu Abschnitten.',
    chooseFile: 'Datei wählen',
    fileHint: 'Text oder Markdown, bis {{limit}} KB',
    showPreview: 'Vorschau',
  },
  failures: {
    empty: 'Füge zuerst eine Gliederung ein oder wähle eine Datei.',
    noHeadings:
      'Keine Überschriften gefunden. Beginne die Zeile jedes Abschnitts mit # oder einer Nummer, etwa „# Einstieg (2 Min.)“.',
    tooLarge:
      'Das ist größer als {{limit}} KB. Behalte nur Überschriften und Notizen und versuche es erneut.',
    notText:
      'Diese Datei lässt sich nicht als Text lesen. Speichere sie als UTF-8-Text oder Markdown, oder füge ihren Text ein.',
    unreadable:
      'Die Datei ließ sich nicht öffnen. Lade sie auf dieses Telefon und versuche es erneut, oder füge ihren Text ein.',
  },
  discard: {
    title: 'Gliederung verwerfen?',
    message: 'Der eingegebene Text wurde noch nicht importiert.',
    confirm: 'Verwerfen',
  },
  preview: {
    title: 'Titel',
    target: 'Zielzeit',
    targetHint: 'Leer lassen, um die Summe der Abschnitte zu verwenden.',
    summary_one: '{{count}} Abschnitt, insgesamt {{total}}',
    summary_other: '{{count}} Abschnitte, insgesamt {{total}}',
    untimed: 'Keine Zeit in der Gliederung',
    excludeUntimed: '{{untimedCount}} ohne Zeit ausschalten',
    includeAll: 'Alle an',
    excludeAll: 'Alle aus',
    noSections: 'Schalte mindestens eine Überschrift ein.',
    tooManySections:
      'Ein Vortrag kann {{limit}} Abschnitte haben. Schalte noch {{excessCount}} aus.',
    createTalk: 'Vortrag erstellen',
  },
};
