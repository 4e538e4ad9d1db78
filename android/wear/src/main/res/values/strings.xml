<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Offline Navigation</string>
    <string name="targets">Targets</string>
    <string name="empty_title">No targets yet</string>
    <string name="empty_message">Choose “Send to watch” on your phone.</string>
    <string name="turn_left">Left %1$s°</string>
    <string name="turn_right">Right %1$s°</string>
    <string name="spoken_left">turn left %1$s°</string>
    <string name="spoken_right">turn right %1$s°</string>
    <string name="on_course">On course</string>
    <string name="arrived">You’re here</string>
    <string name="no_heading">Walk to get an arrow</string>
    <string name="unreliable_compass">Move your wrist in a figure 8</string>
    <string name="no_position">No position yet</string>
    <string name="unavailable">No longer available</string>
    <string name="connecting">Connecting…</string>
    <string name="open_phone">Open the app on your phone</string>
    <string name="no_phone">Phone out of range</string>
    <string name="no_phone_minutes">No phone for %1$s min</string>
    <string name="other_version">Update both apps</string>
</resources>
