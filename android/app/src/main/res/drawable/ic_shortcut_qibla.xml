<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <path android:fillColor="@color/app_background" android:pathData="M2,24a22,22 0 1,0 44,0a22,22 0 1,0 -44,0Z" />
    <path android:fillColor="@color/app_accent" android:fillType="evenOdd" android:pathData="M24,13L34,17L24,21L14,17ZM14,19L24,23L34,19V21L24,25L14,21ZM14,23L24,27L34,23V31L24,35L14,31Z" />
</vector>
