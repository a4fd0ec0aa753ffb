<resources>
    <string name="app_name">Scorelark</string>
</resources>
