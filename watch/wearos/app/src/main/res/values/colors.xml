<resources>
    <color name="launcher_background">#3B4FD8</color>
</resources>
