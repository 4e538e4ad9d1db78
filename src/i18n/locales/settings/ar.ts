import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'الإعدادات',
  sections: {
    display: 'العرض',
    navigation: 'التوجيه',
  },
  themes: {
    dark: 'داكن',
    light: 'فاتح',
    night: 'أحمر ليلي',
  },
  language: 'اللغة',
  units: {
    title: 'الوحدات',
    metric: 'مترية',
    metricDescription: 'أمتار وكيلومترات',
    imperial: 'إمبراطورية',
    imperialDescription: 'أقدام وأميال',
  },
  north: {
    title: 'الشمال',
    true: 'حقيقي',
    trueDescription: 'الشمال المستخدم في الخرائط',
    magnetic: 'مغناطيسي',
    magneticDescription: 'حيث تشير إبرة البوصلة',
  },
  refresh: {
    title: 'تحديث الموقع',
    auto: 'تلقائي',
    autoDescription: 'أسرع عند الحركة وأبطأ عند التوقف',
    fixed: 'فاصل زمني ثابت',
    every: 'كل {{interval}}',
    intervalLabel: 'الثواني بين التحديثات',
    intervalRange: 'أدخل عددًا صحيحًا من {{minimum}} إلى {{maximum}}.',
  },
  haptics: 'الاهتزاز',
};
