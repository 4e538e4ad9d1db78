import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  actions: {
    allow: 'Autoriser',
    back: 'Retour',
    cancel: 'Annuler',
    clear: 'Effacer',
    showText: 'Afficher la saisie',
    hideText: 'Masquer la saisie',
    close: 'Fermer',
    continue: 'Continuer',
    copy: 'Copier',
    delete: 'Supprimer',
    details: 'Détails',
    done: 'Terminé',
    edit: 'Modifier',
    more: 'Plus d’options',
    openSettings: 'Ouvrir les réglages',
    rename: 'Renommer',
    retry: 'Réessayer',
    save: 'Enregistrer',
    share: 'Partager',
    undo: 'Annuler',
  },
  tabs: {
    compass: 'Boussole',
    targets: 'Repères',
    track: 'Trajet',
    sky: 'Ciel',
    tools: 'Outils',
  },
  copied: 'Copié',
  loading: 'Chargement',
  name: 'Nom',
  unknownValue: 'Inconnu',
  actionFailed: 'Cela n’a pas fonctionné. Réessayez.',
  validation: {
    required: 'Ce champ ne peut pas être vide.',
    tooLong: 'Trop long. La limite est de {{maximum}} caractères.',
    invalid: 'Cette valeur n’est pas valide.',
  },
  export: {
    title: 'Votre fichier est prêt',
    save: 'Enregistrer sur ce téléphone',
    share: 'Envoyer avec une autre appli',
    saved: 'Fichier enregistré',
  },
  discard: {
    title: 'Abandonner votre saisie ?',
    message: 'Elle n’a pas encore été enregistrée.',
    confirm: 'Abandonner',
  },
  location: {
    denied: {
      title: 'Position désactivée',
      message: 'Ni distances ni nord vrai.',
      action: 'Autoriser',
    },
    blocked: {
      title: 'Position bloquée',
      message: 'Autorisez-la dans les réglages.',
      action: 'Réglages',
    },
    disabled: {
      title: 'Localisation désactivée',
      message: 'Ni distances ni nord vrai.',
      action: 'Activer',
    },
    approximate: {
      title: 'Position approximative',
      message: 'Il faut la position exacte.',
      action: 'Autoriser',
    },
    searching: {
      title: 'Recherche de votre position',
      message: 'Plus rapide dehors, à ciel ouvert',
    },
    lost: {
      title: 'Pas de signal satellite',
      message: 'Dernière position {{age}}',
    },
  },
  background: {
    action: 'Réglages',
    battery_saver: {
      title: 'Économiseur de batterie activé',
      message: 'Désactivez-le ou gardez l’écran allumé.',
    },
    background_restricted: {
      title: 'Batterie restreinte',
      message: 'Choisissez « Non restreinte » ou gardez l’application ouverte.',
    },
    interrupted: {
      title: 'Le téléphone a suspendu l’application',
      message: 'Réglez sa batterie sur « Non restreinte ».',
      notification:
        'L’enregistrement, le guidage et le partage sont arrêtés. Touchez pour reprendre.',
    },
  },
  storage: {
    writeFailedTitle: 'Modifications non enregistrées',
    writeFailedMessage: 'Libérez de l’espace sans fermer l’application.',
    notSaved: 'Pas encore enregistré. Libérez de l’espace.',
    unreadableTitle: 'Impossible d’ouvrir vos données',
    unreadableMessage:
      'Rien n’a été supprimé. Libérez de l’espace ou redémarrez le téléphone, puis réessayez.',
    newerVersionTitle: 'Mettez l’application à jour',
    newerVersionMessage:
      'Vos données viennent d’une version plus récente. Elles sont intactes et s’ouvriront après la mise à jour.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Vos lieux enregistrés sont intacts.',
  },
};
