<?xml version="1.0" encoding="utf-8"?>
<host-apdu-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/app_name"
    android:requireDeviceUnlock="true">
    <!-- No reader selects this ID. TagEmulationModule replaces it with the NDEF one during an emulation. -->
    <aid-group android:category="other" android:description="@string/app_name">
        <aid-filter android:name="F04F4E544C01" />
    </aid-group>
</host-apdu-service>
