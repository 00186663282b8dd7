<!-- Model-written translation. -->
<resources>
    <string name="talks">Présentations</string>
    <string name="no_talks">Aucune présentation</string>
    <string name="help_select_watch">Sur le téléphone, ouvrez Speaker Timer et choisissez cette montre dans Réglages.</string>
    <string name="help_create_talk">Créez une présentation dans Speaker Timer sur le téléphone. Elle apparaîtra ici.</string>
    <string name="untitled_talk">Départ rapide</string>

    <string name="start">Démarrer</string>
    <string name="next">Suivant</string>
    <string name="next_description">Section suivante</string>
    <string name="finish">Terminer</string>
    <string name="pause">Pause</string>
    <string name="resume">Reprendre</string>
    <string name="end">Arrêter</string>
    <string name="undo">Annuler</string>
    <string name="add_minute">+1 min</string>
    <string name="add_minute_description">Une minute de plus</string>
    <string name="skip">Passer</string>
    <string name="skip_description">Passer la section</string>
    <string name="done">Terminé</string>

    <string name="in_time">Dans les temps</string>
    <string name="heads_up">Attention</string>
    <string name="wrap_up">Concluez</string>
    <string name="finish_now">Terminez</string>
    <string name="over_time">Temps dépassé</string>
    <string name="paused">En pause</string>
    <string name="on_time">Pile à l’heure</string>
    <string name="time_left">Il reste %1$s</string>
    <string name="time_over">%1$s de trop</string>
    <string name="time_to_spare">%1$s d’avance</string>
    <string name="next_speaker">Ensuite : %1$s</string>
    <string name="slide">Diapo %1$d</string>
    <string name="slide_range">Diapos %1$d–%2$d</string>
    <string name="no_cue">Pas de fiche pour cette section.</string>

    <string name="update_phone">Mettez à jour Speaker Timer sur le téléphone.</string>
    <string name="update_watch">Mettez à jour Speaker Timer sur cette montre.</string>
    <string name="storage_error">Impossible d’enregistrer sur cette montre. Libérez de l’espace.</string>
    <string name="run_channel">Minuteur en cours</string>
</resources>
