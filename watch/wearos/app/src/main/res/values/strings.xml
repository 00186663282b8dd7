<resources>
    <string name="app_name" translatable="false">Speaker Timer</string>

    <string name="talks">Talks</string>
    <string name="no_talks">No talks yet</string>
    <string name="help_select_watch">On your phone, open Speaker Timer, then Settings, and select this watch.</string>
    <string name="help_create_talk">Create a talk in Speaker Timer on your phone. It appears here.</string>
    <string name="untitled_talk">Quick start</string>

    <string name="start">Start</string>
    <string name="next">Next</string>
    <string name="next_description">Next section</string>
    <string name="finish">Finish</string>
    <string name="pause">Pause</string>
    <string name="resume">Resume</string>
    <string name="end">End</string>
    <string name="undo">Undo</string>
    <string name="add_minute">+1 min</string>
    <string name="add_minute_description">One minute more</string>
    <string name="skip">Skip</string>
    <string name="skip_description">Skip section</string>
    <string name="done">Done</string>

    <string name="in_time">In time</string>
    <string name="heads_up">Heads up</string>
    <string name="wrap_up">Wrap up</string>
    <string name="finish_now">Finish now</string>
    <string name="over_time">Over time</string>
    <string name="paused">Paused</string>
    <string name="on_time">On time</string>
    <string name="time_left">%1$s left</string>
    <string name="time_over">%1$s over</string>
    <string name="time_to_spare">%1$s to spare</string>
    <string name="next_speaker">Next: %1$s</string>
    <string name="slide">Slide %1$d</string>
    <string name="slide_range">Slides %1$d–%2$d</string>
    <string name="no_cue">No cue card for this section.</string>

    <string name="update_phone">Update Speaker Timer on your phone.</string>
    <string name="update_watch">Update Speaker Timer on this watch.</string>
    <string name="storage_error">Can’t save on this watch. Free up some storage.</string>
    <string name="run_channel">Running timer</string>
</resources>
