<resources>
    <string name="app_name">Knotyard</string>
</resources>
