import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Réglages',
  sections: {
    display: 'Affichage',
    navigation: 'Orientation',
  },
  themes: {
    system: 'Auto',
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
  measurementCount_one: '{{value}} mesure',
  measurementCount_many: '{{value}} de mesures',
  measurementCount_other: '{{value}} mesures',
  coordinates: {
    title: 'Coordonnées',
    decimal: 'Décimales',
    dms: 'Degrés, minutes, secondes',
    ddm: 'Degrés et minutes',
    utm: 'UTM',
    mgrs: 'MGRS',
    plusCode: 'Plus Code',
  },
  data: {
    title: 'Vos données',
    detail: 'Gardées sur ce téléphone',
  },
  deleteAll: {
    title: 'Supprimer toutes les données',
    question: 'Tout supprimer ?',
    message:
      'Vos données ({{targets}}, {{tracks}}, {{measurements}}), cartes hors ligne et réglages seront supprimés de ce téléphone. Cette action est irréversible.',
    confirm: 'Tout supprimer',
    done: 'Toutes les données ont été supprimées',
    failed: 'Certaines données n’ont pas été supprimées',
  },
  quarantine: {
    action: 'Repartir sans ces données',
    title: 'Repartir de zéro ?',
    message:
      'L’application s’ouvrira vide et vous pourrez restaurer une sauvegarde. Les données endommagées sont mises de côté sur ce téléphone, sans être supprimées, mais ne s’afficheront plus.',
    confirm: 'Mettre de côté',
  },
  about: {
    title: 'À propos et crédits',
    version: 'Version {{version}}',
    privacyTitle: 'Sans compte, publicité ni pistage',
    privacyMessage:
      'L’application ne se connecte que pour ce que vous ouvrez : cartes, recherche de lieux, mise à jour des satellites et corrections. Sur Android, la RA est fournie par Google.',
    credits: 'Données et polices',
    licenses: 'Licences open source',
    publicDomain: 'Domaine public',
    subjects: {
      streetMap: 'Carte des rues',
      worldOutline: 'Contours du monde',
      cities: 'Villes',
      countryNames: 'Noms des pays',
      landmarks: 'Monuments, sommets et lieux saints',
      placeSearch: 'Recherche de lieux en ligne',
      magneticModel: 'Nord magnétique',
      geoid: 'Niveau de la mer',
      stars: 'Étoiles et ciel profond',
      satellites: 'Orbites des satellites',
      timeZones: 'Fuseaux horaires',
      fonts: 'Polices et icônes',
      skyPhotographs: 'Photos du ciel (modifiées)',
    },
  },
};
