import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  yourPosition: 'موقعك',
  droppedPin: 'الدبوس المثبّت',
  pinHint: 'المس مطولًا لوضع دبوس.',
  scale: 'مقياس الرسم: {{distance}}',
  controls: {
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    recenter: 'إعادة توسيط الخريطة',
    dropPin: 'وضع دبوس في وسط الخريطة',
  },
  noTiles: {
    offline: 'لا توجد خريطة دون اتصال',
    slow: 'لم تُحمَّل خريطة الشوارع',
    uncovered: 'لا توجد خريطة شوارع هنا',
    pinsWork: 'ما زال بإمكانك وضع دبوس.',
    action: 'الخرائط',
  },
  unavailable: { title: 'الخريطة غير متاحة', message: 'كل ما عداها ما زال يعمل.' },
  offlineMaps: {
    title: 'خرائط دون اتصال',
    add: 'إضافة ملف خريطة',
    adding: 'جارٍ إضافة الخريطة',
    addingMessage: 'قد يستغرق الملف الكبير بضع دقائق.',
    added: 'أُضيفت «{{name}}»',
    emptyTitle: 'الشوارع حتى دون شبكة',
    emptyMessage: 'أضف ملف خريطة لمنطقتك بصيغة PMTiles لترى كل الشوارع دون اتصال.',
    help: 'ملفات الخرائط متاحة مجانًا على protomaps.com. تبقى على هذا الهاتف ولا تدخل في النسخ الاحتياطية.',
    megabytes: '{{size}} ميغابايت',
    gigabytes: '{{size}} غيغابايت',
    detail: { streets: 'كل الشوارع', roads: 'المدن والطرق الرئيسية', overview: 'نظرة عامة' },
    deleteLabel: 'حذف {{name}}',
    deleteTitle: 'حذف «{{name}}»؟',
    deleteMessage: 'سيوفّر ذلك {{size}}. تبقى وجهاتك ومساراتك محفوظة.',
    errorTitle: 'لم تُضَف الخريطة',
    errors: {
      unsupported_format: 'هذا ليس ملف خريطة. اختر ملفًا بصيغة PMTiles.',
      unsupported_version: 'هذا الملف بإصدار آخر من الصيغة. اختر ملف PMTiles بالإصدار 3.',
      truncated: 'هذا الملف غير مكتمل. نزّله مرة أخرى.',
      corrupted: 'هذا الملف تالف. نزّله مرة أخرى.',
      unsupported_compression: 'طريقة ضغط هذا الملف غير مدعومة. اختر ملفًا مضغوطًا بصيغة gzip.',
      unsupported_content:
        'لا يحتوي هذا الملف على خريطة يمكن عرضها. اختر خريطة Protomaps أو OpenMapTiles أو خريطة مصوّرة.',
      duplicate: 'سبق أن أضفت هذه الخريطة.',
      too_large: 'هذا الملف كبير جدًا. الحد الأقصى {{maximum}}.',
    },
  },
};
