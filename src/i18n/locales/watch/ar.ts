import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'الساعة',
  beta: 'تجريبي',
  pairing: {
    checking: {
      label: 'جارٍ التحقق',
      title: 'جارٍ البحث عن ساعتك',
      message: 'يستغرق هذا لحظة.',
    },
    noWatch: {
      label: 'غير مقترنة',
      title: 'لا توجد ساعة مقترنة',
      message: 'اتبع السهم على معصمك وهاتفك في جيبك. اقرن ساعتك أولًا من تطبيقها مع تشغيل البلوتوث.',
    },
    notInstalled: {
      label: 'التطبيق غير مثبّت',
      title: 'ثبّت التطبيق على ساعتك',
      message: 'ساعتك مقترنة، لكن التطبيق غير مثبّت عليها بعد.',
    },
    outOfRange: {
      label: 'خارج النطاق',
      title: 'ساعتك خارج النطاق',
      message: 'قرّبها وشغّل البلوتوث. ستُرسل تغييراتك عند عودة الاتصال.',
    },
    connected: {
      label: 'متصلة',
      title: 'ساعتك متصلة',
      message: 'اختر وجهة على ساعتك وهذا التطبيق مفتوح، ثم ضع هاتفك في جيبك.',
    },
    other_version: {
      label: 'يلزم التحديث',
      title: 'حدّث التطبيقين',
      message: 'الإصداران على هاتفك وساعتك غير متوافقين.',
    },
  },
  applePairing: {
    notInstalled: {
      label: 'التطبيق غير مثبّت',
      title: 'ثبّت التطبيق على ساعتك',
      message: 'افتح تطبيق Watch على هذا الهاتف وابحث ضمن التطبيقات المتوفرة.',
    },
    outOfRange: {
      label: 'غير نشطة',
      title: 'افتح التطبيق على ساعتك',
      message: 'تطبيق الساعة مغلق أو خارج النطاق. ستصل تغييراتك عند فتحه بالقرب من الهاتف.',
    },
  },
  syncedTargets: 'الوجهات على ساعتك',
  syncedCount: '{{current}} من {{total}}',
  synced: 'على ساعتك',
  pending: 'بانتظار الإرسال',
  limit: {
    title: 'ساعتك ممتلئة',
    message: 'تحتفظ بأحدث وجهاتك، بحد أقصى {{limit}}.',
  },
  actions: {
    send: 'إرسال إلى الساعة',
    remove: 'إزالة من الساعة',
    open: 'فتح على الساعة',
    install: 'تثبيت على الساعة',
    chooseTargets: 'اختيار الوجهات',
    details: 'التفاصيل',
  },
  toasts: {
    sending: 'جارٍ الإرسال إلى ساعتك',
    queued: 'ستُرسل عند اتصال ساعتك',
    continue: 'تابع على ساعتك',
  },
  notification: {
    title: 'الإرشاد على ساعتك',
    text: 'تستخدم ساعتك موقع هذا الهاتف.',
  },
  captions: {
    within: 'في حدود {{distance}}',
    lastPosition: 'من آخر موقع',
    weakSignal: 'إشارة ضعيفة',
    locationOff: 'فعّل الموقع الدقيق على هاتفك',
    unavailable: 'لم تعد متاحة',
  },
};
