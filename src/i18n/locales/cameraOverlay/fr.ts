import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Vue caméra',
  permission: 'La caméra sert à voir vos repères dans le paysage.',
  useCompass: 'Utiliser plutôt la boussole',
  noCompass:
    'Ce téléphone ne sait pas où pointe sa caméra. Il peut quand même vous guider vers un repère quand vous marchez.',
  locationNeeded: 'Les étiquettes exigent votre position exacte.',
  unknownOptics: {
    title: 'Étiquettes plus justes au centre',
    message: 'Ce téléphone n’indique pas le champ de sa caméra.',
  },
  empty: 'Rien à afficher ici. Ajoutez un repère ou activez d’autres calques.',
  saved: 'Repère ajouté\u00A0: {{name}}',
  layers: {
    target: 'Repères',
    landmark: 'Sites',
    sky: 'Ciel',
    link: 'Amis',
  },
  offset: {
    left: '{{angle}}\u00A0à\u00A0gauche',
    right: '{{angle}}\u00A0à\u00A0droite',
    ahead: 'devant',
    up: '{{angle}}\u00A0plus\u00A0haut',
    down: '{{angle}}\u00A0plus\u00A0bas',
  },
};
