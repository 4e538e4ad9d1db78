import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  accuracy: 'Précision',
  needsLocation: 'Les signaux des satellites exigent la position exacte.',
  retry: 'Réessayer',
  standardPosition: 'Position standard',
  stop: 'Désactiver',
  supported: 'Compatible',
  unsupported: {
    badge: 'Incompatible',
    title: 'Pour le centimètre, il faut un récepteur',
    message:
      'Ce téléphone ne partage pas les signaux détaillés des satellites. Vous pouvez relever des points à quelques mètres près.',
  },
  fix: {
    label: 'Type de solution : {{name}}',
    none: 'Aucune',
    missing: 'Pas de position',
    single: 'Simple',
    float: 'Flottante',
    refining: 'Flottante',
    fixed: 'Fixe',
    standard: 'Standard',
  },
  noSolution: {
    too_few_satellites: {
      title: 'Recherche de satellites',
      message: 'Plus rapide dehors, à ciel ouvert',
    },
    no_ephemeris: {
      title: 'Lecture des orbites des satellites',
      message: 'Environ une minute à ciel ouvert',
    },
    inconsistent_measurements: {
      title: 'Les signaux se contredisent',
      message: 'Éloignez-vous des murs et des arbres',
    },
  },
  noOrbits: {
    title: 'Pas encore d’orbites',
    message:
      'Téléchargez-les (quelques Mo) pour environ deux heures. Votre position n’est pas envoyée.',
    action: 'Télécharger',
    downloading: 'Téléchargement des orbites…',
    failed: 'Orbites non obtenues',
    failures: {
      unreachable: 'Vérifiez votre connexion Internet.',
      timeout: 'Votre connexion est trop lente ici.',
      http_error: 'Le serveur ne les fournit pas pour le moment.',
      corrupted: 'Le fichier téléchargé est illisible.',
      outdated: 'Le fichier n’a aucune orbite à jour. Vérifiez la date et l’heure du téléphone.',
    },
  },
  wrongBase: {
    title: 'Station de base décalée d’environ {{distance}}',
    message: 'La position qu’elle annonce est fausse : ses corrections ne sont pas utilisées.',
    action: 'Changer',
  },
  sky: {
    description: 'Vue du ciel. Satellites utilisés : {{used}} sur {{total}}.',
    count: '{{used}} sur {{total}}',
    satellites: 'satellites',
    used: 'Utilisé',
    unused: 'Non utilisé',
  },
  signal: {
    title: 'Force du signal',
    description:
      '{{name}} : {{used}} sur {{total}} en service, force moyenne {{strength}} décibels-hertz',
  },
  capabilities: {
    phone: 'Ce que fournit ce téléphone',
    external: 'Ce que fournit votre récepteur',
    yes: 'Oui',
    no: 'Non',
    unknown: 'Pas encore',
    rawSignals: 'Signaux bruts',
    dualFrequency: 'Double fréquence',
    carrierPhase: 'Phase de la porteuse',
    navigationMessages: 'Messages de navigation',
    positions: 'Sa propre position (NMEA)',
    accuracyReports: 'Sa précision (GST)',
  },
  stream: {
    off: 'Désactivé',
    connecting: 'Connexion…',
    receiving: 'Reçu · {{age}}',
    reconnecting: 'Reconnexion…',
    failed: 'À vérifier',
  },
  corrections: {
    title: 'Corrections',
    enable: 'Utiliser les corrections',
    description: 'Peut affiner votre position à quelques centimètres. Connexion requise.',
    baseline: 'Distance à la base',
    distantBase: 'Trop loin pour le centimètre. Choisissez un point de montage plus proche.',
    lost: 'Corrections perdues.',
    lostWithAccuracy: 'Corrections perdues. Précision : {{accuracy}}.',
  },
  form: {
    provider: 'Fourni par votre service de corrections',
    host: 'Adresse du caster',
    port: 'Port',
    mountpoint: 'Point de montage',
    user: 'Nom d’utilisateur',
    password: 'Mot de passe',
    passwordHelp: 'Conservé en sécurité sur ce téléphone',
    tls: 'Chiffrer la connexion',
    tlsDescription: 'TLS protège votre mot de passe.',
    sendPosition: 'Envoyer ma position',
    sendPositionDescription: 'Certains réseaux en ont besoin pour choisir une station proche.',
    ephemerisMountpoint: 'Point de montage des orbites',
    ephemerisHelp:
      'Facultatif. Utile si ni le récepteur ni le point de montage ne fournit les orbites (éphémérides).',
    connect: 'Enregistrer et connecter',
    invalidHost: 'Saisissez un nom d’hôte ou une adresse IP.',
    invalidPort: '1 à 65535',
    invalidMountpoint: 'N’utilisez ni espaces ni accents.',
    invalidUser: 'Le nom ne peut pas contenir de deux-points.',
  },
  deleteCaster: {
    action: 'Supprimer ce caster',
    title: 'Supprimer ce caster ?',
    message: 'Son adresse et votre mot de passe seront effacés de ce téléphone.',
  },
  consent: {
    plainText: {
      title: 'Se connecter sans chiffrement ?',
      message:
        'Des tiers sur le réseau pourraient lire votre mot de passe et toute position envoyée à {{host}}, ou modifier les corrections.',
      confirm: 'Se connecter',
    },
    position: {
      title: 'Envoyer votre position ?',
      message:
        '{{host}} recevra votre position exacte toutes les 10 secondes pendant la connexion, pour adapter les corrections.',
      confirm: 'Envoyer',
    },
  },
  mountpoints: {
    action: 'Choisir dans la liste du caster',
    title: 'Points de montage',
    loading: 'Chargement de la liste…',
    search: 'Nom ou ville',
    needsPosition: 'Position requise',
    unsupported: 'Non pris en charge',
    empty: 'Aucun point de montage trouvé. Vous pouvez en saisir un dans le formulaire.',
    more: '{{shown}} affichés sur {{total}}. Recherchez pour trouver les autres.',
  },
  failures: {
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'Les corrections exigent les données mobiles ou le Wi-Fi.',
    },
    unauthorized: {
      title: 'Nom ou mot de passe incorrect',
      message: 'Vérifiez les deux, majuscules comprises.',
    },
    forbidden: {
      title: 'Accès refusé',
      message: 'Demandez à votre fournisseur si votre compte couvre ce point de montage.',
    },
    unknown_mountpoint: {
      title: 'Point de montage introuvable',
      message: 'Vérifiez son nom ou choisissez-en un dans la liste.',
    },
    timeout: {
      title: 'Le caster ne répond pas',
      message: 'Vérifiez le réseau, le port et s’il accepte le chiffrement.',
    },
    unreachable: {
      title: 'Caster injoignable',
      message: 'Vérifiez l’adresse et le port.',
    },
    closed: {
      title: 'La connexion a été fermée',
      message: 'Si cela se répète, vérifiez le port et le chiffrement.',
    },
    tls_handshake: {
      title: 'Ce port n’est pas chiffré',
      message: 'Utilisez le port TLS du fournisseur ou désactivez le chiffrement.',
      action: 'Désactiver',
    },
    certificate: {
      title: 'Identité du caster non vérifiée',
      message: 'Votre mot de passe n’a pas été envoyé. Vérifiez l’adresse et la date du téléphone.',
    },
    caster_error: {
      title: 'Le caster signale une erreur',
      message: 'Il est peut-être saturé. Réessayez plus tard.',
    },
    not_ntrip: {
      title: 'Ce n’est pas un caster',
      message: 'Vérifiez l’adresse et le port, ou identifiez-vous sur le Wi-Fi.',
    },
    no_data: {
      title: 'Connecté, mais rien n’arrive',
      message: 'La station est peut-être en panne ou attend votre position.',
    },
    unusable_data: {
      title: 'Ce flux est inutilisable',
      message:
        'Choisissez un point de montage RTCM\u00A03 avec observations et position de la station.',
    },
    keychain: {
      title: 'Mot de passe illisible',
      message: 'Saisissez-le à nouveau et enregistrez.',
    },
    too_large: {
      title: 'La liste est trop longue',
      message: 'Saisissez le point de montage dans le formulaire.',
    },
  },
  localNetwork: {
    title: 'Pas d’accès au réseau local',
    message: 'Il est nécessaire pour joindre les appareils de votre Wi-Fi.',
  },
  receiver: {
    title: 'Récepteur',
    enable: 'Utiliser un récepteur externe',
    description: 'Son antenne est le moyen fiable d’atteindre le centimètre, sur tout téléphone.',
    host: 'Adresse du récepteur',
    instructions:
      'Rejoignez le même Wi-Fi que le récepteur. Dans ses réglages, activez un serveur TCP en NMEA (GGA, GST et RMC) ou en RTCM\u00A03 (MSM7), au moins une fois par seconde.',
    unreachable: {
      title: 'Le récepteur n’envoie rien',
      message: 'Vérifiez son alimentation, le Wi-Fi, l’adresse et le port.',
    },
    unusable: {
      title: 'Le récepteur n’envoie rien d’exploitable',
      message: 'Redémarrez-le et réglez sa sortie sur NMEA avec GGA, ou RTCM\u00A03 avec MSM7.',
    },
    wifi: 'Wi-Fi',
    wifiTitle: 'Récepteur Wi-Fi',
    enterAddress: 'Saisir une adresse',
    phone: 'Ce téléphone',
    addressDescription: 'D’un récepteur de votre réseau',
    phoneDescription: 'Son antenne intégrée',
    connected: 'Connecté',
    satellites: 'Satellites utilisés : {{value}}',
  },
  noAccuracy: {
    title: 'Le récepteur n’indique pas sa précision',
    message: 'La valeur ~ est seulement indicative. Activez ses trames GST.',
  },
  bluetooth: {
    title: 'Bluetooth',
    searching: 'Recherche…',
    le: 'À proximité',
    spp: 'Associé',
    unreachable: 'Vérifiez qu’il est allumé et proche, et que le Bluetooth est activé.',
    permission: {
      title: 'Trouver les récepteurs proches',
      message: 'L’app doit accéder au Bluetooth.',
    },
    scanning: {
      title: 'Aucun récepteur pour l’instant',
      message: 'Allumez-le. Certains doivent d’abord être associés dans les réglages du téléphone.',
    },
    off: {
      title: 'Le Bluetooth est désactivé',
      message: 'Activez-le dans les réglages du téléphone.',
    },
    unsupported: {
      title: 'Pas de Bluetooth sur ce téléphone',
      message: 'Connectez votre récepteur en Wi-Fi.',
    },
    failed: {
      title: 'La recherche n’a pas démarré',
      message: 'Désactivez puis réactivez le Bluetooth.',
    },
  },
};
