import type { Translation } from '../../Translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'الأدوات',
  settings: {
    title: 'الإعدادات',
    description: 'الوحدات واللغة والمظهر',
  },
};
