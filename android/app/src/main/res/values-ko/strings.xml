<resources>
    <string name="app_name">도란</string>
</resources>
