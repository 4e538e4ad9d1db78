import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Carte du ciel',
  facing: 'Cap {{azimuth}} · hauteur {{altitude}}',
  inView: 'Carte du ciel. En vue\u00A0: {{names}}',
  nameSeparator: ', ',
  raiseHint: 'Levez votre téléphone vers le ciel',
  followPhone: 'Suivre le téléphone',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  noCompass: 'Faites glisser la carte pour explorer.',
  time: {
    choose: 'Voir à un autre moment',
    scale: 'Heure',
    chooseDate: 'Choisir une date',
    reset: 'Maintenant',
  },
  night: {
    turnOn: 'Activer le rouge nuit',
    turnOff: 'Désactiver le rouge nuit',
  },
  layers: {
    title: 'Calques',
    constellations: 'Constellations',
    names: 'Noms',
    milkyWay: 'Voie lactée',
    deepSky: 'Galaxies, nébuleuses, amas',
    satellites: 'Satellites',
    ground: 'Sol',
  },
  search: {
    title: 'Chercher dans le ciel',
    placeholder: 'Mars, Orion, M31…',
    noMatch: 'Rien ne porte ce nom. Essayez Mars, Orion ou M31.',
    more: 'Saisissez un nom pour en trouver d’autres.',
  },
  aim: {
    left: 'Tournez à gauche',
    right: 'Tournez à droite',
    higher: 'Visez plus haut',
    lower: 'Visez plus bas',
    found: 'Dans le viseur\u00A0: {{name}}',
    near: 'Près d’ici\u00A0: {{name}}',
  },
  away: '{{name}}\u00A0: à {{angle}} d’ici',
  awayBelowHorizon: '{{name}}\u00A0: à {{angle}}, sous l’horizon',
  expiredElements: 'Données d’orbite trop anciennes. Touchez pour les mettre à jour.',
  guide: 'Me guider vers cet astre',
  clearSelection: 'Effacer la sélection',
  detailsHint: 'Ouvre sa fiche',
  sunWarning: {
    title: 'Ne regardez jamais le Soleil',
    sun: 'Il peut abîmer vos yeux pour toujours, surtout avec des jumelles ou un télescope. Ne regardez que l’écran.',
    nearSun:
      'Le Soleil est tout près de cet astre et peut abîmer vos yeux pour toujours. N’utilisez ni jumelles ni télescope.',
  },
  viewing: 'Vue {{azimuth}} · {{altitude}}',
};
