import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  step: '{{number}} sur {{total}}',
  language: {
    title: 'Trouvez votre chemin,\navec ou sans réseau',
    message: 'Ni compte ni pub. Choisissez votre langue.',
    label: 'Langue',
    names: {
      en: 'Anglais',
      ar: 'Arabe',
      fr: 'Français',
      es: 'Espagnol',
    },
  },
  wayBack: {
    title: 'Revenez sur vos pas,\nmême en sous-sol',
    message: 'Sans signal, l’appli suit vos pas.',
    car: {
      title: 'Garé en sous-sol ?',
      message: 'Près de la voiture, touchez « {{action}} », puis « {{confirmation}} ».',
    },
    trip: {
      title: 'Bientôt sans réseau ?',
      message: 'Téléchargez la carte dans {{tab}}, sous « {{screen}} ».',
    },
    next: 'Compris',
  },
  permissions: {
    title: 'Vos lieux restent\nsur votre téléphone',
    message: 'Rien n’est partagé sans votre accord.',
    neededNow: 'Nécessaire maintenant',
    neededLater: 'Demandés à la première utilisation',
    location: {
      title: 'Position',
      purpose: 'Pour les distances, le nord vrai et le ciel',
    },
    camera: {
      title: 'Appareil photo',
      purpose: 'Pour mesurer, scanner et voir les repères',
    },
    activity: {
      title: 'Activité physique',
      purpose: 'Pour compter vos pas en intérieur',
    },
    nearbyDevices: {
      title: 'Appareils à proximité',
      purpose: 'Pour voir où sont vos amis',
    },
    allow: 'Autoriser la position',
    skip: 'Pas maintenant',
  },
  calibration: {
    title: 'Étalonner la boussole',
    progress: 'Progression de l’étalonnage',
    percentSign: '%',
    spokenPercent: '{{value}} pour cent',
    hints: {
      start: 'Faites de grandes boucles lentes',
      middle: 'Inclinez-le dans tous les sens',
      end: 'Continuez, vous y êtes presque',
      complete: 'C’est terminé',
    },
    collecting: {
      title: 'Dessinez un huit\navec votre téléphone',
      message: 'Loin des voitures, des aimants et du métal.',
    },
    succeeded: {
      title: 'Votre boussole\nest étalonnée',
      message: 'Nous vous dirons s’il faut recommencer.',
    },
    rejected: {
      title: 'La boussole a été perturbée',
      message:
        'Éloignez-vous du métal et retirez toute coque aimantée. Réessayez en inclinant le téléphone dans tous les sens.',
    },
    noMagnetometer: {
      title: 'Ce téléphone n’a pas de boussole',
      message:
        'Il n’y a rien à étalonner. Les satellites donnent votre direction quand vous marchez.',
    },
    systemOnly: {
      title: 'Ce téléphone s’étalonne tout seul',
      message:
        'Dessinez quelques huit avec lui, loin du métal. L’application ne peut pas mesurer la progression.',
    },
    skip: 'Plus tard',
  },
  finish: 'Ouvrir la boussole',
};
