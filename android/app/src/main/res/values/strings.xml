<resources>
    <string name="app_name">Strikebook</string>
</resources>
