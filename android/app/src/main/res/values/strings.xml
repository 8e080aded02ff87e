<resources>
    <string name="app_name">Doran</string>
</resources>
