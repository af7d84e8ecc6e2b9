<resources>
    <string name="app_name">Sorrel</string>
</resources>
