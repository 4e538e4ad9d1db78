import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Utilidades',
  link: {
    title: 'Sesión de grupo',
    description: 'Encuentra a tus amigos sin datos móviles',
    active: 'Tu grupo puede ver dónde estás',
  },
  measure: {
    title: 'Medir',
    description: 'Distancia, área, regla y nivel',
  },
  camera: {
    title: 'Vista de cámara',
    description: 'Tus destinos sobre la escena real',
  },
  gnss: {
    title: 'Posición precisa',
    description: 'Satélites, señal y precisión',
  },
  qibla: {
    title: 'Alquibla',
    description: 'La dirección de la Kaaba',
  },
};
