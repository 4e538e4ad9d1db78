import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'الأدوات',
  link: {
    title: 'جلسة ربط',
    description: 'اعثر على أصدقائك دون بيانات الجوال',
    active: 'مجموعتك ترى موقعك الآن',
  },
  measure: {
    title: 'القياس',
    description: 'المسافة والمساحة والمسطرة والميزان',
  },
  camera: {
    title: 'عرض الكاميرا',
    description: 'وجهاتك فوق المشهد الحقيقي',
  },
  gnss: {
    title: 'الموقع الدقيق',
    description: 'الأقمار الصناعية والإشارة والدقة',
  },
  qibla: {
    title: 'القبلة',
    description: 'اتجاه الكعبة',
  },
};
