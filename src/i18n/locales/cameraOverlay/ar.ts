import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'عرض الكاميرا',
  permission: 'تُستخدم الكاميرا لترى وجهاتك فوق المشهد الحقيقي.',
  useCompass: 'استخدم البوصلة بدلًا منها',
  noCompass:
    'لا يستطيع هذا الهاتف معرفة اتجاه الكاميرا. ما زال بإمكانه إرشادك إلى وجهة أثناء المشي.',
  locationNeeded: 'تحتاج التسميات إلى موقعك الدقيق.',
  unknownOptics: {
    title: 'التسميات أدق في وسط الشاشة',
    message: 'لا يوفّر هذا الهاتف زاوية رؤية الكاميرا.',
  },
  empty: 'لا يوجد ما يُعرض هنا. أضف وجهة أو فعّل طبقات أخرى.',
  nothingInView: 'لا يوجد ما يُعرض في هذا الاتجاه. استدر لترى ما حولك.',
  saved: 'أُضيف {{name}} إلى وجهاتك',
  peakHeight: 'ارتفاعها {{height}}',
  layers: {
    peak: 'القمم',
    sun: 'مسار الشمس',
    moon: 'مسار القمر',
    target: 'الوجهات',
    landmark: 'المعالم',
    sky: 'السماء',
    link: 'الأصدقاء',
  },
  terrain: {
    no_terrain: 'نزّل خريطة لمعرفة أسماء القمم',
    no_position: 'تحتاج القمم إلى موقع أدق',
    loading: 'جارٍ قراءة التضاريس…',
    failed: 'تعذّرت قراءة التضاريس المحفوظة',
  },
  alignment: {
    hint: 'اسحب الخط ليطابق الأفق',
    corrected: 'صُحّح الاتجاه {{angle}}',
    scope: 'في هذا العرض فقط',
    reset: 'إزالة التصحيح',
    left: 'حرّك الخط يسارًا',
    right: 'حرّك الخط يمينًا',
  },
  path: {
    previousDay: 'اليوم السابق',
    nextDay: 'اليوم التالي',
    interval: 'من {{start}} إلى {{end}}',
    from: 'من {{start}}',
    until: 'حتى {{end}}',
    spokenApproximate: 'نحو {{time}}',
    levelHorizon: 'على أفق مستوٍ. التضاريس مجهولة في ذلك الاتجاه.',
    unknown: 'التضاريس لا تكفي لتحديد وقت',
    sun: {
      ridge: { rise: 'الشمس تعلو الجبال', set: 'الشمس خلف الجبال' },
      level: { rise: 'شروق الشمس', set: 'غروب الشمس' },
      inView: 'شمس مباشرة {{times}}',
      alwaysClear: 'الشمس ظاهرة طوال اليوم',
      neverClear: 'الشمس محجوبة طوال اليوم',
    },
    moon: {
      ridge: { rise: 'القمر يعلو الجبال', set: 'القمر خلف الجبال' },
      level: { rise: 'شروق القمر', set: 'غروب القمر' },
      inView: 'ظاهر {{times}}',
      alwaysClear: 'القمر ظاهر طوال اليوم',
      neverClear: 'القمر محجوب طوال اليوم',
    },
  },
  offset: {
    left: '{{angle}}\u00A0يسارًا',
    right: '{{angle}}\u00A0يمينًا',
    ahead: 'أمامك',
    up: '{{angle}}\u00A0للأعلى',
    down: '{{angle}}\u00A0للأسفل',
  },
};
