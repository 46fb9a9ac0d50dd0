<resources>
    <string name="app_name" translatable="false">Inkpass</string>
</resources>
