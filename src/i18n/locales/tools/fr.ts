import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Outils',
  settings: {
    title: 'Réglages',
    description: 'Unités, langue et thème',
  },
};
