import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Ajustes',
  sections: {
    display: 'Pantalla',
    navigation: 'Orientación',
  },
  themes: {
    system: 'Auto',
    dark: 'Oscuro',
    light: 'Claro',
    night: 'Rojo noche',
  },
  language: 'Idioma',
  units: {
    title: 'Unidades',
    metric: 'Métricas',
    metricDescription: 'Metros y kilómetros',
    imperial: 'Imperiales',
    imperialDescription: 'Pies y millas',
  },
  north: {
    title: 'Norte',
    true: 'Verdadero',
    trueDescription: 'El norte de los mapas',
    magnetic: 'Magnético',
    magneticDescription: 'El que señala una aguja imantada',
  },
  refresh: {
    title: 'Actualizar ubicación',
    auto: 'Automático',
    autoDescription: 'Más rápido al moverte, más lento al parar',
    fixed: 'Intervalo fijo',
    every: 'Cada {{interval}}',
    intervalLabel: 'Intervalo en segundos',
    intervalRange: 'Escribe un número entero de {{minimum}} a {{maximum}}.',
  },
  haptics: 'Vibración',
  measurementCount_one: '{{value}} medida',
  measurementCount_many: '{{value}} de medidas',
  measurementCount_other: '{{value}} medidas',
  coordinates: {
    title: 'Coordenadas',
    decimal: 'Decimales',
    dms: 'Grados, minutos, segundos',
    ddm: 'Grados y minutos',
    utm: 'UTM',
    mgrs: 'MGRS',
    plusCode: 'Plus Code',
  },
  data: {
    title: 'Tus datos',
    detail: 'Se guardan en este teléfono',
  },
  deleteAll: {
    title: 'Eliminar todos los datos',
    question: '¿Eliminar todos los datos?',
    message:
      'Tus datos ({{targets}}, {{tracks}}, {{measurements}}), mapas sin conexión y ajustes se eliminarán de este teléfono. No se puede deshacer.',
    confirm: 'Eliminar todo',
    done: 'Se eliminaron todos los datos',
    doneButFull:
      'Se eliminaron todos los datos. El teléfono sigue demasiado lleno para guardar nada nuevo.',
    failed: 'Algunos datos no se eliminaron',
    failedMessage: 'Inténtalo de nuevo o reinicia antes el teléfono.',
  },
  quarantine: {
    action: 'Empezar de nuevo sin ellos',
    title: '¿Empezar de nuevo?',
    message:
      'La app se abrirá vacía y podrás restaurar una copia. Los datos dañados se apartan en este teléfono, sin eliminarse, pero no volverán a mostrarse.',
    confirm: 'Apartar',
  },
  privacy: {
    title: 'Política de privacidad',
    intro:
      'No hay cuenta, publicidad ni rastreo. Tus datos solo salen de este teléfono como se describe aquí, o cuando los compartes.',
    storage: {
      title: 'En tu teléfono',
      message:
        'Destinos, rutas, medidas, fotos y mapas se guardan solo en esta app, fuera de las copias del teléfono. La ubicación, el movimiento y las imágenes de la cámara se procesan aquí. Con la pantalla apagada, la ubicación solo se usa para algo que hayas iniciado, como una ruta, una guía o una sesión de grupo.',
    },
    internet: {
      title: 'Cuando te conectas',
      message:
        'Ver o descargar un mapa indica la zona a su proveedor, con unos 2 km de margen. Una búsqueda en línea envía ese texto o lugar. Actualizar los satélites no envía nada sobre ti. Un proveedor de correcciones recibe tus credenciales, y tu posición solo si lo aceptas. Todos ven tu dirección de internet.',
    },
    nearby: {
      title: 'Con personas y dispositivos cercanos',
      message:
        'Los miembros de una sesión de grupo reciben tu nombre, posición y señales, cifrados, por wifi. Tu reloj recibe nombres, distancias y direcciones. Un receptor que conectes puede recibir tus correcciones.',
    },
    control: {
      title: 'Tú tienes el control',
      message:
        'Tus datos se conservan hasta que los elimines. «Eliminar todos los datos», en Ajustes, lo borra todo, incluidas las contraseñas. Puedes retirar cualquier permiso en los ajustes del teléfono.',
    },
    ar: {
      title: 'Medición y seguimiento con la cámara',
      message:
        'Usan los Servicios de Google Play para RA (ARCore). Google recoge identificadores y datos de uso y diagnóstico según su propia política.',
    },
    contact: '¿Dudas? El contacto del desarrollador está en la ficha de la app en la tienda.',
  },
  about: {
    title: 'Información y créditos',
    version: 'Versión {{version}}',
    privacyTitle: 'Sin cuenta, anuncios ni rastreo',
    privacyMessage:
      'La app solo se conecta para lo que abres: mapas, búsqueda de lugares, actualización de satélites y correcciones.',
    credits: 'Datos y fuentes',
    licenseTerms: 'Texto de las licencias',
    licenses: 'Licencias de código abierto',
    publicDomain: 'Dominio público',
    subjects: {
      streetMap: 'Mapa de calles',
      worldOutline: 'Contorno del mundo',
      cities: 'Ciudades',
      countryNames: 'Nombres de países',
      landmarks: 'Monumentos, montañas y lugares sagrados',
      placeSearch: 'Búsqueda de lugares en línea',
      magneticModel: 'Norte magnético',
      geoid: 'Nivel del mar',
      stars: 'Estrellas y cielo profundo',
      satellites: 'Órbitas de satélites',
      timeZones: 'Zonas horarias',
      fonts: 'Fuentes e iconos',
      skyPhotographs: 'Fotos del cielo (editadas)',
    },
  },
};
