<resources>
    <string name="app_name">灵班</string>
</resources>
