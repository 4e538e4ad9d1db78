import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  denied: { title: 'الكاميرا متوقفة', allow: 'السماح بالكاميرا' },
  unavailable: {
    title: 'لا توجد كاميرا في هذا الهاتف',
    message: 'كل ما لا يحتاج إلى كاميرا ما زال يعمل.',
  },
  failed: {
    title: 'تعذّر تشغيل الكاميرا',
    message: 'أغلق التطبيقات الأخرى التي تستخدم الكاميرا، ثم حاول مجددًا.',
  },
  torch: { turnOn: 'تشغيل المصباح', turnOff: 'إطفاء المصباح' },
  qr: {
    code: 'رمز QR',
    permission: 'تُستخدم الكاميرا لمسح رمز QR. لا يُسجَّل أي شيء.',
    hint: 'وجّه الكاميرا نحو رمز QR',
    fromPicture: 'المسح من صورة',
    reading: 'جارٍ قراءة الصورة…',
    failures: {
      no_code: 'لم يُعثر على رمز QR في هذه الصورة. جرّب صورة أوضح أو أقرب.',
      too_large: 'هذه الصورة كبيرة جدًا. الحد الأقصى {{maximum}} ميغابايت.',
      unreadable: 'تعذّر فتح هذا الملف كصورة. اختر صورة أو لقطة شاشة.',
    },
  },
};
