<resources>
    <string name="app_name">OfficeReception</string>
</resources>
