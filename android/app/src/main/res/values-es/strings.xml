<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Navegación sin conexión</string>
    <string name="alert_channel_name">Avisos</string>
    <string name="background_channel_name">Grabación y posición compartida</string>
</resources>
