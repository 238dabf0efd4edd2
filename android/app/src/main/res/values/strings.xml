<resources>
    <string name="app_name">CheapEatsMap</string>
</resources>
