export const data = {
  backup: {
    title: 'Sauvegarde',
    note: 'Vos présentations ne sont pas dans les sauvegardes iCloud ou Google. Pour changer de téléphone, enregistrez une sauvegarde et restaurez-la sur le nouveau.',
    create: 'Enregistrer une sauvegarde',
    description: 'Présentations et résultats dans un seul fichier',
    fileName: 'Sauvegarde Speaker Timer {{date}}',
    full: {
      title: 'Tous les résultats ne tiennent pas',
      message_one:
        'Une sauvegarde est limitée à {{megabytes}} Mo. Celle-ci contient toutes les présentations, mais pas votre résultat le plus ancien.',
      message_other:
        'Une sauvegarde est limitée à {{megabytes}} Mo. Celle-ci contient toutes les présentations, mais pas vos {{count}} résultats les plus anciens.',
      confirm: 'Enregistrer quand même',
    },
  },
  restore: {
    action: 'Restaurer une sauvegarde',
    description: 'Remplace les présentations et les résultats',
    title: 'Remplacer vos présentations et résultats ?',
    message:
      'Sur cet appareil : {{currentContent}}.\nDans la sauvegarde du {{date}} : {{backupContent}}.\n\nLa sauvegarde remplace tout. Vos réglages et Pro sont conservés. Cette action est définitive.',
    confirm: 'Remplacer',
    done: 'Sauvegarde restaurée',
  },
  content: {
    summary: '{{talks}} et {{results}}',
    talks_one: '{{count}} présentation',
    talks_other: '{{count}} présentations',
    results_one: '{{count}} résultat',
    results_other: '{{count}} résultats',
  },
  deleteAll: {
    action: 'Supprimer toutes les données',
    title: 'Supprimer toutes les données ?',
    message:
      'Les présentations, résultats et réglages sont tous supprimés, et le minuteur s’arrête. Les données de votre montre sont supprimées dès qu’elle est à portée.\n\nL’achat de Pro est conservé, ainsi que les fichiers enregistrés ailleurs. Cette action est définitive.',
    confirm: 'Tout supprimer',
    done: 'Données supprimées',
  },
  progress: {
    createBackup: 'Création de la sauvegarde',
    readBackup: 'Vérification du fichier',
    restoreBackup: 'Restauration',
    deleteAllData: 'Suppression',
  },
  sectionLimit: {
    title: 'Cette présentation nécessite Pro',
    message:
      '« {{title}} » compte {{sectionCount}} sections. Sans Pro, la limite est de {{limit}}. Aucune présentation n’a été créée.',
    confirm: 'Voir Pro',
  },
  failures: {
    createBackup: 'Sauvegarde impossible',
    restoreBackup: 'Restauration impossible. Vos données sont intactes.',
    deleteAllData: 'Impossible de tout supprimer',
    share: 'Partage impossible',
    importTalk: 'Importation impossible',
  },
  causes: {
    unknown: 'Vérifiez l’espace libre, puis réessayez.',
    unfinishedRun: 'Un minuteur est en cours ou en pause. Arrêtez-le d’abord.',
    unreadable: 'Le fichier n’a pas pu être lu. S’il est dans le cloud, téléchargez-le d’abord.',
    notText:
      'Ce n’est pas un fichier texte UTF-8. Choisissez le fichier .json tel que l’app l’a enregistré, décompressé si besoin.',
    truncated:
      'Le fichier est incomplet : il manque la fin. Copiez-le ou téléchargez-le à nouveau.',
    invalidJson:
      'Le fichier est endommagé : ce n’est pas du JSON valide. Utilisez une copie non modifiée.',
    unknownFormat: 'Ce fichier n’est ni une sauvegarde ni une présentation de Speaker Timer.',
    newerVersion:
      'Ce fichier vient d’une version plus récente de Speaker Timer. Mettez l’app à jour, puis réessayez.',
    duplicateId: 'Le fichier est endommagé : deux entrées ont le même identifiant ({{location}}).',
    brokenReference: 'Le fichier est endommagé : il renvoie à une entrée absente ({{location}}).',
    invalidValue: 'Le fichier est endommagé : une valeur est absente ou incorrecte ({{location}}).',
    tooLarge: {
      backup: 'Ce fichier dépasse {{megabytes}} Mo, soit plus que toute sauvegarde de cette app.',
      talk: 'Ce fichier dépasse {{megabytes}} Mo, trop pour une présentation partagée. Si c’est une sauvegarde, restaurez-la dans Réglages.',
    },
    otherFileKind: {
      backup:
        'Ce fichier est une présentation partagée, pas une sauvegarde. Ajoutez-la avec « $t(home.importTalk) » sous vos présentations.',
      talk: 'Ce fichier est une sauvegarde complète, pas une présentation partagée. Vous pouvez la restaurer dans Réglages.',
    },
  },
};
