<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Navigation hors ligne</string>
    <string name="alert_channel_name">Alertes</string>
    <string name="background_channel_name">Enregistrement et partage</string>
</resources>
