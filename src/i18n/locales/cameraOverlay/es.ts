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
  saved: 'Destino añadido: {{name}}',
  layers: {
    target: 'Destinos',
    landmark: 'Lugares',
    sky: 'Cielo',
    link: 'Amigos',
  },
  offset: {
    left: '{{angle}}\u00A0izquierda',
    right: '{{angle}}\u00A0derecha',
    ahead: 'delante',
    up: '{{angle}}\u00A0arriba',
    down: '{{angle}}\u00A0abajo',
  },
};
