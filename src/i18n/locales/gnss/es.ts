import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  accuracy: 'Precisión',
  needsLocation: 'Las señales de satélite requieren la ubicación precisa.',
  retry: 'Reintentar',
  standardPosition: 'Posición estándar',
  stop: 'Desactivar',
  supported: 'Compatible',
  unsupported: {
    badge: 'Incompatible',
    title: 'Para centímetros hace falta un receptor',
    message:
      'Este teléfono no comparte las señales detalladas de los satélites. Aun así puedes guardar puntos con unos metros de margen.',
  },
  fix: {
    label: 'Tipo de solución: {{name}}',
    none: 'Ninguna',
    missing: 'Sin posición',
    single: 'Simple',
    float: 'Flotante',
    refining: 'Flotante',
    fixed: 'Fija',
    standard: 'Estándar',
  },
  noSolution: {
    too_few_satellites: {
      title: 'Buscando satélites',
      message: 'Es más rápido al aire libre, a cielo abierto',
    },
    no_ephemeris: {
      title: 'Leyendo las órbitas de los satélites',
      message: 'Cerca de un minuto a cielo abierto',
    },
    inconsistent_measurements: {
      title: 'Las señales no coinciden',
      message: 'Aléjate de muros y árboles',
    },
  },
  noOrbits: {
    title: 'Aún no hay órbitas',
    message: 'Descárgalas (unos MB) para unas dos horas. No se envía tu posición.',
    action: 'Descargar',
    downloading: 'Descargando órbitas…',
    failed: 'No se pudieron obtener las órbitas',
    failures: {
      unreachable: 'Revisa tu conexión a internet.',
      timeout: 'Tu conexión es demasiado lenta aquí.',
      http_error: 'El servidor no las ofrece ahora.',
      corrupted: 'No se puede leer el archivo descargado.',
      outdated: 'El archivo no tiene órbitas vigentes. Revisa la fecha y la hora del teléfono.',
    },
  },
  wrongBase: {
    title: 'Estación base desviada unos {{distance}}',
    message: 'La posición que anuncia es errónea, así que no se usan sus correcciones.',
    action: 'Cambiar',
  },
  sky: {
    description: 'Vista del cielo. Satélites en uso: {{used}} de {{total}}.',
    count: '{{used}} de {{total}}',
    satellites: 'satélites',
    used: 'En uso',
    unused: 'Sin usar',
  },
  signal: {
    title: 'Intensidad de señal',
    description:
      '{{name}}: {{used}} de {{total}} en uso, intensidad media de {{strength}} decibelios-hercio',
  },
  capabilities: {
    phone: 'Lo que ofrece este teléfono',
    external: 'Lo que ofrece tu receptor',
    yes: 'Sí',
    no: 'No',
    unknown: 'Aún no',
    rawSignals: 'Señales en bruto',
    dualFrequency: 'Doble frecuencia',
    carrierPhase: 'Fase de la portadora',
    navigationMessages: 'Mensajes de navegación',
    positions: 'Su propia posición (NMEA)',
    accuracyReports: 'Su precisión (GST)',
  },
  stream: {
    off: 'Desactivado',
    connecting: 'Conectando…',
    receiving: 'Recibiendo · {{age}}',
    reconnecting: 'Reconectando…',
    failed: 'Revisa los ajustes',
  },
  corrections: {
    title: 'Correcciones',
    enable: 'Usar correcciones',
    description: 'Pueden afinar tu posición a pocos centímetros. Requieren conexión.',
    baseline: 'Distancia a la base',
    distantBase: 'Demasiado lejos para el centímetro. Elige un punto de montaje más cercano.',
    lost: 'Correcciones perdidas.',
    lostWithAccuracy: 'Correcciones perdidas. Ahora {{accuracy}}.',
  },
  form: {
    provider: 'Datos de tu proveedor de correcciones',
    host: 'Dirección del caster',
    port: 'Puerto',
    mountpoint: 'Punto de montaje',
    user: 'Nombre de usuario',
    password: 'Contraseña',
    passwordHelp: 'Se guarda de forma segura en este teléfono',
    tls: 'Cifrar la conexión',
    tlsDescription: 'TLS protege tu contraseña.',
    sendPosition: 'Enviar mi posición',
    sendPositionDescription: 'Algunas redes la necesitan para elegir una estación cercana.',
    ephemerisMountpoint: 'Punto de montaje de órbitas',
    ephemerisHelp:
      'Opcional. Útil si ni el receptor ni el punto de montaje facilitan las órbitas (efemérides).',
    connect: 'Guardar y conectar',
    invalidHost: 'Escribe un nombre de host o una dirección IP.',
    invalidPort: '1 a 65535',
    invalidMountpoint: 'No uses espacios ni tildes.',
    invalidUser: 'El nombre no puede contener dos puntos.',
  },
  deleteCaster: {
    action: 'Eliminar este caster',
    title: '¿Eliminar este caster?',
    message: 'Su dirección y tu contraseña se borrarán de este teléfono.',
  },
  consent: {
    plainText: {
      title: '¿Conectar sin cifrado?',
      message:
        'Otros en la red podrían leer tu contraseña y la posición que envíes a {{host}}, o alterar las correcciones.',
      confirm: 'Conectar',
    },
    position: {
      title: '¿Enviar tu posición?',
      message:
        '{{host}} recibirá tu posición exacta cada 10 segundos durante la conexión, para adaptar las correcciones.',
      confirm: 'Enviar',
    },
  },
  mountpoints: {
    action: 'Elegir de la lista del caster',
    title: 'Puntos de montaje',
    loading: 'Cargando la lista…',
    search: 'Nombre o localidad',
    needsPosition: 'Requiere tu posición',
    unsupported: 'No compatible',
    empty: 'No hay puntos de montaje. Puedes escribir uno en el formulario.',
    more: 'Se muestran {{shown}} de {{total}}. Busca para ver los demás.',
  },
  failures: {
    offline: {
      title: 'No tienes conexión',
      message: 'Las correcciones requieren datos móviles o wifi.',
    },
    unauthorized: {
      title: 'Usuario o contraseña incorrectos',
      message: 'Revisa ambos, incluidas las mayúsculas.',
    },
    forbidden: {
      title: 'Acceso denegado',
      message: 'Pregunta a tu proveedor si tu cuenta incluye este punto de montaje.',
    },
    unknown_mountpoint: {
      title: 'Punto de montaje no encontrado',
      message: 'Revisa el nombre o elige uno de la lista.',
    },
    timeout: {
      title: 'El caster no responde',
      message: 'Revisa la cobertura, el puerto y si admite cifrado.',
    },
    unreachable: {
      title: 'No se puede acceder al caster',
      message: 'Revisa la dirección y el puerto.',
    },
    closed: {
      title: 'Se cerró la conexión',
      message: 'Si se repite, revisa el puerto y el cifrado.',
    },
    tls_handshake: {
      title: 'Este puerto no tiene cifrado',
      message: 'Usa el puerto TLS de tu proveedor o desactiva el cifrado.',
      action: 'Desactivar',
    },
    certificate: {
      title: 'El caster no acredita su identidad',
      message: 'No se envió tu contraseña. Revisa la dirección y la fecha del teléfono.',
    },
    caster_error: {
      title: 'El caster indica un error',
      message: 'Puede estar saturado. Inténtalo más tarde.',
    },
    not_ntrip: {
      title: 'Eso no es un caster',
      message: 'Revisa la dirección y el puerto, o inicia sesión en el wifi.',
    },
    no_data: {
      title: 'Conectado, pero no llega nada',
      message: 'La estación puede estar caída o esperando tu posición.',
    },
    unusable_data: {
      title: 'Este flujo no se puede usar',
      message: 'Elige un punto de montaje RTCM\u00A03 con observaciones y posición de la estación.',
    },
    keychain: {
      title: 'No se puede leer tu contraseña',
      message: 'Escríbela de nuevo y guarda.',
    },
    too_large: {
      title: 'La lista es demasiado larga',
      message: 'Escribe el punto de montaje en el formulario.',
    },
  },
  localNetwork: {
    title: 'Sin acceso a la red local',
    message: 'Hace falta para llegar a los dispositivos de tu wifi.',
  },
  receiver: {
    title: 'Receptor',
    enable: 'Usar un receptor externo',
    description: 'Su antena es la forma fiable de llegar al centímetro, con cualquier teléfono.',
    host: 'Dirección del receptor',
    instructions:
      'Conéctate al mismo wifi que el receptor. En sus ajustes, activa un servidor TCP con salida NMEA (GGA, GST y RMC) o RTCM\u00A03 (MSM7), al menos una vez por segundo.',
    unreachable: {
      title: 'El receptor no envía nada',
      message: 'Revisa su alimentación, el wifi, la dirección y el puerto.',
    },
    unusable: {
      title: 'El receptor no envía nada utilizable',
      message: 'Reinícialo y configura su salida en NMEA con GGA, o RTCM\u00A03 con MSM7.',
    },
    wifi: 'Wifi',
    wifiTitle: 'Receptor wifi',
    enterAddress: 'Escribir una dirección',
    phone: 'Este teléfono',
    addressDescription: 'De un receptor de tu red',
    phoneDescription: 'Su antena integrada',
    connected: 'Conectado',
    satellites: 'Satélites en uso: {{value}}',
  },
  noAccuracy: {
    title: 'El receptor no indica su precisión',
    message: 'El valor ~ es solo orientativo. Activa sus mensajes GST.',
  },
  bluetooth: {
    title: 'Bluetooth',
    searching: 'Buscando…',
    le: 'Cerca',
    spp: 'Vinculado',
    unreachable: 'Comprueba que está encendido y cerca, y que el Bluetooth está activado.',
    permission: {
      title: 'Busca receptores cercanos',
      message: 'La app necesita acceso al Bluetooth.',
    },
    scanning: {
      title: 'Aún no hay receptores',
      message: 'Enciéndelo. Algunos deben vincularse antes en los ajustes del teléfono.',
    },
    off: {
      title: 'El Bluetooth está desactivado',
      message: 'Actívalo en los ajustes del teléfono.',
    },
    unsupported: {
      title: 'Este teléfono no tiene Bluetooth',
      message: 'Conecta tu receptor por wifi.',
    },
    failed: {
      title: 'La búsqueda no ha empezado',
      message: 'Desactiva y vuelve a activar el Bluetooth.',
    },
  },
};
