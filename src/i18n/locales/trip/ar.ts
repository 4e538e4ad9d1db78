import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'قبل الرحلة',
  description: 'ما يلزم تنزيله أثناء الاتصال',
  message: 'البوصلة والوجهات والمسارات لا تحتاج إلى تنزيل. نزّل ما يلي ما دمت متصلًا.',
  offline: 'اتصل بالإنترنت للتنزيل. ما نزّلته من قبل ما زال يعمل.',
  missing: 'لم تُنزَّل بعد',
  map: {
    title: 'الخريطة',
    purpose: 'الدروب والشوارع والتضاريس والبحث في المكان الذي تقصده.',
    choose: 'اختيار منطقة',
    add: 'إضافة منطقة',
    view: 'عرض',
  },
  satellites: {
    title: 'الأقمار الصناعية',
    purpose: 'لمواعيد مرور محطة الفضاء وغيرها. صالحة لأسبوعين.',
  },
  orbits: {
    title: 'مدارات أقمار الملاحة',
    purpose: 'للموقع الدقيق فقط. صالحة نحو ساعتين، فاجعلها آخر ما تنزّله.',
    valid: 'صالحة حتى {{time}}',
    outdated: 'قديمة أو ناقصة',
    unsupported: 'لا حاجة إليها على هذا الهاتف',
  },
};
