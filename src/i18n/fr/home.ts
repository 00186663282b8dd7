export const home = {
  quota: 'Présentations : {{talkCount}} sur {{limit}}',
  newTalk: 'Nouvelle présentation',
  fromFormat: 'Choisir un format',
  untitledTalk: 'Présentation sans titre',
  notRehearsed: 'Non répétée',
  empty: {
    title: 'Aucune présentation',
    message:
      'Utilisez le départ rapide pour un simple minuteur, ou partez d’un format pour planifier vos sections.',
  },
  emptyArchive: {
    title: 'Aucune présentation archivée',
    message: 'Archivez une présentation depuis son menu pour la garder hors de votre limite.',
  },
  currentRun: {
    running: 'En cours · Revenir au minuteur',
    paused: 'En pause · Revenir au minuteur',
  },
  talkLimit: {
    title: 'Limite atteinte',
    message:
      'Vous pouvez avoir {{limit}} présentations à la fois. Archivez-en ou supprimez-en une.',
  },
  talkMenu: {
    label: 'Autres actions pour {{title}}',
    duplicate: 'Dupliquer',
    share: 'Partager',
    archive: 'Archiver',
    unarchive: 'Désarchiver',
    copyTitle: '{{title}} (copie)',
  },
  importTalk: 'Importer une présentation partagée',
  deleteTalk: {
    title: 'Supprimer « {{title}} » ?',
    message: 'Ses résultats restent dans l’historique. Cette action est définitive.',
  },
};
