<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12 the launch screen is the launcher icon on windowBackground. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/app_accent</item>
        <item name="android:windowBackground">@color/app_background</item>
        <!-- The app draws its own themes, which the system must not invert. -->
        <item name="android:forceDarkAllowed">false</item>
        <!-- Inputs draw their own outline. AppCompat's drawable can crash TextInput (react-native#29452). -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
