import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  tabs: { host: 'Crear', join: 'Unirse' },
  name: { label: 'Tu nombre, como lo verán tus amigos', required: 'Escribe primero tu nombre.' },
  host: {
    title: 'Mantén unido a tu grupo',
    message: 'Mira dónde están tus amigos por wifi, sin datos móviles y sin cuenta.',
    ownNetwork: 'Crear una red wifi',
    ownNetworkDetail: 'Para sitios cuyo wifi aísla los teléfonos. Es automático si no hay wifi.',
    action: 'Empezar la sesión',
  },
  join: {
    tapTitle: 'Toca el teléfono del anfitrión',
    tapMessage: 'o escribe el código de su pantalla',
    codeTitle: 'Escribe el código del anfitrión',
    codeMessage: 'Este teléfono no puede unirse con un toque.',
    nfcOffMessage: 'O activa el NFC y toca su teléfono.',
    readTag: 'Unirse con un toque',
    codeLabel: 'Código de sesión de seis dígitos',
    wrongCode: 'El código no coincide. Compruébalo en la pantalla del anfitrión.',
    scan: 'Escanear su código',
    action: 'Unirse',
    notAnInvitation: 'No es una invitación a una sesión',
    scanHint: 'Apunta al código QR del anfitrión',
    scanHelp: 'Pide al anfitrión que muestre su sesión.',
  },
  nfc: {
    turnOn: 'Activar NFC',
    readFailed: 'El toque no funcionó. Repítelo sin mover los teléfonos.',
  },
  progress: {
    preparing: { title: 'Preparando', message: 'Configurando el wifi. Puede tardar un momento.' },
    joining: { title: 'Buscando la sesión', message: 'Quédate cerca del anfitrión.' },
    leaving: { title: 'Terminando la sesión', message: 'Tu posición ya no se comparte.' },
  },
  turnOnWifi: 'Activar wifi',
  chooseWifi: 'Elegir wifi',
  failures: {
    local_network_denied: {
      title: 'Permite el acceso a la red local',
      message: 'Sirve para llegar por wifi a los teléfonos de tus amigos. Nada sale a internet.',
    },
    nearby_devices_denied: {
      title: 'Permite los dispositivos cercanos',
      message:
        'Así los teléfonos se conectan directamente donde no hay wifi. Los más antiguos piden la ubicación exacta.',
    },
    wifi_off: {
      title: 'El wifi está desactivado',
      message: 'Los teléfonos se encuentran por wifi, sin internet ni datos móviles.',
    },
    no_wifi_to_host: {
      title: 'No hay wifi que compartir',
      message:
        'Este teléfono no puede crear una red. Activa el wifi y conéctate a una, o deja que cree la sesión alguien cuyo teléfono sí pueda.',
    },
    no_wifi_to_join: {
      title: 'Conéctate primero al wifi del anfitrión',
      message:
        'Si creó una red, el nombre y la contraseña están en su pantalla. Al escanear su código te conectas a ella.',
    },
    create_network_failed: {
      title: 'No se pudo crear la red',
      message:
        'Desactiva el punto de acceso y el envío de pantalla, y comprueba que la ubicación está activada.',
    },
    join_network_failed: {
      title: 'No se pudo entrar en la red del anfitrión',
      message:
        'Acércate y comprueba que el wifi está activado. Puede que su teléfono haya llegado al límite, a menudo 8 teléfonos.',
    },
    other_network: {
      title: 'El anfitrión está en otro wifi',
      message: 'Conéctate a la misma red que su teléfono.',
    },
    not_found: {
      title: 'No se encontró ninguna sesión',
      message:
        'Comprueba que estás en el wifi del anfitrión. Algunas redes ocultan las sesiones: prueba a escanear su código.',
    },
    not_inviting: {
      title: 'El código no está activo',
      message:
        'Un código solo funciona mientras está en pantalla. Pide a tu amigo que lo muestre de nuevo.',
    },
    expired_invitation: {
      title: 'Esa sesión ha terminado',
      message: 'Pide a tu amigo que muestre su código actual.',
    },
    unreachable: {
      title: 'No se llega al anfitrión',
      message:
        'Puede que este wifi aísle los teléfonos. Pide a alguien cuyo teléfono ofrezca «Crear una red wifi» que empiece con esa opción.',
    },
    other_version: {
      title: 'Las apps no coinciden',
      message: 'El otro teléfono tiene otra versión. Actualiza la app en los dos.',
    },
    full: {
      title: 'La sesión está llena',
      message: 'Ya hay {{maximum}} personas con el anfitrión. Podrás unirte cuando alguien salga.',
    },
    unexpected: {
      title: 'La sesión no ha empezado',
      message: 'Comprueba que el wifi está activado y vuelve a intentarlo.',
    },
  },
  status: { sharing: 'En directo', interrupted: 'En pausa' },
  invitation: {
    codeLabel: 'Código de sesión',
    codeHint: 'Se escribe o se escanea.\nSin datos móviles.',
    scanTitle: 'Escanear para unirse',
    scanHint: 'También conecta a tus amigos a este wifi.',
    lockedTitle: 'Código desactivado',
    lockedHint: 'Demasiados intentos fallidos. Aún se puede escanear.',
    renew: 'Renovar',
    enlarge: 'Ampliar el código QR',
    sheetHint: 'Quien lo escanee podrá ver al grupo.',
    tapTitle: 'O junta los teléfonos',
    tapHint: 'Por la parte de atrás',
    nfcOffHint: 'Así podrán unirse con un toque',
    networkHint: 'Para escribir el código, hay que entrar antes en este wifi.',
    networkName: 'Nombre del wifi',
    passphrase: 'Contraseña',
    show: 'Invitar',
    showRadar: 'Ver el radar',
  },
  peers: {
    title: 'Contigo',
    total: '{{current}} de {{total}} al alcance',
    waiting: 'Esperando a tus amigos',
    waitingHint: 'Aparecerán aquí al unirse',
    lostTitle: 'Fuera de alcance',
    lostDetail: 'Últimas posiciones conocidas',
    lastSeen: 'Contacto {{age}}',
    fixAge: 'Posición de {{age}}',
    noFix: 'Sin posición',
    updated: 'Actualizado {{age}}',
  },
  meetingPoint: {
    title: 'Punto de encuentro',
    send: 'Enviar un punto de encuentro',
    sendHint: 'Todos sabrán cómo llegar',
    change: 'Cambiar el punto de encuentro',
    sender: 'De {{name}}',
    pending: 'Aún sin enviar',
    here: 'Donde estoy ahora',
    save: 'Guardar como destino',
    saved: 'Se guardó {{name}}',
  },
  range: {
    title: 'El wifi alcanza unos {{distance}} al aire libre',
    message: 'Menos entre multitudes y en interiores. Más allá, ves la última posición.',
  },
  signals: {
    kinds: {
      come_to_me: 'Ven aquí',
      on_my_way: 'Voy para allá',
      wait_for_me: 'Espérame',
    },
    send: 'Enviar una señal',
    sendShort: 'Señal',
    toAll: 'Señal para todos',
    toOne: 'Señal para {{name}}',
    everyone: 'Todos',
    hint: 'Se envía con un toque. Quien esté fuera de alcance la recibirá al volver.',
    receiptCount: 'Recibida por {{current}} de {{total}}',
    received: 'Recibida',
    pending: 'Pendiente',
    summary: '{{name}}: {{signal}}',
    navigate: 'Guiarme',
  },
  alerts: {
    sentAt: 'Hora de envío: {{time}}',
    lostOne: 'Se perdió el contacto con {{name}}',
    lostSeveral: 'Se perdió el contacto con {{total}} amigos',
    position: 'Última posición: {{distance}} {{direction}} ({{time}})',
    positionHere: 'Última posición: cerca de ti ({{time}})',
    positionTime: 'Hora de la última posición: {{time}}',
  },
  privacy: 'Solo te ven las personas de esta sesión.',
  locationNeeded: 'Tus amigos no ven dónde estás.',
  problems: {
    network_ended: {
      title: 'La red del grupo se ha cerrado',
      message: 'Entra en el mismo wifi que los demás o crea otra sesión.',
    },
    wifi_off: {
      title: 'El wifi está desactivado',
      message: 'Volverás a compartir al activarlo.',
    },
    no_wifi: {
      title: 'Sin conexión wifi',
      message: 'Volverás a compartir cuando haya cobertura.',
    },
    reconnecting: { title: 'Reconectando', message: 'Ahora no hay nadie al alcance.' },
    turnOn: 'Activar',
    chooseWifi: 'Elegir',
    notifications: {
      title: 'Notificaciones desactivadas',
      message: 'No verás las señales con el teléfono bloqueado.',
    },
    background: {
      title: 'Mantén la app abierta',
      message: 'No se comparte con la pantalla apagada.',
    },
  },
  showCompass: 'Ver en la brújula',
  end: {
    action: 'Salir',
    title: '¿Salir de esta sesión?',
    message: 'Dejarás de compartir y de ver a tus amigos. Ellos seguirán conectados entre sí.',
    ownerMessage:
      'Tus amigos usan la red wifi de este teléfono, así que también dejarán de verse entre sí.',
  },
  events: {
    joined: '{{name}} se ha unido',
    left: '{{name}} ha salido de la sesión',
    resumed: 'Sesión reanudada. Tus amigos al alcance pueden verte.',
    expired: 'Tu sesión terminó tras 24 horas sin contacto.',
    save_failed: 'No se pudo guardar la sesión. No se reanudará si se cierra la app.',
    delete_failed: 'No se pudo borrar la sesión guardada. Sal de nuevo si se reanuda.',
    'meeting-point': '{{name}} ha enviado un punto de encuentro',
  },
  notification: 'Las personas de la sesión ven dónde estás.',
  follow: {
    outdated: 'La flecha señala su última posición.',
    noFix: {
      title: '{{name}} no tiene posición',
      message: 'La guía empezará en cuanto su teléfono la encuentre.',
    },
    gone: { title: 'Ya no se comparte', message: 'Tu amigo ha salido o la sesión ha terminado.' },
  },
};
