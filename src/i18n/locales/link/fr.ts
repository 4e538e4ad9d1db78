import type { Translation } from '../../Translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  tabs: { host: 'Créer', join: 'Rejoindre' },
  name: { label: 'Votre nom, vu par vos amis', required: 'Saisissez d’abord votre nom.' },
  host: {
    title: 'Restez groupés',
    message: 'Voyez où sont vos amis par Wi-Fi, sans données mobiles ni compte.',
    ownNetwork: 'Créer un réseau Wi-Fi',
    ownNetworkDetail:
      'Si le Wi-Fi du lieu isole les téléphones. Automatique quand il n’y a pas de Wi-Fi.',
    action: 'Démarrer la session',
  },
  join: {
    tapTitle: 'Touchez le téléphone de l’hôte',
    tapMessage: 'ou saisissez le code qu’il affiche',
    codeTitle: 'Saisissez le code de l’hôte',
    codeMessage: 'Ce téléphone n’a pas le sans-contact.',
    nfcOffMessage: 'Ou activez le NFC et touchez son téléphone.',
    readTag: 'Rejoindre sans contact',
    codeLabel: 'Code de session à six chiffres',
    wrongCode: 'Ce code ne correspond pas. Vérifiez-le sur l’écran de l’hôte.',
    scan: 'Scanner son code',
    action: 'Rejoindre',
    notAnInvitation: 'Ce n’est pas une invitation à une session',
    scanHint: 'Visez le code QR de l’hôte',
    scanHelp: 'Demandez à l’hôte d’afficher sa session.',
  },
  nfc: {
    turnOn: 'Activer le NFC',
    readFailed: 'La lecture a échoué. Réessayez sans bouger les téléphones.',
  },
  progress: {
    preparing: {
      title: 'Préparation',
      message: 'Configuration du Wi-Fi. Cela peut prendre un instant.',
    },
    joining: { title: 'Recherche de la session', message: 'Restez près de l’hôte.' },
    leaving: { title: 'Fin de la session', message: 'Votre position n’est plus partagée.' },
  },
  turnOnWifi: 'Activer le Wi-Fi',
  chooseWifi: 'Choisir un Wi-Fi',
  failures: {
    local_network_denied: {
      title: 'Autorisez le réseau local',
      message:
        'Il permet de joindre les téléphones de vos amis par Wi-Fi. Rien ne passe par Internet.',
    },
    nearby_devices_denied: {
      title: 'Autorisez les appareils à proximité',
      message:
        'Les téléphones peuvent alors se connecter directement, sans Wi-Fi existant. Les plus anciens demandent la position exacte.',
    },
    wifi_off: {
      title: 'Le Wi-Fi est désactivé',
      message: 'Les téléphones se trouvent par Wi-Fi, sans Internet ni données mobiles.',
    },
    no_wifi_to_host: {
      title: 'Aucun Wi-Fi à partager',
      message:
        'Ce téléphone ne peut pas créer de réseau. Activez le Wi-Fi et connectez-vous, ou laissez un ami dont le téléphone le peut créer la session.',
    },
    no_wifi_to_join: {
      title: 'Rejoignez d’abord le Wi-Fi de l’hôte',
      message:
        'S’il a créé un réseau, son nom et son mot de passe sont sur son écran. Scanner son code vous y connecte.',
    },
    create_network_failed: {
      title: 'Impossible de créer un réseau',
      message:
        'Désactivez le partage de connexion et la diffusion d’écran, et vérifiez que la localisation est activée.',
    },
    join_network_failed: {
      title: 'Réseau de l’hôte inaccessible',
      message:
        'Rapprochez-vous et vérifiez que le Wi-Fi est activé. Son téléphone a peut-être atteint sa limite, souvent 8 appareils.',
    },
    other_network: {
      title: 'L’hôte est sur un autre Wi-Fi',
      message: 'Connectez-vous au même réseau que son téléphone.',
    },
    not_found: {
      title: 'Aucune session trouvée',
      message:
        'Vérifiez que vous êtes sur le Wi-Fi de l’hôte. Certains réseaux masquent les sessions : scannez alors son code.',
    },
    not_inviting: {
      title: 'Le code n’est pas actif',
      message:
        'Un code ne fonctionne que tant qu’il est à l’écran. Demandez à votre ami de l’afficher à nouveau.',
    },
    expired_invitation: {
      title: 'Cette session est terminée',
      message: 'Demandez à votre ami d’afficher son code actuel.',
    },
    unreachable: {
      title: 'Hôte injoignable',
      message:
        'Ce Wi-Fi isole peut-être les téléphones. Demandez à un ami dont le téléphone le permet de démarrer avec « Créer un réseau Wi-Fi ».',
    },
    other_version: {
      title: 'Vos applis diffèrent',
      message: 'L’autre téléphone a une version différente. Mettez l’appli à jour sur les deux.',
    },
    full: {
      title: 'La session est complète',
      message:
        '{{maximum}} personnes accompagnent déjà l’hôte. Vous pourrez la rejoindre après un départ.',
    },
    unexpected: {
      title: 'La session n’a pas démarré',
      message: 'Vérifiez que le Wi-Fi est activé, puis réessayez.',
    },
  },
  status: { sharing: 'En direct', interrupted: 'En pause' },
  invitation: {
    codeLabel: 'Code de session',
    codeHint: 'À saisir ou à scanner.\nSans données mobiles.',
    scanTitle: 'Scanner pour rejoindre',
    scanHint: 'Il connecte aussi vos amis à ce Wi-Fi.',
    lockedTitle: 'Code désactivé',
    lockedHint: 'Trop d’essais erronés. Le scan fonctionne encore.',
    renew: 'Renouveler',
    enlarge: 'Agrandir le code QR',
    sheetHint: 'Toute personne qui le scanne voit le groupe.',
    tapTitle: 'Ou rapprochez les téléphones',
    tapHint: 'Tenez-les dos à dos',
    nfcOffHint: 'Vos amis pourront rejoindre sans contact',
    networkHint: 'Pour saisir le code, il faut d’abord rejoindre ce Wi-Fi.',
    networkName: 'Nom du Wi-Fi',
    passphrase: 'Mot de passe',
    show: 'Inviter',
    showRadar: 'Voir le radar',
  },
  peers: {
    title: 'Avec vous',
    total: '{{current}} sur {{total}} à portée',
    waiting: 'En attente de vos amis',
    waitingHint: 'Ils apparaîtront ici en arrivant',
    lostTitle: 'Hors de portée',
    lostDetail: 'Dernières positions connues',
    lastSeen: 'Contact {{age}}',
    fixAge: 'Position {{age}}',
    noFix: 'Pas de position',
    updated: 'Mis à jour {{age}}',
  },
  meetingPoint: {
    title: 'Rendez-vous',
    send: 'Envoyer un rendez-vous',
    sendHint: 'Chacun y sera guidé',
    change: 'Changer de rendez-vous',
    sender: 'Envoyé par {{name}}',
    pending: 'Pas encore envoyé',
    here: 'Là où je suis',
    save: 'Enregistrer comme repère',
    saved: 'Repère enregistré : {{name}}',
  },
  range: {
    title: 'Le Wi-Fi porte à environ {{distance}} à découvert',
    message: 'Moins dans la foule et en intérieur. Au-delà, vous voyez la dernière position.',
  },
  signals: {
    kinds: {
      come_to_me: 'Rejoins-moi',
      on_my_way: 'J’arrive',
      wait_for_me: 'Attends-moi',
    },
    send: 'Envoyer un signal',
    sendShort: 'Signal',
    toAll: 'Signal pour tous',
    toOne: 'Signal pour {{name}}',
    everyone: 'Tous',
    hint: 'Un appui suffit. Vos amis hors de portée le recevront à leur retour.',
    receiptCount: 'Reçu par {{current}} sur {{total}}',
    received: 'Reçu',
    pending: 'En attente',
    summary: '{{name}} : {{signal}}',
    navigate: 'Me guider',
  },
  alerts: {
    sentAt: 'Envoyé à {{time}}',
    lostOne: 'Contact perdu avec {{name}}',
    lostSeveral: 'Contact perdu avec {{total}} amis',
    position: 'Dernière position : {{distance}} {{direction}}, à {{time}}',
    positionHere: 'Dernière position : près de vous, à {{time}}',
    positionTime: 'Dernière position à {{time}}',
  },
  privacy: 'Seuls les membres de cette session vous voient.',
  locationNeeded: 'Vos amis ne voient pas où vous êtes.',
  problems: {
    network_ended: {
      title: 'Le réseau du groupe est fermé',
      message: 'Rejoignez un même Wi-Fi pour vous reconnecter, ou créez une autre session.',
    },
    wifi_off: {
      title: 'Le Wi-Fi est désactivé',
      message: 'Le partage reprendra dès qu’il sera activé.',
    },
    no_wifi: {
      title: 'Pas de connexion Wi-Fi',
      message: 'Le partage reprendra à portée du réseau.',
    },
    reconnecting: { title: 'Reconnexion', message: 'Personne n’est à portée pour le moment.' },
    turnOn: 'Activer',
    chooseWifi: 'Choisir',
    notifications: {
      title: 'Notifications désactivées',
      message: 'Aucun signal ne vous alertera si le téléphone est verrouillé.',
    },
    background: {
      title: 'Gardez l’appli ouverte',
      message: 'Le partage s’interrompt quand l’écran est éteint.',
    },
  },
  showCompass: 'Voir la boussole',
  end: {
    action: 'Quitter',
    title: 'Quitter cette session ?',
    message:
      'Vous ne partagerez plus votre position et ne verrez plus vos amis. Ils restent connectés entre eux.',
    ownerMessage:
      'Vos amis utilisent le réseau Wi-Fi de ce téléphone : ils ne se verront plus entre eux.',
  },
  events: {
    joined: '{{name}} a rejoint la session',
    left: '{{name}} a quitté la session',
    resumed: 'Session reprise. Vos amis à portée vous voient.',
    expired: 'Votre session a pris fin après 24 heures sans contact.',
    save_failed: 'Session non enregistrée. Elle ne reprendra pas si l’appli se ferme.',
    delete_failed:
      'Impossible d’effacer la session enregistrée. Quittez-la de nouveau si elle reprend.',
    'meeting-point': '{{name}} a envoyé un point de rendez-vous',
  },
  notification: 'Les membres de la session voient où vous êtes.',
  follow: {
    outdated: 'La flèche indique sa dernière position.',
    noFix: {
      title: '{{name}} n’a pas de position',
      message: 'Le guidage commencera dès que son téléphone en aura une.',
    },
    gone: {
      title: 'Partage terminé',
      message: 'Votre ami a quitté la session, ou elle est terminée.',
    },
  },
};
