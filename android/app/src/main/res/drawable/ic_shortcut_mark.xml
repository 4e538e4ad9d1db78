<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <path android:fillColor="@color/app_background" android:pathData="M2,24a22,22 0 1,0 44,0a22,22 0 1,0 -44,0Z" />
    <path android:fillColor="@color/app_accent" android:fillType="evenOdd" android:pathData="M24,36C19,30 16,25 16,20a8,8 0 0,1 16,0C32,25 29,30 24,36ZM21,20a3,3 0 1,0 6,0a3,3 0 1,0 -6,0Z" />
</vector>
