import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  direction: 'Direction',
  height: 'Dénivelé',
  walkingTime: 'À pied',
  stop: 'Arrêter',
  activeTitle: 'Vers {{name}}',
  lost: 'Guidage terminé. {{name}} n’est plus disponible.',
  note: 'Votre note',
  remove: {
    action: 'Supprimer le repère',
  },
  deleted: {
    title: 'Ce repère a été supprimé',
    message: 'Choisissez-en un autre pour lancer le guidage.',
    action: 'Voir les repères',
  },
};
