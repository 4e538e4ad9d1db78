import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Vue caméra',
  permission: 'La caméra sert à voir vos repères dans le paysage.',
  useCompass: 'Utiliser plutôt la boussole',
  noCompass:
    'Ce téléphone ne sait pas où pointe sa caméra. Il peut quand même vous guider vers un repère quand vous marchez.',
  locationNeeded: 'Les étiquettes exigent votre position exacte.',
  unknownOptics: {
    title: 'Étiquettes plus justes au centre',
    message: 'Ce téléphone n’indique pas le champ de sa caméra.',
  },
  empty: 'Rien à afficher ici. Ajoutez un repère ou activez d’autres calques.',
  nothingInView: 'Rien à afficher dans cette direction. Regardez autour de vous.',
  saved: 'Repère ajouté\u00A0: {{name}}',
  peakHeight: '{{height}} d’altitude',
  layers: {
    peak: 'Sommets',
    sun: 'Trajet du Soleil',
    moon: 'Trajet de la Lune',
    target: 'Repères',
    landmark: 'Sites',
    sky: 'Ciel',
    link: 'Amis',
  },
  terrain: {
    no_terrain: 'Télécharger la carte des sommets',
    no_position: 'Position trop vague pour les sommets',
    loading: 'Lecture du relief…',
    failed: 'Le relief enregistré est illisible',
  },
  alignment: {
    hint: 'Glissez la ligne sur les crêtes',
    corrected: 'Cap corrigé de {{angle}}',
    scope: 'Dans cette vue seulement',
    reset: 'Annuler la correction',
    left: 'Déplacer la ligne à gauche',
    right: 'Déplacer la ligne à droite',
  },
  path: {
    previousDay: 'Jour précédent',
    nextDay: 'Jour suivant',
    interval: '{{start}}–{{end}}',
    from: 'dès {{start}}',
    until: 'jusqu’à {{end}}',
    spokenApproximate: 'vers {{time}}',
    levelHorizon: 'Sur un horizon plat. Le relief est inconnu de ce côté.',
    unknown: 'Relief insuffisant pour donner une heure',
    sun: {
      ridge: { rise: 'Le Soleil passe la crête', set: 'Soleil derrière la crête' },
      level: { rise: 'Lever du Soleil', set: 'Coucher du Soleil' },
      inView: 'Ensoleillé {{times}}',
      alwaysClear: 'Le Soleil reste levé toute la journée',
      neverClear: 'Le Soleil reste caché toute la journée',
    },
    moon: {
      ridge: { rise: 'La Lune passe la crête', set: 'Lune derrière la crête' },
      level: { rise: 'Lever de la Lune', set: 'Coucher de la Lune' },
      inView: 'En vue {{times}}',
      alwaysClear: 'La Lune reste levée toute la journée',
      neverClear: 'La Lune reste cachée toute la journée',
    },
  },
  offset: {
    left: '{{angle}}\u00A0à\u00A0gauche',
    right: '{{angle}}\u00A0à\u00A0droite',
    ahead: 'devant',
    up: '{{angle}}\u00A0plus\u00A0haut',
    down: '{{angle}}\u00A0plus\u00A0bas',
  },
};
