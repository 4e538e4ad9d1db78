import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  actions: {
    allow: 'السماح',
    back: 'رجوع',
    cancel: 'إلغاء',
    clear: 'مسح',
    showText: 'إظهار ما كتبته',
    hideText: 'إخفاء ما كتبته',
    close: 'إغلاق',
    continue: 'متابعة',
    copy: 'نسخ',
    delete: 'حذف',
    details: 'التفاصيل',
    done: 'تم',
    edit: 'تعديل',
    more: 'خيارات أخرى',
    openSettings: 'فتح إعدادات الهاتف',
    rename: 'إعادة تسمية',
    retry: 'إعادة المحاولة',
    save: 'حفظ',
    share: 'مشاركة',
    undo: 'تراجع',
  },
  tabs: {
    compass: 'البوصلة',
    targets: 'الوجهات',
    track: 'المسار',
    sky: 'السماء',
    tools: 'الأدوات',
  },
  copied: 'تم النسخ',
  loading: 'جارٍ التحميل',
  name: 'الاسم',
  unknownValue: 'غير معروف',
  actionFailed: 'تعذّر إتمام العملية. أعد المحاولة.',
  validation: {
    required: 'لا يمكن ترك هذا الحقل فارغًا.',
    tooLong: 'النص طويل جدًا. الحد الأقصى للأحرف {{maximum}}.',
    invalid: 'هذه القيمة غير صالحة.',
  },
  export: {
    title: 'ملفك جاهز',
    save: 'حفظ في هذا الهاتف',
    share: 'إرسال عبر تطبيق آخر',
    saved: 'حُفظ الملف',
  },
  discard: {
    title: 'هل تريد تجاهل ما أدخلته؟',
    message: 'لم يُحفظ بعد.',
    confirm: 'تجاهل',
  },
  location: {
    denied: {
      title: 'الموقع متوقف',
      message: 'لا مسافات ولا شمال حقيقي.',
      action: 'السماح',
    },
    blocked: {
      title: 'الوصول إلى الموقع محظور',
      message: 'اسمح به من إعدادات الهاتف.',
      action: 'الإعدادات',
    },
    disabled: {
      title: 'خدمة الموقع متوقفة في الهاتف',
      message: 'لا مسافات ولا شمال حقيقي.',
      action: 'تشغيل',
    },
    approximate: {
      title: 'الموقع تقريبي',
      message: 'المسافات تحتاج إلى الموقع الدقيق.',
      action: 'السماح',
    },
    searching: {
      title: 'جارٍ تحديد موقعك',
      message: 'أسرع في الخارج تحت سماء مكشوفة',
    },
    lost: {
      title: 'لا توجد إشارة أقمار صناعية',
      message: 'آخر موقع {{age}}',
    },
  },
  background: {
    action: 'الإعدادات',
    battery_saver: {
      title: 'توفير البطارية مفعّل',
      message: 'أوقفه أو أبقِ الشاشة مضاءة.',
    },
    background_restricted: {
      title: 'استخدام البطارية مقيّد',
      message: 'اختر «غير مقيّد» أو أبقِ التطبيق مفتوحًا.',
    },
    interrupted: {
      title: 'أوقف الهاتف التطبيق مؤقتًا',
      message: 'اضبط استخدامه للبطارية على «غير مقيّد».',
      notification: 'توقف التسجيل والإرشاد والمشاركة. اضغط للمتابعة.',
    },
  },
  storage: {
    writeFailedTitle: 'لم تُحفظ التغييرات بعد',
    writeFailedMessage: 'أفرغ بعض المساحة وأبقِ التطبيق مفتوحًا.',
    notSaved: 'لم يُحفظ بعد. أفرغ بعض المساحة.',
    unreadableTitle: 'تعذّر فتح بياناتك',
    unreadableMessage: 'لم يُحذف شيء. أفرغ بعض المساحة أو أعد تشغيل الهاتف ثم حاول مجددًا.',
    newerVersionTitle: 'حدّث التطبيق',
    newerVersionMessage: 'حُفظت بياناتك بإصدار أحدث. هي في أمان وستُفتح بعد التحديث.',
  },
  crash: {
    title: 'حدث خطأ ما',
    message: 'أماكنك المحفوظة في أمان.',
  },
};
