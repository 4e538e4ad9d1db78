<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Navigation hors ligne</string>
    <string name="targets">Repères</string>
    <string name="empty_title">Aucun repère</string>
    <string name="empty_message">Choisissez « Envoyer à la montre » sur le téléphone.</string>
    <string name="turn_left">%1$s° à gauche</string>
    <string name="turn_right">%1$s° à droite</string>
    <string name="spoken_left">tournez de %1$s° à gauche</string>
    <string name="spoken_right">tournez de %1$s° à droite</string>
    <string name="on_course">Bonne direction</string>
    <string name="arrived">Vous y êtes</string>
    <string name="no_heading">Marchez pour voir la flèche</string>
    <string name="unreliable_compass">Faites un 8 avec le poignet</string>
    <string name="no_position">Position inconnue</string>
    <string name="unavailable">N’est plus disponible</string>
    <string name="connecting">Connexion…</string>
    <string name="open_phone">Ouvrez l’appli sur votre téléphone</string>
    <string name="no_phone">Téléphone hors de portée</string>
    <string name="no_phone_minutes">Sans téléphone depuis %1$s min</string>
    <string name="other_version">Mettez à jour les deux applis</string>
</resources>
