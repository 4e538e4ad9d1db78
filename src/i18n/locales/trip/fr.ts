import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Avant de partir',
  description: 'Ce qu’il faut télécharger',
  message:
    'Boussole, repères et trajets fonctionnent sans téléchargement. Récupérez le reste tant que vous avez du réseau.',
  offline: 'Connectez-vous pour télécharger. Ce que vous avez déjà fonctionne toujours.',
  missing: 'À télécharger',
  map: {
    title: 'Carte',
    purpose: 'Sentiers, rues, relief et recherche, là où vous allez.',
    choose: 'Choisir une zone',
    add: 'Ajouter',
    view: 'Voir',
  },
  satellites: {
    title: 'Satellites',
    purpose: 'Pour les passages de la station spatiale, entre autres. Valables deux semaines.',
  },
  orbits: {
    title: 'Orbites GPS',
    purpose:
      'Seulement pour Position précise. Valables environ deux heures : à prendre en dernier.',
    valid: 'Valables jusqu’à {{time}}',
    outdated: 'Périmées ou incomplètes',
    unsupported: 'Inutiles sur ce téléphone',
  },
};
