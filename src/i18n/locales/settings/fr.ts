import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Réglages',
  sections: {
    display: 'Affichage',
    navigation: 'Orientation',
  },
  themes: {
    dark: 'Sombre',
    light: 'Clair',
    night: 'Rouge nuit',
  },
  language: 'Langue',
  units: {
    title: 'Unités',
    metric: 'Métriques',
    metricDescription: 'Mètres et kilomètres',
    imperial: 'Impériales',
    imperialDescription: 'Pieds et miles',
  },
  north: {
    title: 'Nord',
    true: 'Vrai',
    trueDescription: 'Le nord des cartes',
    magnetic: 'Magnétique',
    magneticDescription: 'Celui qu’indique une aiguille aimantée',
  },
  refresh: {
    title: 'Mise à jour de la position',
    auto: 'Automatique',
    autoDescription: 'Plus souvent en mouvement, moins à l’arrêt',
    fixed: 'Intervalle fixe',
    every: 'Toutes les {{interval}}',
    intervalLabel: 'Intervalle en secondes',
    intervalRange: 'Saisissez un nombre entier de {{minimum}} à {{maximum}}.',
  },
  haptics: 'Vibrations',
};
