import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  step: '{{number}} من {{total}}',
  language: {
    title: 'اعرف طريقك،\nبشبكة أو من دونها',
    message: 'بلا حساب ولا إعلانات. اختر لغتك.',
    label: 'اللغة',
    names: {
      en: 'الإنجليزية',
      ar: 'العربية',
      fr: 'الفرنسية',
      es: 'الإسبانية',
    },
  },
  wayBack: {
    title: 'اعرف طريق العودة،\nحتى تحت الأرض',
    message: 'عند غياب الإشارة، يتتبّع التطبيق خطواتك.',
    car: {
      title: 'ركنت تحت الأرض؟',
      message: 'عند سيارتك، اضغط «{{action}}» ثم «{{confirmation}}».',
    },
    trip: {
      title: 'ستخرج من التغطية؟',
      message: 'نزّل خريطتك أولًا من «{{screen}}» في {{tab}}.',
    },
    next: 'فهمت',
  },
  permissions: {
    title: 'أماكنك تبقى\nعلى هاتفك',
    message: 'لا يُشارَك شيء إلا باختيارك.',
    neededNow: 'مطلوب الآن',
    neededLater: 'تُطلب عند أول حاجة إليها فقط',
    location: {
      title: 'الموقع',
      purpose: 'للمسافات والشمال الحقيقي والسماء',
    },
    camera: {
      title: 'الكاميرا',
      purpose: 'للقياس والمسح وعرض الأسماء',
    },
    activity: {
      title: 'النشاط البدني',
      purpose: 'لعدّ خطواتك داخل المباني',
    },
    nearbyDevices: {
      title: 'الأجهزة المجاورة',
      purpose: 'لمعرفة أماكن أصدقائك',
    },
    allow: 'السماح بالموقع',
    skip: 'ليس الآن',
  },
  calibration: {
    title: 'معايرة البوصلة',
    progress: 'تقدّم المعايرة',
    percentSign: '%',
    spokenPercent: '{{value}} بالمئة',
    hints: {
      start: 'ابدأ بحركات واسعة وبطيئة',
      middle: 'أمِل الهاتف وأدِره في كل اتجاه',
      end: 'تابع، أوشكت على الانتهاء',
      complete: 'اكتملت المعايرة',
    },
    collecting: {
      title: 'حرّك هاتفك\nعلى شكل الرقم 8',
      message: 'ابتعد عن السيارات والمغناطيس والمعادن.',
    },
    succeeded: {
      title: 'تمت معايرة\nبوصلتك',
      message: 'سينبّهك التطبيق إن لزم تكرار المعايرة.',
    },
    rejected: {
      title: 'هناك ما يشوّش على البوصلة',
      message:
        'ابتعد عن المعادن وانزع أي غطاء مغناطيسي، ثم أعد المحاولة مع إمالة الهاتف في كل اتجاه.',
    },
    noMagnetometer: {
      title: 'لا يحتوي هذا الهاتف على مستشعر بوصلة',
      message: 'لا حاجة إلى المعايرة. تحدّد الأقمار الصناعية اتجاهك أثناء المشي.',
    },
    systemOnly: {
      title: 'هذا الهاتف يعاير بوصلته بنفسه',
      message: 'حرّكه على شكل الرقم 8 بضع مرات بعيدًا عن المعادن. لا يستطيع التطبيق قياس التقدّم.',
    },
    skip: 'تخطَّ الآن',
  },
  finish: 'افتح البوصلة',
};
