import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Montre',
  beta: 'Bêta',
  pairing: {
    checking: {
      label: 'Vérification',
      title: 'Recherche de votre montre',
      message: 'Cela ne prend qu’un instant.',
    },
    noWatch: {
      label: 'Non associée',
      title: 'Aucune montre associée',
      message:
        'Suivez la flèche au poignet, téléphone en poche. Associez d’abord votre montre dans son application, Bluetooth activé.',
    },
    notInstalled: {
      label: 'Appli non installée',
      title: 'Installez l’appli sur votre montre',
      message: 'Votre montre est associée, mais l’appli n’y est pas encore installée.',
    },
    outOfRange: {
      label: 'Hors de portée',
      title: 'Votre montre est hors de portée',
      message:
        'Rapprochez-la et activez le Bluetooth. Vos modifications seront envoyées à son retour.',
    },
    connected: {
      label: 'Connectée',
      title: 'Votre montre est connectée',
      message:
        'Choisissez un repère sur la montre pendant que cette appli est ouverte, puis rangez votre téléphone.',
    },
    other_version: {
      label: 'Mise à jour requise',
      title: 'Mettez à jour les deux applis',
      message: 'Les versions du téléphone et de la montre ne sont pas compatibles.',
    },
  },
  applePairing: {
    notInstalled: {
      label: 'Appli non installée',
      title: 'Installez l’appli sur votre montre',
      message: 'Ouvrez l’app Watch sur cet iPhone, à la section Apps disponibles.',
    },
    outOfRange: {
      label: 'Inactive',
      title: 'Ouvrez l’appli sur votre montre',
      message:
        'L’appli de la montre est fermée ou hors de portée. Vos modifications arriveront quand vous l’ouvrirez à proximité.',
    },
  },
  syncedTargets: 'Repères sur la montre',
  syncedCount: '{{current}} sur {{total}}',
  synced: 'Sur votre montre',
  pending: 'En attente d’envoi',
  limit: {
    title: 'Votre montre est pleine',
    message: 'Elle garde vos repères les plus récents, jusqu’à {{limit}}.',
  },
  actions: {
    send: 'Envoyer à la montre',
    remove: 'Retirer de la montre',
    open: 'Sur la montre',
    install: 'Installer sur la montre',
    chooseTargets: 'Choisir les repères',
    details: 'Détails',
  },
  toasts: {
    sending: 'Envoi à votre montre',
    queued: 'L’envoi se fera à la connexion de la montre',
    continue: 'Continuez sur votre montre',
  },
  notification: {
    title: 'Guidage sur votre montre',
    text: 'Votre montre utilise la position de ce téléphone.',
  },
  captions: {
    within: 'À moins de {{distance}}',
    lastPosition: 'Dernière position',
    weakSignal: 'Signal faible',
    locationOff: 'Activez la position exacte du téléphone',
    unavailable: 'N’est plus disponible',
  },
};
