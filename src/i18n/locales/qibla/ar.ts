import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'القبلة',
  face: 'اتجه نحو {{bearing}}',
  spokenTurn: 'القبلة: {{instruction}}',
  pulseHint: 'ستشعر باهتزاز عندما تستقبلها.',
  place: {
    title: 'أين أنت الآن؟',
    last: 'آخر مكان: {{name}}، {{age}}.',
    timeZone: 'تغيّرت منطقتك الزمنية منذ ذلك الحين.',
    absence: 'إن سافرت منذ ذلك الحين، فالاتجاهات مختلفة.',
    confirm: 'ما زلت هناك',
  },
  confirmed: {
    title: 'أنت باتجاه القبلة',
    message: 'أبقِ الهاتف مستويًا وبعيدًا عن المعادن.',
  },
  unconfirmed: {
    title: 'في هذا الاتجاه تقريبًا',
    message: 'الدقة غير كافية للتأكد.',
  },
  bearing: {
    true: 'من الشمال الحقيقي',
    magnetic: 'من الشمال المغناطيسي',
  },
  distance: 'المسافة إلى الكعبة',
  reference: {
    sun: {
      left: 'القبلة على بُعد {{angle}} يسار الشمس',
      right: 'القبلة على بُعد {{angle}} يمين الشمس',
      ahead: 'القبلة في اتجاه الشمس',
    },
    moon: {
      left: 'القبلة على بُعد {{angle}} يسار القمر',
      right: 'القبلة على بُعد {{angle}} يمين القمر',
      ahead: 'القبلة في اتجاه القمر',
    },
    none: 'لا يمكن التحقق بالشمس أو القمر الآن',
  },
  atKaaba: {
    title: 'أنت عند الكعبة',
    message: 'استقبل عين الكعبة. لا حاجة إلى البوصلة هنا.',
  },
  nearKaaba: {
    title: 'الكعبة قريبة منك',
    message:
      'على هذا القرب يلزم موقعك الدقيق لتحديد الاتجاه. اخرج إلى مكان مكشوف أو اتبع صفوف المصلين.',
    locationNeeded: 'يحتاج السهم إلى موقعك هنا.',
  },
  antipode: {
    title: 'كل الاتجاهات تؤدي إلى الكعبة',
    message: 'أنت في النقطة المقابلة لها تمامًا من الأرض.',
  },
  spokenBearing: {
    true: 'القبلة: {{bearing}}، من الشمال الحقيقي',
    magnetic: 'القبلة: {{bearing}}، من الشمال المغناطيسي',
  },
  map: {
    open: 'اعرض على الخريطة',
    close: 'اعرض البوصلة',
    hint: 'استدل بشارع أو جدار.',
  },
};
