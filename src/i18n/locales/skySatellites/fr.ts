import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Satellites',
  open: 'Tous les passages et mises à jour',
  all: 'Positions actuelles',
  age: {
    underOneDay: 'Données de moins d’un jour',
    days_one: 'Données d’il y a {{count}} jour',
    days_many: 'Données d’il y a {{count}} jours',
    days_other: 'Données d’il y a {{count}} jours',
    date: 'Données du {{date}}',
    outdated: '{{age}} · anciennes',
  },
  fresh: {
    message: 'Les orbites dérivent\u00A0: actualisez-les chaque semaine.',
  },
  stale: {
    title: 'Les orbites ont plus de 14 jours',
    message: 'Les heures peuvent être décalées de plusieurs minutes.',
  },
  introduction: {
    title: 'Voyez passer les satellites',
    message:
      'Les orbites de ce téléphone sont trop anciennes. Actualisez-les pour trouver la Station spatiale et les autres.',
  },
  expired: {
    title: 'Les orbites sont trop anciennes',
    message: 'Actualisez pour voir positions et passages.',
  },
  decayed: {
    title: 'Aucune position pour ce satellite',
    message: 'Il est peut-être retombé dans l’atmosphère.',
  },
  omitted: 'Écartés, car vieux de plus de 30 jours\u00A0: {{value}}.',
  privacy: 'Les mises à jour viennent de CelesTrak, sans envoi de votre position.',
  update: 'Actualiser',
  import: 'Importer',
  updating: 'Téléchargement des orbites',
  importing: 'Lecture du fichier',
  stored_one: '{{value}} orbite chargée',
  stored_many: '{{value}} orbites chargées',
  stored_other: '{{value}} orbites chargées',
  offline: {
    title: 'La mise à jour exige une connexion',
    message: 'Vous pouvez importer un fichier OMM ou TLE.',
  },
  unusable: {
    title: 'Ces orbites sont inutilisables',
    message:
      'Plus de 30 jours les séparent d’aujourd’hui. Prenez-en de plus récentes ou vérifiez la date du téléphone.',
  },
  tooSoon: 'Trop tôt pour actualiser',
  updateFailed: 'Échec de la mise à jour · orbites conservées',
  importFailed: 'Échec de l’import · orbites conservées',
  saveFailed: 'Impossible d’enregistrer les nouvelles orbites',
  updateErrors: {
    too_soon: 'CelesTrak limite la fréquence des demandes. Réessayez après {{time}}.',
    unreachable: 'CelesTrak est injoignable. Vérifiez votre connexion et réessayez.',
    timeout: 'CelesTrak a trop tardé à répondre. Réessayez après {{time}}.',
    rate_limited: 'CelesTrak a reçu trop de demandes de votre réseau. Réessayez après {{time}}.',
    http_error: 'CelesTrak rencontre un problème. Réessayez après {{time}}.',
    invalid_response: 'Le téléchargement est endommagé. Réessayez après {{time}}.',
  },
  fileErrors: {
    too_large: 'Le fichier dépasse {{megabytes}} Mo. Choisissez un groupe plus petit.',
    too_many_satellites:
      'Cela ferait plus de {{maximum}} satellites. Choisissez un groupe plus petit.',
    not_utf8: 'Le fichier n’est pas du texte UTF-8. Enregistrez-le en UTF-8.',
    empty: 'Le fichier est vide.',
    unsupported_format: 'Le fichier ne contient aucune orbite au format OMM JSON, OMM CSV ou TLE.',
    malformed: 'Le JSON est endommagé ou incomplet. Téléchargez-le à nouveau.',
    missing_columns: 'Il manque la colonne {{field}}.',
    invalid_row: 'La ligne {{entryNumber}} n’a pas autant de cellules que l’en-tête.',
    invalid_field: '{{field}} est absent ou incorrect à l’entrée {{entryNumber}}.',
    invalid_epoch:
      'À l’entrée {{entryNumber}}, EPOCH doit s’écrire comme 2027-01-31T19:04:05, avec les secondes.',
    invalid_tle_line:
      'La ligne {{entryNumber}} est endommagée ou incomplète. Téléchargez à nouveau le fichier.',
  },
  saveHint: 'Le téléphone est peut-être plein. Libérez de l’espace et réessayez.',
  passes: {
    day: 'Aussi d’ici 24 heures',
    week: 'Passages visibles d’ici 7 jours',
    limited: '{{maximum}} premiers satellites',
    next: 'Passage {{time}}',
    peak: 'Max. {{angle}}',
    path: '{{from}} vers {{to}}',
    spokenPath: 'de {{from}} vers {{to}}, jusqu’à {{angle}} de hauteur',
    searching: 'Recherche des passages',
    none: 'Aucun passage visible',
    noneSoon: 'Aucun passage visible d’ici 3 jours',
    explanation: 'Un satellite se voit quand le Soleil l’éclaire et que votre ciel est sombre.',
    tooHigh: 'Son orbite est trop haute pour le voir sans télescope.',
    stages: {
      start: 'Apparition',
      peak: 'Au plus haut',
      end: 'Disparition',
    },
    staleFlag: 'incertain',
    countdown: {
      start: '{{name}} apparaît dans',
      end: '{{name}} reste visible',
      over: '{{name}} : passage terminé',
    },
  },
};
