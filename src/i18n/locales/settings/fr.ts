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
    doneButFull:
      'Toutes les données ont été supprimées. Le téléphone reste trop plein pour en enregistrer d’autres.',
    failed: 'Certaines données n’ont pas été supprimées',
    failedMessage: 'Réessayez, ou redémarrez d’abord le téléphone.',
  },
  quarantine: {
    action: 'Repartir sans ces données',
    title: 'Repartir de zéro ?',
    message:
      'L’application s’ouvrira vide et vous pourrez restaurer une sauvegarde. Les données endommagées sont mises de côté sur ce téléphone, sans être supprimées, mais ne s’afficheront plus.',
    confirm: 'Mettre de côté',
  },
  privacy: {
    title: 'Confidentialité',
    intro:
      'Pas de compte, de publicité ni de pistage. Vos données ne quittent ce téléphone que dans les cas décrits ici, ou quand vous les partagez.',
    storage: {
      title: 'Sur votre téléphone',
      message:
        'Repères, trajets, mesures, photos et cartes restent dans cette application, hors des sauvegardes du téléphone. La position, les mouvements et les images de la caméra sont traités sur place. Écran éteint, la position ne sert qu’à ce que vous avez lancé, comme un trajet, un guidage ou une session de groupe.',
    },
    internet: {
      title: 'Quand vous êtes en ligne',
      message:
        'Afficher ou télécharger une carte indique la zone à son fournisseur, à 2 km près. Une recherche en ligne envoie le texte ou le lieu concerné. La mise à jour des satellites n’envoie rien sur vous. Un fournisseur de corrections reçoit vos identifiants, et votre position seulement si vous l’acceptez. Chacun voit votre adresse Internet.',
    },
    nearby: {
      title: 'Avec les proches et appareils voisins',
      message:
        'Les membres d’une session de groupe reçoivent vos nom, position et signaux, chiffrés, par Wi-Fi. Votre montre reçoit noms, distances et directions. Un récepteur que vous connectez peut recevoir vos corrections.',
    },
    control: {
      title: 'Vous gardez la main',
      message:
        'Vos données restent jusqu’à ce que vous les supprimiez. Les réglages permettent de tout supprimer, mots de passe compris. Chaque autorisation se retire dans les réglages du téléphone.',
    },
    ar: {
      title: 'Mesure et suivi par la caméra',
      message:
        'Ils utilisent les Services Google Play pour la RA (ARCore). Google collecte des identifiants et des données d’utilisation et de diagnostic, selon ses propres règles.',
    },
    contact: 'Pour toute question, le contact du développeur figure sur la fiche de l’application.',
  },
  about: {
    title: 'À propos et crédits',
    version: 'Version {{version}}',
    privacyTitle: 'Sans compte, publicité ni pistage',
    privacyMessage:
      'L’application ne se connecte que pour ce que vous ouvrez : cartes, recherche de lieux, mise à jour des satellites et corrections.',
    credits: 'Données et polices',
    licenseTerms: 'Texte des licences',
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
