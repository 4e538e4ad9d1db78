import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Qibla',
  face: 'Orientez-vous à {{bearing}}',
  spokenTurn: 'Qibla\u00A0: {{instruction}}',
  pulseHint: 'Le téléphone vibre quand vous y êtes.',
  place: {
    title: 'Où êtes-vous maintenant ?',
    last: 'Dernier lieu : {{name}}, {{age}}.',
    timeZone: 'Votre fuseau horaire a changé depuis.',
    absence: 'Si vous avez voyagé depuis, les directions ont changé.',
    confirm: 'J’y suis toujours',
  },
  confirmed: {
    title: 'Face à la Qibla',
    message: 'Gardez le téléphone à plat, loin du métal.',
  },
  unconfirmed: {
    title: 'À peu près par ici',
    message: 'La précision ne suffit pas pour confirmer.',
  },
  bearing: {
    true: 'Depuis le nord vrai',
    magnetic: 'Depuis le nord magnétique',
  },
  distance: 'Jusqu’à la Kaaba',
  reference: {
    sun: {
      left: 'La Qibla est à {{angle}} à gauche du Soleil',
      right: 'La Qibla est à {{angle}} à droite du Soleil',
      ahead: 'La Qibla est dans l’axe du Soleil',
    },
    moon: {
      left: 'La Qibla est à {{angle}} à gauche de la Lune',
      right: 'La Qibla est à {{angle}} à droite de la Lune',
      ahead: 'La Qibla est dans l’axe de la Lune',
    },
    none: 'Ni Soleil ni Lune pour vérifier à cette heure',
  },
  atKaaba: {
    title: 'Vous êtes à la Kaaba',
    message: 'Tournez-vous vers la Kaaba elle-même. Ici, la boussole est inutile.',
  },
  nearKaaba: {
    title: 'La Kaaba est toute proche',
    message:
      'D’aussi près, il faut votre position exacte. Sortez à ciel ouvert ou suivez les rangs de prière.',
    locationNeeded: 'Ici, la flèche en a besoin.',
  },
  antipode: {
    title: 'Toutes les directions mènent à la Kaaba',
    message: 'Vous êtes exactement de l’autre côté de la Terre.',
  },
  spokenBearing: {
    true: 'Qibla\u00A0: {{bearing}}, depuis le nord vrai',
    magnetic: 'Qibla\u00A0: {{bearing}}, depuis le nord magnétique',
  },
  map: {
    open: 'Voir sur la carte',
    close: 'Voir la boussole',
    hint: 'Repérez-vous à une rue ou à un mur.',
  },
};
