<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Offline Navigation</string>
    <string name="alert_channel_name">Alerts</string>
    <string name="background_channel_name">Recording and sharing</string>
</resources>
