export const outline = {
  source: {
    label: 'Pega tu esquema',
    example: '# Mi charla (10 min)\n## Apertura (1 min)\n## Demo (6:30)\n## Preguntas',
    hint: 'Los encabezados, las líneas numeradas o las líneas con un tiempo como (3 min) se convierten en secciones.',
    chooseFile: 'Elegir un archivo',
    fileHint: 'Texto o Markdown, hasta {{limit}} KB',
    showPreview: 'Vista previa',
  },
  failures: {
    empty: 'Primero pega un esquema o elige un archivo.',
    noHeadings:
      'No se encontraron encabezados. Empieza la línea de cada sección con # o un número, como «# Apertura (2 min)».',
    tooLarge:
      'Ocupa más de {{limit}} KB. Deja solo los encabezados y las notas, y vuelve a intentarlo.',
    notText:
      'Este archivo no se puede leer como texto. Guárdalo como texto UTF-8 o Markdown, o pega su contenido.',
    unreadable:
      'No se pudo abrir el archivo. Descárgalo en este teléfono y vuelve a intentarlo, o pega su contenido.',
  },
  discard: {
    title: '¿Descartar este esquema?',
    message: 'El texto que escribiste aún no se ha importado.',
    confirm: 'Descartar',
  },
  preview: {
    title: 'Título',
    target: 'Duración objetivo',
    targetHint: 'Déjalo vacío para usar el total de las secciones.',
    summary_one: '{{count}} sección, {{total}} en total',
    summary_other: '{{count}} secciones, {{total}} en total',
    untimed: 'Sin tiempo en el esquema',
    excludeUntimed: 'Desactivar {{untimedCount}} sin tiempo',
    includeAll: 'Activar todo',
    excludeAll: 'Desactivar todo',
    noSections: 'Activa al menos un encabezado.',
    tooManySections: 'Una charla puede tener {{limit}} secciones. Desactiva {{excessCount}} más.',
    createTalk: 'Crear charla',
  },
};
