import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  direction: 'الاتجاه',
  height: 'فرق الارتفاع',
  walkingTime: 'سيرًا',
  stop: 'إيقاف',
  activeTitle: 'إلى {{name}}',
  lost: 'انتهى التوجيه. لم يعد موقع {{name}} متاحًا.',
  note: 'ملاحظتك',
  remove: {
    action: 'حذف الوجهة',
  },
  deleted: {
    title: 'حُذفت هذه الوجهة',
    message: 'اختر وجهة أخرى لنرشدك إليها.',
    action: 'عرض الوجهات',
  },
};
