<resources>
    <string name="app_name">Pulsemark</string>
</resources>
