<resources>
    <string name="app_name">Lingban</string>
</resources>
