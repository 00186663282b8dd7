<!-- Model-written translation. -->
<resources>
    <string name="talks">Vorträge</string>
    <string name="no_talks">Noch keine Vorträge</string>
    <string name="help_select_watch">Öffne Speaker Timer auf dem Telefon und wähle diese Uhr in den Einstellungen.</string>
    <string name="help_create_talk">Erstelle in Speaker Timer auf dem Telefon einen Vortrag. Er erscheint dann hier.</string>
    <string name="untitled_talk">Schnellstart</string>

    <string name="start">Start</string>
    <string name="next">Weiter</string>
    <string name="next_description">Nächster Abschnitt</string>
    <string name="finish">Abschließen</string>
    <string name="pause">Pause</string>
    <string name="resume">Fortsetzen</string>
    <string name="end">Beenden</string>
    <string name="undo">Rückgängig</string>
    <string name="add_minute">+1 Min.</string>
    <string name="add_minute_description">Eine Minute mehr</string>
    <string name="skip">Auslassen</string>
    <string name="skip_description">Abschnitt auslassen</string>
    <string name="done">Fertig</string>

    <string name="in_time">In der Zeit</string>
    <string name="heads_up">Achtung</string>
    <string name="wrap_up">Endspurt</string>
    <string name="finish_now">Zum Schluss</string>
    <string name="over_time">Überzogen</string>
    <string name="paused">Pausiert</string>
    <string name="on_time">Pünktlich</string>
    <string name="time_left">Noch %1$s</string>
    <string name="time_over">%1$s überzogen</string>
    <string name="time_to_spare">%1$s Puffer</string>
    <string name="next_speaker">Gleich: %1$s</string>
    <string name="slide">Folie %1$d</string>
    <string name="slide_range">Folien %1$d–%2$d</string>
    <string name="no_cue">Keine Stichworte für diesen Abschnitt.</string>

    <string name="update_phone">Aktualisiere Speaker Timer auf dem Telefon.</string>
    <string name="update_watch">Aktualisiere Speaker Timer auf dieser Uhr.</string>
    <string name="storage_error">Speichern auf dieser Uhr nicht möglich. Gib Speicherplatz frei.</string>
    <string name="run_channel">Laufender Timer</string>
</resources>
