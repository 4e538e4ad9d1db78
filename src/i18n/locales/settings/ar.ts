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
  measurementCount_zero: 'لا قياسات',
  measurementCount_one: 'قياس واحد',
  measurementCount_two: 'قياسان',
  measurementCount_few: '{{value}} قياسات',
  measurementCount_many: '{{value}} قياسًا',
  measurementCount_other: '{{value}} قياس',
  coordinates: {
    title: 'الإحداثيات',
    decimal: 'عشرية',
    dms: 'درجات ودقائق وثوانٍ',
    ddm: 'درجات ودقائق',
    utm: 'UTM',
    mgrs: 'MGRS',
    plusCode: 'Plus Code',
  },
  data: {
    title: 'بياناتك',
    detail: 'محفوظة على هذا الهاتف',
  },
  deleteAll: {
    title: 'حذف كل البيانات',
    question: 'حذف كل البيانات؟',
    message:
      'ستُحذف من هذا الهاتف بياناتك ({{targets}}، {{tracks}}، {{measurements}}) وخرائطك وإعداداتك. لا يمكن التراجع عن ذلك.',
    confirm: 'حذف الكل',
    done: 'حُذفت كل البيانات',
    failed: 'لم تُحذف بعض البيانات',
  },
  quarantine: {
    action: 'البدء من جديد من دونها',
    title: 'البدء من جديد؟',
    message:
      'سيُفتح التطبيق فارغًا ويمكنك استعادة نسخة احتياطية. تُنحّى البيانات التالفة جانبًا على هذا الهاتف دون حذفها، لكن التطبيق لن يعرضها مجددًا.',
    confirm: 'تنحية',
  },
  about: {
    title: 'حول التطبيق والمصادر',
    version: 'الإصدار {{version}}',
    privacyTitle: 'بلا حساب أو إعلانات أو تتبّع',
    privacyMessage:
      'لا يتصل التطبيق بالإنترنت إلا لما تفتحه: الخرائط والبحث عن الأماكن وتحديث الأقمار والتصحيحات. على أندرويد، توفّر Google الواقع المعزّز.',
    credits: 'البيانات والخطوط',
    licenses: 'تراخيص المصادر المفتوحة',
    publicDomain: 'ملكية عامة',
    subjects: {
      streetMap: 'خريطة الشوارع',
      worldOutline: 'حدود العالم',
      cities: 'المدن',
      countryNames: 'أسماء البلدان',
      landmarks: 'المعالم والجبال والأماكن المقدسة',
      placeSearch: 'البحث عن الأماكن عبر الإنترنت',
      magneticModel: 'الشمال المغناطيسي',
      geoid: 'مستوى سطح البحر',
      stars: 'النجوم والسماء العميقة',
      satellites: 'مدارات الأقمار الصناعية',
      timeZones: 'المناطق الزمنية',
      fonts: 'الخطوط والأيقونات',
    },
  },
};
