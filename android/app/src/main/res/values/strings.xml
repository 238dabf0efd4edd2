<resources>
    <string name="app_name" translatable="false">Cheap Eats Map</string>
</resources>
