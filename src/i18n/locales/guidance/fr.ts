import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  turn: {
    left: '{{angle}} à gauche',
    right: '{{angle}} à droite',
    ahead: 'Tout droit',
  },
  spokenTurn: {
    left: 'tournez de {{angle}} à gauche',
    right: 'tournez de {{angle}} à droite',
    ahead: 'tout droit',
  },
  onCourse: 'Bonne direction',
  spokenOnCourse: 'bonne direction',
  roughlyOnCourse: 'À peu près par là',
  spokenRoughlyOnCourse: 'à peu près par là',
  head: 'Cap {{bearing}}',
  spokenNoHeading: 'direction encore inconnue',
  spokenApproximate: 'environ {{distance}}',
  summary: '{{name}}, {{distance}}, {{instruction}}',
  staleSummary: 'Depuis votre dernière position : {{name}}, {{distance}}, {{instruction}}',
  stepSummary: 'D’après vos pas : {{name}}, {{distance}}, {{instruction}}',
  speech: '{{instruction}}. {{name}}, {{distance}}',
  lastLeg: 'À {{distance}}, {{bearing}}, de votre dernière position',
  noPosition: 'Position inconnue',
  stop: 'Arrêter le guidage',
  idleTimeout: 'Guidage terminé, car votre téléphone n’a pas bougé depuis des heures.',
  bearingField: {
    label: 'Cap (°)',
    error: 'Saisissez un nombre de 0 à 360.',
  },
  output: {
    title: 'Son et vibrations',
    speech: 'Guidage vocal',
    speechHelp: 'Hors ligne, même écran éteint',
    tone: 'Bip de direction',
    toneHelp: 'Au casque, tournez vers le bip. Deux notes : bonne direction.',
    vibrationHelp: 'Gauche : long, court\nDroite : court, court, long',
    noVoice: {
      title: 'Aucune voix française hors ligne',
      message:
        'Ajoutez-en une dans les réglages vocaux du téléphone. Le bip et les vibrations fonctionnent.',
      action: 'Ajouter',
    },
  },
  arrived: {
    title: 'Vous y êtes',
    message: '{{name}} est dans un rayon d’environ {{distance}}.',
  },
  nearby: {
    title: 'Dans la zone',
    message: '{{name}} devrait être à moins de {{distance}}.',
  },
  noSignal: {
    title: 'Aucun signal',
    message: 'Placez-vous à ciel ouvert pour trouver {{name}}.',
  },
  steps: {
    title: 'Aucun signal : suivi de vos pas',
    message: 'Votre position peut être décalée de {{distance}}.',
  },
  poorDestination: {
    title: 'Ce repère est approximatif',
    message: 'Le lieu peut en être à {{distance}}.',
  },
  course: {
    title: 'Selon votre sens de déplacement',
    message: 'Tourner le téléphone ne bouge pas la flèche.',
  },
  poorCompass: {
    title: 'Flèche peu fiable',
    message: 'Éloignez-vous du métal.',
    action: 'Étalonner',
  },
  noCompass: {
    title: 'Marchez pour voir la flèche',
    message: 'Ce téléphone n’a pas de boussole.',
  },
  carried: {
    title: 'Marchez pour obtenir une direction',
    message: 'Ou tenez le téléphone à plat devant vous.',
  },
  poorFix: {
    title: 'Signal satellite faible',
    message: 'Votre position peut être décalée de {{distance}}.',
  },
};
