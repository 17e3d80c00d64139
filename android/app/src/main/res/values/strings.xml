<resources>
    <string name="app_name">Wasla</string>
</resources>
