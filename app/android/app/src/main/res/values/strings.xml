<resources>
    <string name="app_name">Office Reception</string>
</resources>
