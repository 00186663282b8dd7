export const home = {
  quota: '{{talkCount}} de {{limit}} charlas',
  newTalk: 'Nueva charla',
  fromFormat: 'Usar formato',
  untitledTalk: 'Charla sin título',
  notRehearsed: 'Sin ensayar',
  empty: {
    title: 'Aún no hay charlas',
    message:
      'Usa el inicio rápido para un temporizador simple o planifica una charla a partir de un formato.',
  },
  emptyArchive: {
    title: 'No hay charlas archivadas',
    message: 'Archiva una charla desde su menú para conservarla sin que cuente en tu límite.',
  },
  currentRun: {
    running: 'En marcha · Volver al temporizador',
    paused: 'En pausa · Volver al temporizador',
  },
  talkLimit: {
    title: 'Límite de charlas alcanzado',
    message: 'Puedes tener {{limit}} charlas a la vez. Archiva o elimina una para hacer sitio.',
  },
  talkMenu: {
    label: 'Más acciones para {{title}}',
    duplicate: 'Duplicar',
    share: 'Compartir',
    archive: 'Archivar',
    unarchive: 'Desarchivar',
    copyTitle: '{{title}} (copia)',
  },
  importTalk: 'Importar una charla compartida',
  deleteTalk: {
    title: '¿Eliminar «{{title}}»?',
    message: 'Sus resultados se conservan en el historial. No se puede deshacer.',
  },
};
