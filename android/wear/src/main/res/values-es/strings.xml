<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Navegación sin conexión</string>
    <string name="targets">Destinos</string>
    <string name="empty_title">Aún no hay destinos</string>
    <string name="empty_message">Elige «Enviar al reloj» en tu teléfono.</string>
    <string name="turn_left">%1$s° a la izquierda</string>
    <string name="turn_right">%1$s° a la derecha</string>
    <string name="spoken_left">gira %1$s° a la izquierda</string>
    <string name="spoken_right">gira %1$s° a la derecha</string>
    <string name="on_course">Vas bien</string>
    <string name="arrived">Has llegado</string>
    <string name="no_heading">Camina para ver la flecha</string>
    <string name="unreliable_compass">Dibuja un 8 con la muñeca</string>
    <string name="no_position">Aún sin posición</string>
    <string name="unavailable">Ya no está disponible</string>
    <string name="connecting">Conectando…</string>
    <string name="open_phone">Abre la app en tu teléfono</string>
    <string name="no_phone">Teléfono fuera de alcance</string>
    <string name="no_phone_minutes">Sin teléfono desde hace %1$s min</string>
    <string name="other_version">Actualiza las dos apps</string>
</resources>
