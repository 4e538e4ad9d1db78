import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Satélites',
  open: 'Todos los pasos y actualizaciones',
  all: 'Dónde están ahora',
  age: {
    underOneDay: 'Datos de hace menos de un día',
    days_one: 'Datos de hace {{count}} día',
    days_many: 'Datos de hace {{count}} días',
    days_other: 'Datos de hace {{count}} días',
    date: 'Datos del {{date}}',
    outdated: '{{age}} · antiguos',
  },
  fresh: {
    message: 'Las órbitas cambian: actualízalas cada semana.',
  },
  stale: {
    title: 'Las órbitas tienen más de 14 días',
    message: 'Los pasos pueden variar varios minutos.',
  },
  introduction: {
    title: 'Mira cuándo pasan los satélites',
    message:
      'Las órbitas de este teléfono son demasiado antiguas. Actualízalas para encontrar la Estación Espacial y los demás.',
  },
  expired: {
    title: 'Las órbitas son demasiado antiguas',
    message: 'Actualiza para ver posiciones y pasos.',
  },
  decayed: {
    title: 'No hay posición para este satélite',
    message: 'Puede que haya reentrado en la atmósfera.',
  },
  omitted: 'Omitidos por tener más de 30 días: {{value}}.',
  privacy: 'Los datos vienen de CelesTrak y no se envía tu ubicación.',
  update: 'Actualizar',
  import: 'Importar',
  updating: 'Descargando órbitas',
  importing: 'Leyendo el archivo',
  stored_one: '{{value}} órbita cargada',
  stored_many: '{{value}} órbitas cargadas',
  stored_other: '{{value}} órbitas cargadas',
  offline: {
    title: 'Actualizar requiere conexión',
    message: 'Aún puedes importar un archivo OMM o TLE.',
  },
  unusable: {
    title: 'Esas órbitas no sirven',
    message:
      'Su fecha dista más de 30 días de hoy. Consigue otras más recientes o revisa la fecha del teléfono.',
  },
  tooSoon: 'Es pronto para actualizar',
  updateFailed: 'Sin actualizar · se conservan tus órbitas',
  importFailed: 'Sin importar · se conservan tus órbitas',
  saveFailed: 'No se pudieron guardar las órbitas nuevas',
  updateErrors: {
    too_soon: 'CelesTrak limita la frecuencia de las consultas. Próximo intento posible: {{time}}.',
    unreachable: 'No se pudo conectar con CelesTrak. Revisa tu conexión y reinténtalo.',
    timeout: 'CelesTrak tardó demasiado en responder. Próximo intento posible: {{time}}.',
    rate_limited:
      'CelesTrak recibió demasiadas consultas de tu red. Próximo intento posible: {{time}}.',
    http_error: 'CelesTrak tiene un problema. Próximo intento posible: {{time}}.',
    invalid_response: 'La descarga llegó dañada. Próximo intento posible: {{time}}.',
  },
  fileErrors: {
    too_large: 'El archivo supera los {{megabytes}} MB. Elige un grupo más pequeño.',
    too_many_satellites: 'Serían más de {{maximum}} satélites. Elige un grupo más pequeño.',
    not_utf8: 'El archivo no es texto UTF-8. Guárdalo como UTF-8.',
    empty: 'El archivo está vacío.',
    unsupported_format: 'El archivo no tiene órbitas en formato OMM JSON, OMM CSV ni TLE.',
    malformed: 'El JSON está dañado o incompleto. Descárgalo de nuevo.',
    missing_columns: 'Falta la columna {{field}}.',
    invalid_row: 'La fila {{entryNumber}} no tiene tantas celdas como el encabezado.',
    invalid_field: '{{field}} falta o no es válido en la entrada {{entryNumber}}.',
    invalid_epoch:
      'En la entrada {{entryNumber}}, EPOCH debe escribirse como 2027-01-31T19:04:05, con segundos.',
    invalid_tle_line:
      'La línea {{entryNumber}} está dañada o incompleta. Descarga el archivo de nuevo.',
  },
  saveHint: 'Puede que el teléfono esté lleno. Libera espacio y reinténtalo.',
  passes: {
    day: 'También en las próximas 24 horas',
    week: 'Pasos visibles en los próximos 7 días',
    limited: 'Primeros {{maximum}} satélites',
    next: 'Próximo paso {{time}}',
    peak: 'Hasta {{angle}}',
    path: '{{from}} a {{to}}',
    spokenPath: 'de {{from}} a {{to}}, hasta {{angle}} de altura',
    searching: 'Buscando pasos',
    none: 'Ningún paso visible',
    noneSoon: 'Ningún paso visible en 3 días',
    explanation: 'Un satélite se ve cuando el Sol lo ilumina y tu cielo está oscuro.',
    tooHigh: 'Orbita demasiado alto para verlo sin telescopio.',
    stages: {
      start: 'Aparece',
      peak: 'Punto más alto',
      end: 'Desaparece',
    },
    staleFlag: 'incierto',
    countdown: {
      start: '{{name}} aparece en',
      end: '{{name}} se ve durante',
      over: '{{name}}: paso terminado',
    },
  },
};
