import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Outils',
  link: {
    title: 'Session de groupe',
    description: 'Retrouvez vos amis sans données mobiles',
    active: 'Votre groupe voit où vous êtes',
  },
  measure: {
    title: 'Mesurer',
    description: 'Distance, surface, règle et niveau',
  },
  camera: {
    title: 'Vue caméra',
    description: 'Vos repères dans le paysage',
  },
  gnss: {
    title: 'Position précise',
    description: 'Satellites, signal et précision',
  },
  qibla: {
    title: 'Qibla',
    description: 'La direction de la Kaaba',
  },
};
