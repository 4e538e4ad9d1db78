import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  direction: 'Direction',
  height: 'Dénivelé',
  walkingTime: 'À pied',
  stop: 'Arrêter',
  disableHaptics: 'Désactiver les vibrations',
  enableHaptics: 'Activer les vibrations',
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
