import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  yourPosition: 'Votre position',
  droppedPin: 'Épingle placée',
  pinHint: 'Appui long pour placer une épingle.',
  scale: 'Échelle : {{distance}}',
  controls: {
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    recenter: 'Recentrer la carte',
    dropPin: 'Placer une épingle au centre de la carte',
  },
  noTiles: {
    offline: 'Pas de carte hors ligne',
    slow: 'Le plan ne s’est pas chargé',
    uncovered: 'Pas de plan des rues ici',
    pinsWork: 'Les épingles fonctionnent.',
    action: 'Cartes',
  },
  unavailable: { title: 'Carte indisponible', message: 'Tout le reste fonctionne.' },
  offlineMaps: {
    title: 'Cartes hors ligne',
    add: 'Ajouter une carte',
    adding: 'Ajout de la carte',
    addingMessage: 'Un gros fichier peut prendre quelques minutes.',
    added: 'Carte « {{name}} » ajoutée',
    emptyTitle: 'Les rues, même sans réseau',
    emptyMessage:
      'Ajoutez un fichier de carte (.pmtiles) de votre région pour voir chaque rue hors ligne.',
    help: 'Les fichiers de carte sont gratuits sur protomaps.com. Ils restent sur ce téléphone et ne font pas partie des sauvegardes.',
    megabytes: '{{size}} Mo',
    gigabytes: '{{size}} Go',
    detail: {
      streets: 'Toutes les rues',
      roads: 'Villes et grands axes',
      overview: 'Vue d’ensemble',
    },
    deleteLabel: 'Supprimer {{name}}',
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteMessage: 'Cela libère {{size}}. Vos repères et vos trajets sont conservés.',
    errorTitle: 'La carte n’a pas été ajoutée',
    errors: {
      unsupported_format: 'Ce n’est pas un fichier de carte. Choisissez un fichier .pmtiles.',
      unsupported_version:
        'Ce fichier utilise une autre version du format. Choisissez un fichier PMTiles version 3.',
      truncated: 'Ce fichier est incomplet. Téléchargez-le à nouveau.',
      corrupted: 'Ce fichier est endommagé. Téléchargez-le à nouveau.',
      unsupported_compression:
        'La compression de ce fichier n’est pas prise en charge. Choisissez un fichier créé avec gzip.',
      unsupported_content:
        'Ce fichier ne contient aucune carte affichable. Choisissez une carte Protomaps, OpenMapTiles ou en images.',
      duplicate: 'Vous avez déjà ajouté cette carte.',
      too_large: 'Ce fichier est trop volumineux. La limite est de {{maximum}}.',
    },
  },
};
