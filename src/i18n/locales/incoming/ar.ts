import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  quickActions: {
    markHere: 'احفظ موقعي',
    backToCar: 'العودة إلى السيارة',
    qibla: 'القبلة',
  },
  noCar: 'لا يوجد موقف سيارة محفوظ. في المرة القادمة استخدم «احفظ موقعي».',
  file: {
    title: 'فتح ملف',
    copying: 'جارٍ استلام الملف',
    copyingMessage: 'قد يستغرق الملف الكبير بعض الوقت. أبقِ التطبيق مفتوحًا.',
    deferred: 'ملفك في انتظارك',
    deferredMessage: 'سيُفتح فور انتهائك من إعداد التطبيق.',
    refused: 'تعذّر فتح هذا الملف',
    errors: {
      disk_full: 'لا توجد مساحة كافية في هاتفك. أفرغ بعض المساحة ثم افتحه من جديد.',
      too_large: 'حجمه كبير جدًا. الحد الأقصى لهذا النوع من الملفات {{maximum}}.',
      unsupported_format: 'يفتح التطبيق ملفات الأماكن والمسارات والخرائط والنسخ الاحتياطية والصور.',
      unreadable: 'لم يسلّمه التطبيق الآخر. احفظه في هاتفك ثم افتحه من هناك.',
    },
  },
  mark: {
    waiting: 'ابقَ في مكانك. قد يستغرق ذلك نصف دقيقة دون إنترنت.',
    skip: 'لا توجد إشارة هنا',
    unmarked: 'لم يُحفظ أي موقع',
    unmarkedMessage: 'قف في المكان المطلوب وأبقِ التطبيق مفتوحًا حتى يحدد موقعك.',
    accuracy: 'بدقة نحو {{distance}}',
  },
};
