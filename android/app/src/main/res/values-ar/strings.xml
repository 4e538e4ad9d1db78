<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">ملاحة دون اتصال</string>
    <string name="alert_channel_name">التنبيهات</string>
    <string name="background_channel_name">التسجيل والمشاركة</string>
</resources>
