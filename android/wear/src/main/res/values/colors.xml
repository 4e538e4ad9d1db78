<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#000000</color>
</resources>
