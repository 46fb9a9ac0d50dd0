<resources>
    <color name="app_background">#111111</color>
    <color name="app_accent">#0A84FF</color>
</resources>
