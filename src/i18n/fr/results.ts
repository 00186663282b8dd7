export const results = {
  runAgain: 'Recommencer',
  abandoned: 'Abandonnée',
  stillSpeaking: 'Vous parlez encore ?',
  legend: 'Prévu (gris) et réel',
  actualOfPlanned: '{{actual}} sur {{planned}}',
  notReached: 'Non atteinte',
  skipped: 'Sautée',
  openTalk: 'Ouvrir la présentation',
  saveAsTalk: 'Enregistrer comme présentation',
  discard: {
    label: 'Supprimer le résultat',
    title: 'Supprimer ce résultat ?',
    message: 'Il sera retiré de l’historique et des statistiques.',
    confirm: 'Supprimer',
  },
  missing: {
    title: 'Ce résultat n’existe plus',
    message: 'Il a été supprimé ou remplacé par une sauvegarde.',
  },
};
