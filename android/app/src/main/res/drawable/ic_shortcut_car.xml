<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <path android:fillColor="@color/app_background" android:pathData="M2,24a22,22 0 1,0 44,0a22,22 0 1,0 -44,0Z" />
    <path android:fillColor="@color/app_accent" android:fillType="evenOdd" android:pathData="M17,15H31L34,23V33H30V31H18V33H14V23ZM18.5,17L16.6,22H31.4L29.5,17ZM16.5,25V27.5H20V25ZM28,25V27.5H31.5V25Z" />
</vector>
