<!-- Model-written translation. -->
<resources>
    <string name="talks">Charlas</string>
    <string name="no_talks">Aún no hay charlas</string>
    <string name="help_select_watch">En el teléfono, abre Speaker Timer y elige este reloj en Ajustes.</string>
    <string name="help_create_talk">Crea una charla en Speaker Timer en el teléfono. Aparecerá aquí.</string>
    <string name="untitled_talk">Inicio rápido</string>

    <string name="start">Iniciar</string>
    <string name="next">Siguiente</string>
    <string name="next_description">Siguiente sección</string>
    <string name="finish">Finalizar</string>
    <string name="pause">Pausar</string>
    <string name="resume">Reanudar</string>
    <string name="end">Detener</string>
    <string name="undo">Deshacer</string>
    <string name="add_minute">+1 min</string>
    <string name="add_minute_description">Un minuto más</string>
    <string name="skip">Saltar</string>
    <string name="skip_description">Saltar sección</string>
    <string name="done">Listo</string>

    <string name="in_time">Con tiempo</string>
    <string name="heads_up">Atención</string>
    <string name="wrap_up">Ve cerrando</string>
    <string name="finish_now">Termina ya</string>
    <string name="over_time">Tiempo agotado</string>
    <string name="paused">En pausa</string>
    <string name="on_time">A tiempo</string>
    <string name="time_left">Tiempo restante: %1$s</string>
    <string name="time_over">%1$s de más</string>
    <string name="time_to_spare">%1$s de margen</string>
    <string name="next_speaker">Sigue: %1$s</string>
    <string name="slide">Diapositiva %1$d</string>
    <string name="slide_range">Diapositivas %1$d–%2$d</string>
    <string name="no_cue">Esta sección no tiene tarjeta.</string>

    <string name="update_phone">Actualiza Speaker Timer en el teléfono.</string>
    <string name="update_watch">Actualiza Speaker Timer en este reloj.</string>
    <string name="storage_error">No se puede guardar en este reloj. Libera espacio.</string>
    <string name="run_channel">Temporizador en marcha</string>
</resources>
