export const editor = {
  errors: {
    required: 'Ce champ ne peut pas être vide.',
    tooLong: 'Utilisez {{limit}} caractères au maximum.',
    durationFormat: 'Saisissez une durée comme 5, 4:30 ou 90s.',
    durationRange: 'Saisissez une durée entre {{min}} et {{max}}.',
    integerRange: 'Saisissez un nombre entier entre {{min}} et {{max}}.',
    minimumAbovePlanned: 'Le minimum ne peut pas dépasser la durée prévue.',
    plannedBelowMinimum: 'La durée prévue ne peut pas être inférieure au minimum.',
    slideOrder: 'La première diapo ne peut pas venir après la dernière.',
    duplicateSpeaker: 'Un autre intervenant porte déjà ce nom.',
  },
};
