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
  saved: 'أُضيف {{name}} إلى وجهاتك',
  layers: {
    target: 'الوجهات',
    landmark: 'المعالم',
    sky: 'السماء',
    link: 'الأصدقاء',
  },
  offset: {
    left: '{{angle}}\u00A0يسارًا',
    right: '{{angle}}\u00A0يمينًا',
    ahead: 'أمامك',
    up: '{{angle}}\u00A0للأعلى',
    down: '{{angle}}\u00A0للأسفل',
  },
};
