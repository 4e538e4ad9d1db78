import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'خريطة السماء',
  facing: 'باتجاه {{azimuth}} · {{altitude}}',
  inView: 'خريطة السماء. يظهر الآن: {{names}}',
  nameSeparator: '، ',
  raiseHint: 'ارفع هاتفك نحو السماء',
  followPhone: 'تتبّع هاتفي',
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
  noCompass: 'اسحب الخريطة لتتجول في السماء.',
  time: {
    choose: 'عرض وقت آخر',
    scale: 'الوقت',
    chooseDate: 'اختيار تاريخ',
    reset: 'العودة إلى الآن',
  },
  night: {
    turnOn: 'تشغيل الوضع الليلي الأحمر',
    turnOff: 'إيقاف الوضع الليلي الأحمر',
  },
  layers: {
    title: 'الطبقات',
    constellations: 'الكوكبات',
    names: 'الأسماء',
    milkyWay: 'درب التبانة',
    deepSky: 'المجرات والسدم والعناقيد',
    satellites: 'الأقمار الصناعية',
    ground: 'الأرض',
  },
  search: {
    title: 'البحث في السماء',
    placeholder: 'كوكب أو نجم أو كوكبة',
    noMatch: 'لا يوجد جرم بهذا الاسم. جرّب «المريخ» أو «الجبار».',
    more: 'اكتب اسمًا للعثور على المزيد.',
  },
  aim: {
    left: 'استدر يسارًا',
    right: 'استدر يمينًا',
    higher: 'وجّه إلى الأعلى',
    lower: 'وجّه إلى الأسفل',
    found: 'أمامك الآن: {{name}}',
    near: 'قريب من هنا: {{name}}',
  },
  away: '{{name}} على بُعد {{angle}}',
  awayBelowHorizon: '{{name}} على بُعد {{angle}}، تحت الأفق',
  expiredElements: 'بيانات مداره قديمة جدًا. اضغط لتحديثها.',
  guide: 'أرشدني إليه',
  clearSelection: 'إلغاء التحديد',
  detailsHint: 'يفتح التفاصيل',
  sunWarning: {
    title: 'لا تنظر إلى الشمس أبدًا',
    sun: 'قد تؤذي عينيك أذى دائمًا، خاصة عبر منظار أو تلسكوب. انظر إلى الشاشة فقط.',
    nearSun: 'الشمس قريبة من هذا الجرم الآن وقد تؤذي عينيك أذى دائمًا. لا تستخدم منظارًا أو تلسكوبًا.',
  },
  viewing: 'العرض {{azimuth}} · {{altitude}}',
};
