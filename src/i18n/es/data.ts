export const data = {
  backup: {
    title: 'Copia de seguridad',
    note: 'Tus charlas no están en las copias de iCloud ni de Google. Para cambiar de teléfono, guarda una copia y restáurala en el nuevo.',
    create: 'Guardar una copia',
    description: 'Todas las charlas y resultados en un archivo',
    fileName: 'Copia de Speaker Timer {{date}}',
    full: {
      title: 'No caben todos los resultados',
      message_one:
        'Una copia admite hasta {{megabytes}} MB. Esta incluye todas las charlas, pero no tu resultado más antiguo.',
      message_other:
        'Una copia admite hasta {{megabytes}} MB. Esta incluye todas las charlas, pero no tus {{count}} resultados más antiguos.',
      confirm: 'Guardar igualmente',
    },
  },
  restore: {
    action: 'Restaurar una copia',
    description: 'Sustituye todas las charlas y resultados',
    title: '¿Sustituir tus charlas y resultados?',
    message:
      'Ahora en este dispositivo: {{currentContent}}.\nEn la copia del {{date}}: {{backupContent}}.\n\nLa copia lo sustituye todo. Tus ajustes y Pro se conservan. No se puede deshacer.',
    confirm: 'Sustituir',
    done: 'Copia restaurada',
  },
  content: {
    summary: '{{talks}} y {{results}}',
    talks_one: '{{count}} charla',
    talks_other: '{{count}} charlas',
    results_one: '{{count}} resultado',
    results_other: '{{count}} resultados',
  },
  deleteAll: {
    action: 'Eliminar todos los datos',
    title: '¿Eliminar todos los datos?',
    message:
      'Se eliminan todas las charlas, resultados y ajustes, y se detiene el temporizador. Los datos del reloj se eliminarán cuando esté al alcance.\n\nLa compra de Pro se conserva, igual que los archivos guardados en otro lugar. No se puede deshacer.',
    confirm: 'Eliminar todo',
    done: 'Datos eliminados',
  },
  progress: {
    createBackup: 'Creando la copia',
    readBackup: 'Comprobando el archivo',
    restoreBackup: 'Restaurando',
    deleteAllData: 'Eliminando',
  },
  sectionLimit: {
    title: 'Esta charla requiere Pro',
    message:
      '«{{title}}» tiene {{sectionCount}} secciones. Sin Pro, una charla admite {{limit}}. No se ha creado ninguna charla.',
    confirm: 'Ver Pro',
  },
  failures: {
    createBackup: 'No se pudo guardar la copia',
    restoreBackup: 'No se pudo restaurar. Tus datos no han cambiado.',
    deleteAllData: 'No se pudo eliminar todo',
    share: 'No se pudo compartir',
    importTalk: 'No se pudo importar la charla',
  },
  causes: {
    unknown: 'Revisa el espacio libre y vuelve a intentarlo.',
    unfinishedRun: 'Hay un temporizador en marcha o en pausa. Detenlo primero.',
    unreadable: 'No se pudo leer el archivo. Si está en la nube, descárgalo primero.',
    notText:
      'No es un archivo de texto UTF-8. Elige el archivo .json tal como lo guardó la app y descomprímelo si hace falta.',
    truncated: 'El archivo está incompleto: le falta el final. Vuelve a copiarlo o descargarlo.',
    invalidJson: 'El archivo está dañado: no es JSON válido. Usa una copia sin editar.',
    unknownFormat: 'Este archivo no es una copia ni una charla de Speaker Timer.',
    newerVersion:
      'Este archivo es de una versión más reciente de Speaker Timer. Actualiza la app y vuelve a intentarlo.',
    duplicateId: 'El archivo está dañado: dos entradas tienen el mismo ID ({{location}}).',
    brokenReference: 'El archivo está dañado: remite a una entrada que falta ({{location}}).',
    invalidValue: 'El archivo está dañado: un valor falta o no es válido ({{location}}).',
    tooLarge: {
      backup: 'Este archivo supera los {{megabytes}} MB, más que cualquier copia de esta app.',
      talk: 'Este archivo supera {{megabytes}} MB, demasiado para una charla compartida. Si es una copia, restáurala en Ajustes.',
    },
    otherFileKind: {
      backup:
        'Este archivo es una charla compartida, no una copia. Añádela con «$t(home.importTalk)», debajo de tus charlas.',
      talk: 'Este archivo es una copia completa, no una charla compartida. Puedes restaurarla en Ajustes.',
    },
  },
};
