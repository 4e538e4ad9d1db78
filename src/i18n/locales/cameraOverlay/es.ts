import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Vista de cámara',
  permission: 'La cámara sirve para ver tus destinos sobre la escena real.',
  useCompass: 'Usar la brújula',
  noCompass:
    'Este teléfono no sabe hacia dónde apunta su cámara. Aun así, puede guiarte a un destino mientras caminas.',
  locationNeeded: 'Las etiquetas necesitan tu posición exacta.',
  unknownOptics: {
    title: 'Etiquetas más exactas en el centro',
    message: 'Este teléfono no indica el ángulo de su cámara.',
  },
  empty: 'No hay nada que mostrar aquí. Añade un destino o activa más capas.',
  nothingInView: 'No hay nada que mostrar en esta dirección. Mira a tu alrededor.',
  saved: 'Destino añadido: {{name}}',
  peakHeight: '{{height}} de altitud',
  layers: {
    peak: 'Cumbres',
    sun: 'Ruta del Sol',
    moon: 'Ruta de la Luna',
    target: 'Destinos',
    landmark: 'Lugares',
    sky: 'Cielo',
    link: 'Amigos',
  },
  terrain: {
    no_terrain: 'Descargar el mapa de las cumbres',
    no_position: 'Posición poco exacta para las cumbres',
    loading: 'Leyendo el relieve…',
    failed: 'No se puede leer el relieve guardado',
  },
  alignment: {
    hint: 'Arrastra la línea hasta las crestas',
    corrected: 'Rumbo corregido {{angle}}',
    scope: 'Solo en esta vista',
    reset: 'Quitar la corrección',
    left: 'Mover la línea a la izquierda',
    right: 'Mover la línea a la derecha',
  },
  path: {
    previousDay: 'Día anterior',
    nextDay: 'Día siguiente',
    interval: '{{start}}–{{end}}',
    from: 'desde {{start}}',
    until: 'hasta {{end}}',
    spokenApproximate: 'hacia las {{time}}',
    levelHorizon: 'Con horizonte llano. No se conoce el relieve por ese lado.',
    unknown: 'Falta relieve para dar una hora',
    sun: {
      ridge: { rise: 'El Sol supera la cresta', set: 'Sol tras la cresta' },
      level: { rise: 'Salida del Sol', set: 'Puesta del Sol' },
      inView: 'Sol directo {{times}}',
      alwaysClear: 'El Sol no se oculta en todo el día',
      neverClear: 'El Sol queda oculto todo el día',
    },
    moon: {
      ridge: { rise: 'La Luna supera la cresta', set: 'Luna tras la cresta' },
      level: { rise: 'Salida de la Luna', set: 'Puesta de la Luna' },
      inView: 'A la vista {{times}}',
      alwaysClear: 'La Luna no se oculta en todo el día',
      neverClear: 'La Luna queda oculta todo el día',
    },
  },
  offset: {
    left: '{{angle}}\u00A0izquierda',
    right: '{{angle}}\u00A0derecha',
    ahead: 'delante',
    up: '{{angle}}\u00A0arriba',
    down: '{{angle}}\u00A0abajo',
  },
};
