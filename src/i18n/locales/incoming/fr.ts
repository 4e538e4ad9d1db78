import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  quickActions: {
    markHere: 'Marquer ici',
    backToCar: 'Retour à la voiture',
    qibla: 'Qibla',
  },
  noCar: 'Aucune voiture garée n’est enregistrée. La prochaine fois, utilisez Marquer ici.',
  file: {
    title: 'Ouvrir un fichier',
    copying: 'Réception du fichier',
    copyingMessage: 'Un gros fichier peut prendre du temps. Gardez l’application ouverte.',
    deferred: 'Votre fichier vous attend',
    deferredMessage: 'Il s’ouvrira dès que vous aurez configuré l’application.',
    refused: 'Impossible d’ouvrir ce fichier',
    errors: {
      disk_full: 'Votre téléphone manque d’espace. Libérez-en, puis rouvrez le fichier.',
      too_large: 'Il est trop volumineux. La limite pour ce type de fichier est de {{maximum}}.',
      unsupported_format:
        'L’application ouvre les fichiers de lieux et d’itinéraires, les cartes, les sauvegardes et les photos.',
      unreadable:
        'L’autre application ne l’a pas transmis. Enregistrez-le sur votre téléphone, puis ouvrez-le de là.',
    },
  },
  mark: {
    waiting: 'Restez sur place. Sans internet, cela peut prendre une demi-minute.',
    skip: 'Pas de signal ici',
    unmarked: 'Rien n’est marqué',
    unmarkedMessage:
      'Placez-vous à l’endroit voulu et gardez l’application ouverte le temps qu’elle vous situe.',
    accuracy: 'Précis à environ {{distance}}',
  },
};
