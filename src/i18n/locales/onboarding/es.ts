import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  step: '{{number}} de {{total}}',
  language: {
    title: 'Encuentra tu camino,\ncon o sin cobertura',
    message: 'Sin cuenta ni anuncios. Elige tu idioma.',
    label: 'Idioma',
    names: {
      en: 'Inglés',
      ar: 'Árabe',
      fr: 'Francés',
      es: 'Español',
    },
  },
  wayBack: {
    title: 'Vuelve sobre tus pasos,\nincluso bajo tierra',
    message: 'Sin señal, la app sigue tus pasos.',
    car: {
      title: '¿Aparcas bajo tierra?',
      message: 'Junto al coche, toca «{{action}}» y luego «{{confirmation}}».',
    },
    trip: {
      title: '¿Te quedarás sin cobertura?',
      message: 'Descarga el mapa en {{tab}}, en «{{screen}}».',
    },
    next: 'Entendido',
  },
  permissions: {
    title: 'Tus lugares se quedan\nen tu teléfono',
    message: 'No se comparte nada si tú no quieres.',
    neededNow: 'Necesario ahora',
    neededLater: 'Se piden solo cuando los necesites',
    location: {
      title: 'Ubicación',
      purpose: 'Para distancias, norte verdadero y cielo',
    },
    camera: {
      title: 'Cámara',
      purpose: 'Para medir, escanear y ver etiquetas',
    },
    activity: {
      title: 'Actividad física',
      purpose: 'Para contar tus pasos en interiores',
    },
    nearbyDevices: {
      title: 'Dispositivos cercanos',
      purpose: 'Para ver dónde están tus amigos',
    },
    allow: 'Permitir ubicación',
    skip: 'Ahora no',
  },
  calibration: {
    title: 'Calibrar la brújula',
    progress: 'Progreso de la calibración',
    percentSign: '%',
    spokenPercent: '{{value}} por ciento',
    hints: {
      start: 'Empieza con giros amplios y lentos',
      middle: 'Inclínalo en todas las direcciones',
      end: 'Sigue, ya casi está',
      complete: 'Todo listo',
    },
    collecting: {
      title: 'Dibuja un ocho\ncon tu teléfono',
      message: 'Aléjate de coches, imanes y metales.',
    },
    succeeded: {
      title: 'Tu brújula\nestá calibrada',
      message: 'La app te avisará si hay que repetirlo.',
    },
    rejected: {
      title: 'Algo ha alterado la brújula',
      message:
        'Aléjate del metal y quita la funda si tiene imán. Repítelo inclinando el teléfono en todas las direcciones.',
    },
    noMagnetometer: {
      title: 'Este teléfono no tiene brújula',
      message: 'No hay nada que calibrar. Los satélites indican tu dirección mientras caminas.',
    },
    systemOnly: {
      title: 'Este teléfono se calibra solo',
      message: 'Dibuja varios ochos con él, lejos del metal. La app no puede medir el progreso.',
    },
    skip: 'Omitir por ahora',
  },
  finish: 'Abrir la brújula',
};
