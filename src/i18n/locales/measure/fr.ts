import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  tabs: { ar: 'Distance et surface', ruler: 'Règle', level: 'Niveau' },
  kinds: { distance: 'Longueur', area: 'Surface', level: 'Inclinaison' },
  saved: 'Mesure enregistrée : {{value}}',
  view: 'Voir',
  reset: 'Réinitialiser',
  setup: {
    checking: {
      title: 'Vérification du téléphone',
      message: 'Nous vérifions si sa caméra peut suivre les mouvements.',
    },
    unknown: {
      title: 'Vérification impossible',
      message:
        'La première vérification de la réalité augmentée peut demander une connexion. Connectez-vous et réessayez.',
    },
    unsupported: {
      title: 'Indisponible sur ce téléphone',
      message: 'Il ne prend pas en charge la réalité augmentée. Tout le reste fonctionne.',
    },
    install: { title: 'Un téléchargement est nécessaire', action: 'Installer depuis Google Play' },
    notice: {
      title: 'Votre vie privée',
      message:
        'Cette fonction utilise les Services Google Play pour la RA (ARCore), fournis par Google et régis par ses Règles de confidentialité. Google collecte des identifiants et des données d’utilisation et de diagnostic.',
      policy: 'Règles de confidentialité de Google',
    },
  },
  ar: {
    cameraMessage: 'La caméra sert à mesurer les distances et les surfaces autour de vous.',
    useRuler: 'Utiliser plutôt la règle',
    addPoint: 'Point',
    closeShape: 'Fermer',
    areaCaption: 'Surface · tour de {{perimeter}}',
    discardTitle: 'Abandonner cette mesure ?',
    photoFailed: 'Mesure enregistrée sans photo',
    found: { floor: 'Sol détecté', wall: 'Mur détecté', other: 'Surface détectée' },
    pointCount_one: '{{surface}} · {{count}} point',
    pointCount_many: '{{surface}} · {{count}} de points',
    pointCount_other: '{{surface}} · {{count}} points',
    status: {
      searching: 'Bougez lentement pour trouver une surface',
      tooDark: 'Trop sombre. Allumez une lumière.',
      tooPlain: 'Visez une surface moins uniforme',
      tooFast: 'Trop rapide. Ralentissez.',
      lost: 'Position perdue. Visez l’endroit précédent.',
      pointLimit: 'Impossible d’ajouter d’autres points',
      crossing: 'Le contour se croise. Annulez un point.',
      notFlat: 'Les points ne sont pas sur un même plan',
      noArea: 'Des points alignés n’ont pas de surface',
    },
  },
  ruler: {
    marker: 'Curseur de la règle',
    uncalibrated: 'Non étalonnée',
    calibrate: 'Étalonner',
  },
  calibration: {
    title: 'Étalonner la règle',
    reference: 'Objet',
    useCoin: 'Utiliser plutôt une pièce',
    references: {
      card: 'Carte bancaire',
      oneEuro: 'Pièce de 1 euro',
      twoEuros: 'Pièce de 2 euros',
      usQuarter: 'Pièce de 25 cents américains',
      twoPounds: 'Pièce de 2 livres sterling',
      tenPesos: 'Pièce de 10 pesos mexicains',
      oneRiyal: 'Pièce de 1 riyal saoudien',
    },
    cardHint:
      'Posez un grand côté de la carte sur la ligne du haut. Glissez l’autre ligne jusqu’au bord opposé.',
    coinHint:
      'Posez la pièce sur le cercle, contre la ligne du haut. Glissez l’autre ligne jusqu’à son bord.',
    marker: 'Ligne du bas',
    scale: 'Échelle {{percentage}} %',
    smaller: 'Un peu plus petit',
    larger: 'Un peu plus grand',
    saved: 'Règle étalonnée',
    cleared: 'Étalonnage réinitialisé',
  },
  level: {
    pitch: 'Avant-arrière',
    roll: 'Gauche-droite',
    shortLabels: { pitch: 'Tangage', roll: 'Roulis' },
    lock: 'Figer',
    unlock: 'Reprendre',
    locked: 'Figé · {{hint}}',
    hints: {
      level: 'C’est de niveau',
      levelEdge: 'De niveau latéralement, mais penché',
      top: 'Abaissez le bord du haut',
      topRight: 'Abaissez le coin en haut à droite',
      right: 'Abaissez le côté droit',
      bottomRight: 'Abaissez le coin en bas à droite',
      bottom: 'Abaissez le bord du bas',
      bottomLeft: 'Abaissez le coin en bas à gauche',
      left: 'Abaissez le côté gauche',
      topLeft: 'Abaissez le coin en haut à gauche',
    },
  },
  zeroing: {
    action: 'Zéro',
    title: 'Régler le zéro',
    firstStep:
      'Ce réglage annule l’inclinaison due au bloc photo ou à la coque. Posez le téléphone sur une surface stable, même si elle n’est pas de niveau.',
    secondStep:
      'Faites maintenant pivoter le téléphone d’un demi-tour sur place, sans le retourner.',
    keepStill: 'Patientez…',
    active: 'Zéro ({{angle}})',
    not_turned: 'Faites d’abord pivoter le téléphone d’un demi-tour.',
    different_sides: 'Gardez le même côté en dessous aux deux étapes.',
    too_steep: 'Inclinaison trop forte. Essayez une surface plus horizontale.',
    saved: 'Zéro réglé',
    cleared: 'Zéro réinitialisé',
  },
  history: {
    title: 'Mesures',
    export: 'Tout exporter en CSV',
    empty: {
      title: 'Aucune mesure pour l’instant',
      message:
        'Les longueurs, surfaces et inclinaisons enregistrées restent ici, sur ce téléphone.',
      action: 'Commencer à mesurer',
    },
  },
  detail: {
    perimeter: 'Périmètre',
    side: 'Côté {{number}}',
    separator: ' : ',
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteMessage: 'Cette mesure sera supprimée de ce téléphone. Cette action est irréversible.',
    deleted: 'Mesure supprimée',
    deletedMessage: 'Elle n’est plus sur ce téléphone.',
  },
  photo: {
    label: 'Photo de la mesure',
    add: 'Ajouter une photo',
    remove: 'Retirer la photo',
    removeTitle: 'Retirer cette photo ?',
    removeMessage: 'La mesure elle-même est conservée.',
    unreadable: 'Impossible d’afficher cette photo',
    notImage: 'Ce fichier n’est pas une photo.',
    tooLarge: 'Cette photo est trop lourde. La limite est de {{maximum}} Mo.',
  },
};
