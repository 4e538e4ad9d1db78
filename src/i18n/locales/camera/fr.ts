import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  denied: { title: 'La caméra est désactivée', allow: 'Autoriser la caméra' },
  unavailable: {
    title: 'Ce téléphone n’a pas de caméra',
    message: 'Tout ce qui n’a pas besoin de caméra reste disponible.',
  },
  failed: {
    title: 'La caméra n’a pas démarré',
    message: 'Fermez les autres applications qui utilisent la caméra, puis réessayez.',
  },
  torch: { turnOn: 'Allumer la lampe', turnOff: 'Éteindre la lampe' },
  qr: {
    code: 'Code QR',
    permission: 'La caméra sert à scanner un code QR. Rien n’est enregistré.',
    hint: 'Visez un code QR',
    fromPicture: 'Scanner une image',
    reading: 'Lecture de l’image…',
    failures: {
      no_code: 'Aucun code QR dans cette image. Essayez une image plus nette ou plus proche.',
      too_large: 'Cette image est trop volumineuse. La limite est de {{maximum}} Mo.',
      unreadable:
        'Ce fichier n’est pas une image lisible. Choisissez une photo ou une capture d’écran.',
    },
  },
};
