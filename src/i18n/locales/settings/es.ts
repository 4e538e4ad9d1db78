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
    failed: 'Algunos datos no se eliminaron',
  },
  quarantine: {
    action: 'Empezar de nuevo sin ellos',
    title: '¿Empezar de nuevo?',
    message:
      'La app se abrirá vacía y podrás restaurar una copia. Los datos dañados se apartan en este teléfono, sin eliminarse, pero no volverán a mostrarse.',
    confirm: 'Apartar',
  },
  about: {
    title: 'Información y créditos',
    version: 'Versión {{version}}',
    privacyTitle: 'Sin cuenta, anuncios ni rastreo',
    privacyMessage:
      'La app solo se conecta para lo que abres: mapas, búsqueda de lugares, actualización de satélites y correcciones. En Android, la RA la proporciona Google.',
    credits: 'Datos y fuentes',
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
