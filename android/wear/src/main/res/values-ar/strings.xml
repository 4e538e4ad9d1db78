<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">ملاحة دون اتصال</string>
    <string name="targets">الوجهات</string>
    <string name="empty_title">لا وجهات بعد</string>
    <string name="empty_message">اختر «إرسال إلى الساعة» على هاتفك.</string>
    <string name="turn_left">يسارًا ⁦%1$s°⁩</string>
    <string name="turn_right">يمينًا ⁦%1$s°⁩</string>
    <string name="spoken_left">استدر يسارًا %1$s°</string>
    <string name="spoken_right">استدر يمينًا %1$s°</string>
    <string name="on_course">في الاتجاه الصحيح</string>
    <string name="arrived">لقد وصلت</string>
    <string name="no_heading">امشِ ليظهر السهم</string>
    <string name="unreliable_compass">حرّك معصمك على شكل 8</string>
    <string name="no_position">موقعك غير معروف بعد</string>
    <string name="unavailable">لم تعد متاحة</string>
    <string name="connecting">جارٍ الاتصال…</string>
    <string name="open_phone">افتح التطبيق على هاتفك</string>
    <string name="no_phone">الهاتف خارج النطاق</string>
    <string name="no_phone_minutes">لا هاتف منذ %1$s د</string>
    <string name="other_version">حدّث التطبيقين</string>
</resources>
