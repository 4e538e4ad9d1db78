import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Utilidades',
  settings: {
    title: 'Ajustes',
    description: 'Unidades, idioma y tema',
  },
};
