<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>speaker_timer_watch</item>
    </string-array>
</resources>
