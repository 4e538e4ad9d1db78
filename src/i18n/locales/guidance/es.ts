import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  turn: {
    left: '{{angle}} a la izquierda',
    right: '{{angle}} a la derecha',
    ahead: 'Todo recto',
  },
  spokenTurn: {
    left: 'gira {{angle}} a la izquierda',
    right: 'gira {{angle}} a la derecha',
    ahead: 'todo recto',
  },
  onCourse: 'Vas bien',
  spokenOnCourse: 'vas bien',
  head: 'Rumbo {{bearing}}',
  spokenNoHeading: 'aún sin dirección',
  spokenApproximate: 'aproximadamente {{distance}}',
  summary: '{{name}}, {{distance}}, {{instruction}}',
  staleSummary: 'Desde tu última posición: {{name}}, {{distance}}, {{instruction}}',
  noPosition: 'Aún sin posición',
  arrival: {
    title: 'Has llegado',
    message: '{{name}} está en un radio de unos {{distance}}.',
  },
  course: {
    title: 'Según tu sentido de marcha',
    message: 'Girar el teléfono no mueve la flecha.',
  },
  poorCompass: {
    title: 'La flecha puede fallar',
    message: 'Aléjate del metal.',
    action: 'Calibrar',
  },
  noCompass: {
    title: 'Camina para ver la flecha',
    message: 'Este teléfono no tiene brújula.',
  },
  poorFix: {
    title: 'Señal de satélite débil',
    message: 'El error puede ser de {{distance}}.',
  },
};
