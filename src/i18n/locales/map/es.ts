import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  yourPosition: 'Tu posición',
  droppedPin: 'Marcador colocado',
  pinHint: 'Mantén pulsado para poner un marcador.',
  scale: 'Escala: {{distance}}',
  controls: {
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    recenter: 'Volver a centrar el mapa',
    dropPin: 'Poner un marcador en el centro del mapa',
  },
  noTiles: {
    offline: 'No hay mapa sin conexión',
    slow: 'El callejero no se ha cargado',
    uncovered: 'Aquí no hay callejero',
    pinsWork: 'Aún puedes poner un marcador.',
    action: 'Mapas',
  },
  unavailable: { title: 'Mapa no disponible', message: 'Todo lo demás sigue funcionando.' },
  offlineMaps: {
    title: 'Mapas sin conexión',
    add: 'Añadir un mapa',
    adding: 'Añadiendo el mapa',
    addingMessage: 'Un archivo grande puede tardar unos minutos.',
    added: 'Se ha añadido «{{name}}»',
    emptyTitle: 'Calles, aun sin cobertura',
    emptyMessage:
      'Añade un archivo de mapa (.pmtiles) de tu zona para ver todas las calles sin conexión.',
    help: 'Los archivos de mapa son gratuitos en protomaps.com. Se quedan en este teléfono y no forman parte de las copias de seguridad.',
    megabytes: '{{size}} MB',
    gigabytes: '{{size}} GB',
    detail: {
      streets: 'Todas las calles',
      roads: 'Ciudades y carreteras',
      overview: 'Vista general',
    },
    deleteLabel: 'Eliminar {{name}}',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage: 'Se liberarán {{size}}. Tus destinos y rutas se conservan.',
    errorTitle: 'No se ha añadido el mapa',
    errors: {
      unsupported_format: 'No es un archivo de mapa. Elige uno que termine en .pmtiles.',
      unsupported_version:
        'Este archivo usa otra versión del formato. Elige un archivo PMTiles de la versión 3.',
      truncated: 'Este archivo está incompleto. Vuelve a descargarlo.',
      corrupted: 'Este archivo está dañado. Vuelve a descargarlo.',
      unsupported_compression:
        'La compresión de este archivo no es compatible. Elige uno creado con gzip.',
      unsupported_content:
        'Este archivo no contiene un mapa que se pueda mostrar. Elige un mapa de Protomaps, de OpenMapTiles o de imágenes.',
      duplicate: 'Ya has añadido este mapa.',
      too_large: 'Este archivo es demasiado grande. El límite es de {{maximum}}.',
    },
  },
};
