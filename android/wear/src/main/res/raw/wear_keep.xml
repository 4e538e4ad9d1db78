<?xml version="1.0" encoding="utf-8"?>
<!-- Play services reads this array by name. The resource shrinker honours tools:keep only in res/raw. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities" />
