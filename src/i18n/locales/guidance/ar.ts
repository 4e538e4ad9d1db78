import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  turn: {
    left: 'استدر يسارًا {{angle}}',
    right: 'استدر يمينًا {{angle}}',
    ahead: 'إلى الأمام مباشرة',
  },
  spokenTurn: {
    left: 'استدر يسارًا {{angle}}',
    right: 'استدر يمينًا {{angle}}',
    ahead: 'إلى الأمام مباشرة',
  },
  onCourse: 'في الاتجاه الصحيح',
  spokenOnCourse: 'في الاتجاه الصحيح',
  roughlyOnCourse: 'في هذا الاتجاه تقريبًا',
  spokenRoughlyOnCourse: 'في هذا الاتجاه تقريبًا',
  head: 'اتجه نحو {{bearing}}',
  spokenNoHeading: 'الاتجاه غير معروف بعد',
  spokenApproximate: '{{distance}} تقريبًا',
  summary: '{{name}}، {{distance}}، {{instruction}}',
  staleSummary: 'من آخر موقع لك: {{name}}، {{distance}}، {{instruction}}',
  stepSummary: 'بحسب خطواتك: {{name}}، {{distance}}، {{instruction}}',
  speech: '{{instruction}}. {{name}}، {{distance}}',
  lastLeg: '{{distance}} باتجاه {{bearing}} من آخر موقع لك',
  noPosition: 'موقعك غير معروف بعد',
  stop: 'إيقاف التوجيه',
  idleTimeout: 'انتهى التوجيه لأن هاتفك لم يتحرك منذ ساعات.',
  bearingField: {
    label: 'الاتجاه (بالدرجات)',
    error: 'أدخل رقمًا من 0 إلى 360.',
  },
  output: {
    title: 'الصوت والاهتزاز',
    speech: 'التوجيه الصوتي',
    speechHelp: 'يعمل دون اتصال والشاشة مطفأة',
    tone: 'نغمة الاتجاه',
    toneHelp: 'بالسماعات، استدر نحو النغمة. نغمتان تعنيان الاتجاه الصحيح.',
    vibrationHelp: 'اليسار: طويل، قصير\nاليمين: قصير، قصير، طويل',
    noVoice: {
      title: 'لا يوجد صوت عربي يعمل دون اتصال',
      message: 'أضف صوتًا من إعدادات النطق في هاتفك. النغمة والاهتزاز يعملان.',
      action: 'إضافة',
    },
  },
  arrived: {
    title: 'لقد وصلت',
    message: 'تجد {{name}} في نطاق {{distance}} تقريبًا.',
  },
  nearby: {
    title: 'في هذه المنطقة',
    message: 'يُتوقع أن يكون {{name}} ضمن {{distance}}.',
  },
  noSignal: {
    title: 'لا توجد إشارة',
    message: 'انتقل إلى مكان مكشوف للعثور على {{name}}.',
  },
  steps: {
    title: 'لا توجد إشارة: نتتبع خطواتك',
    message: 'قد ينحرف موقعك بمقدار {{distance}}.',
  },
  poorDestination: {
    title: 'هذه العلامة تقريبية',
    message: 'قد يبعد المكان عنها {{distance}}.',
  },
  course: {
    title: 'حسب اتجاه سيرك',
    message: 'تدوير الهاتف لا يحرّك السهم.',
  },
  poorCompass: {
    title: 'قد يكون السهم غير دقيق',
    message: 'ابتعد عن المعادن.',
    action: 'معايرة',
  },
  noCompass: {
    title: 'ابدأ المشي ليظهر السهم',
    message: 'لا يحتوي هذا الهاتف على مستشعر بوصلة.',
  },
  carried: {
    title: 'ابدأ المشي لمعرفة الاتجاه',
    message: 'أو أمسك الهاتف مستويًا أمامك.',
  },
  poorFix: {
    title: 'إشارة الأقمار ضعيفة',
    message: 'قد يبلغ الخطأ في موقعك {{distance}}.',
  },
};
