import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  addTarget: 'Ajouter un repère',
  north: {
    title: 'Quel nord ?',
    true: 'Nord vrai',
    magnetic: 'Nord magnétique',
    magneticOnly: 'Magnétique seul',
    trueDescription: 'Vers le pôle Nord, comme sur une carte',
    magneticDescription: 'Là où pointe l’aiguille d’une boussole',
    modelOutdated:
      'Le modèle magnétique est périmé : le nord vrai peut être un peu décalé. Mettez l’application à jour.',
  },
  accuracy: {
    good: 'Bonne {{error}}',
    fair: 'Moyenne {{error}}',
    poor: 'Faible {{error}}',
    spoken: 'Précision de la boussole : {{accuracy}}. Étalonner',
    course: 'Sens de la marche',
  },
  dial: {
    compass: 'Cap {{heading}}. {{north}}.',
    course: 'Déplacement au cap {{heading}}. {{north}}.',
    approximate: 'environ {{heading}}',
    starting: { title: 'La boussole démarre', message: 'Tenez le téléphone immobile.' },
    unsupported: { title: 'Pas de boussole', message: 'Marchez dehors pour voir votre direction.' },
  },
  pins: {
    here: 'Ici',
    spoken: '{{name}}, {{distance}}, {{direction}}',
    spokenHere: '{{name}}, {{distance}}',
    group_one: '{{count}} lieu dans cette direction',
    group_many: '{{count}} de lieux dans cette direction',
    group_other: '{{count}} lieux dans cette direction',
    nearbyGroup_one: '{{count}} lieu à proximité',
    nearbyGroup_many: '{{count}} de lieux à proximité',
    nearbyGroup_other: '{{count}} lieux à proximité',
  },
  readings: {
    east: '{{angle}} est',
    west: '{{angle}} ouest',
    altitude: 'Altitude',
    modelOutdated: 'Modèle périmé',
  },
  card: {
    aheadLeft: 'Devant, {{angle}} à gauche',
    aheadRight: 'Devant, {{angle}} à droite',
    empty: { title: 'Gardez un lieu pour y revenir', message: 'Marquez-le ou ajoutez un repère.' },
    hidden: { title: 'Vos repères sont masqués', message: 'Choisissez ceux à afficher ici.' },
  },
  banners: {
    calibrate: 'Étalonner',
    details: 'Détails',
    poor: { title: 'Boussole peu fiable', message: 'Dessinez un huit en l’air.' },
    disturbed: {
      title: 'Perturbation magnétique',
      message: 'Éloignez-vous du métal.',
    },
    outdated: { title: 'Étalonnage à refaire', message: 'Dessinez un huit en l’air.' },
  },
  bearing: {
    title: 'Cap fixé',
    lock: 'Fixer',
    unlock: 'Libérer',
    unlocked: 'Cap libéré',
    reverse: 'Inverser',
    type: 'Saisir un cap',
    optionsHint: 'Modifier le cap, le son et les vibrations',
    locked: 'Cap fixé',
    walked: 'Parcouru',
    offset: 'Écart',
    sides: {
      left: 'à gauche',
      right: 'à droite',
    },
    walk: 'Marchez',
    rejoining: 'Retour vers la ligne',
    progress: 'Parcouru : {{distance}}',
    offLine: {
      left: '{{distance}} à gauche de la ligne',
      right: '{{distance}} à droite de la ligne',
    },
  },
  mark: {
    action: 'Marquer ici',
    locating: 'Attente…',
    defaultName: 'Voiture',
    numberedName: 'Repère {{number}}',
    myCar: 'Ma voiture',
    saved: 'Enregistré : {{name}}',
    renameTitle: 'Renommer le repère',
    saveAnyway: 'Enregistrer quand même',
    carQuestion: {
      title: 'Votre voiture est-elle garée à « {{name}} » ?',
      message:
        'Vous semblez descendre d’un véhicule. Si c’est votre voiture, l’application peut vous y ramener.',
      yes: 'Oui',
      no: 'Non',
    },
    stale: {
      title: 'Enregistrer votre dernière position ?',
      message: 'Elle a été mesurée {{age}}. Si vous avez bougé depuis, le repère sera mal placé.',
    },
    inaccurate: {
      title: 'Enregistrer une position imprécise ?',
      message:
        'Le repère peut être décalé de {{distance}}. Patienter à ciel ouvert améliore souvent la précision.',
    },
  },
  share: {
    time: 'Ma position le {{time}}',
    lastTime: 'Ma dernière position connue, le {{time}}',
    accuracy: 'Précision : {{accuracy}}',
    lastAccuracy: 'Précision : {{fixAccuracy}} alors, {{accuracy}} maintenant',
    altitude: 'Altitude : {{altitude}}',
  },
  position: {
    title: 'Ma position',
    lastTitle: 'Dernière position connue',
    accuracy: 'Précision',
    updated: 'Mise à jour',
  },
};
