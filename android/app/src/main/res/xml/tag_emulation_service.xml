<?xml version="1.0" encoding="utf-8"?>
<!-- It has no aid-group: TagEmulationModule registers the application ID while an invitation is on screen. -->
<host-apdu-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/app_name"
    android:requireDeviceUnlock="true" />
