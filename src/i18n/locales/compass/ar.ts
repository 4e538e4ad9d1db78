import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  addTarget: 'إضافة وجهة',
  north: {
    title: 'أيّ شمال تريد؟',
    true: 'الشمال الحقيقي',
    magnetic: 'الشمال المغناطيسي',
    magneticOnly: 'مغناطيسي فقط',
    trueDescription: 'نحو القطب الشمالي، كما في الخريطة',
    magneticDescription: 'حيث تشير إبرة البوصلة',
    modelOutdated:
      'النموذج المغناطيسي قديم، لذا قد ينحرف الشمال الحقيقي قليلًا. حدّث التطبيق للحصول على النموذج الجديد.',
  },
  accuracy: {
    good: 'دقة جيدة {{error}}',
    fair: 'دقة متوسطة {{error}}',
    poor: 'دقة ضعيفة {{error}}',
    spoken: 'البوصلة: {{accuracy}}. معايرة',
    course: 'اتجاه السير',
  },
  dial: {
    compass: 'اتجاهك {{heading}}. {{north}}.',
    course: 'تسير باتجاه {{heading}}. {{north}}.',
    starting: { title: 'جارٍ تشغيل البوصلة', message: 'أمسك الهاتف بثبات.' },
    unsupported: { title: 'لا يوجد مستشعر بوصلة', message: 'امشِ في الخارج ليظهر اتجاهك.' },
  },
  pins: {
    here: 'هنا',
    spoken: '{{name}}، {{distance}}، {{direction}}',
    spokenHere: '{{name}}، هنا',
    group_zero: 'لا أماكن في هذا الاتجاه',
    group_one: 'مكان واحد في هذا الاتجاه',
    group_two: 'مكانان في هذا الاتجاه',
    group_few: '{{count}} أماكن في هذا الاتجاه',
    group_many: '{{count}} مكانًا في هذا الاتجاه',
    group_other: '{{count}} مكان في هذا الاتجاه',
    hereGroup_zero: 'لا أماكن هنا',
    hereGroup_one: 'مكان واحد هنا',
    hereGroup_two: 'مكانان هنا',
    hereGroup_few: '{{count}} أماكن هنا',
    hereGroup_many: '{{count}} مكانًا هنا',
    hereGroup_other: '{{count}} مكان هنا',
  },
  readings: {
    east: '{{angle}} شرقًا',
    west: '{{angle}} غربًا',
    altitude: 'الارتفاع',
    modelOutdated: 'النموذج قديم',
  },
  card: {
    aheadLeft: 'أمامك، {{angle}} إلى اليسار',
    aheadRight: 'أمامك، {{angle}} إلى اليمين',
    empty: { title: 'احفظ مكانًا لتعود إليه', message: 'احفظ موقعك الحالي أو أضف وجهة.' },
    hidden: { title: 'وجهاتك مخفية', message: 'اختر ما تريد إظهاره هنا.' },
  },
  banners: {
    calibrate: 'معايرة',
    details: 'التفاصيل',
    poor: { title: 'قد تكون البوصلة غير دقيقة', message: 'حرّك الهاتف على شكل 8.' },
    disturbed: { title: 'تشويش مغناطيسي', message: 'ابتعد عن المعادن.' },
    outdated: { title: 'المعايرة قديمة', message: 'حرّك الهاتف على شكل 8.' },
  },
  mark: {
    action: 'احفظ موقعي',
    locating: 'جارٍ التحديد…',
    defaultName: 'موقف السيارة',
    saved: 'تم حفظ {{name}}',
    renameTitle: 'إعادة تسمية الوجهة',
    saveAnyway: 'حفظ على أي حال',
    stale: {
      title: 'هل تريد حفظ آخر موقع لك؟',
      message: 'حدّد الهاتف موقعك آخر مرة {{age}}. إن تحركت بعدها فستُحفظ الوجهة في مكان خاطئ.',
    },
    inaccurate: {
      title: 'هل تريد حفظ موقع تقريبي؟',
      message: 'قد يبلغ الخطأ {{distance}}. الانتظار قليلًا تحت سماء مكشوفة يحسّن الدقة عادةً.',
    },
  },
  position: {
    title: 'موقعي',
    lastTitle: 'آخر موقع معروف',
    accuracy: 'الدقة',
    updated: 'آخر تحديث',
  },
};
