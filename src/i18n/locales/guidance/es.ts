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
  roughlyOnCourse: 'Más o menos por aquí',
  spokenRoughlyOnCourse: 'más o menos por aquí',
  head: 'Rumbo {{bearing}}',
  spokenNoHeading: 'aún sin dirección',
  spokenApproximate: 'aproximadamente {{distance}}',
  summary: '{{name}}, {{distance}}, {{instruction}}',
  staleSummary: 'Desde tu última posición: {{name}}, {{distance}}, {{instruction}}',
  stepSummary: 'Según tus pasos: {{name}}, {{distance}}, {{instruction}}',
  lastLeg: 'A {{distance}}, {{bearing}}, de tu última posición',
  noPosition: 'Aún sin posición',
  arrived: {
    title: 'Has llegado',
    message: '{{name}} está en un radio de unos {{distance}}.',
  },
  nearby: {
    title: 'En esta zona',
    message: '{{name}} debería estar a menos de {{distance}}.',
  },
  noSignal: {
    title: 'Sin señal',
    message: 'Sal a cielo abierto para encontrar {{name}}.',
  },
  steps: {
    title: 'Sin señal: siguiendo tus pasos',
    message: 'Tu posición puede desviarse {{distance}}.',
  },
  poorDestination: {
    title: 'Esta marca es aproximada',
    message: 'El lugar puede estar a {{distance}} de ella.',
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
  carried: {
    title: 'Camina para obtener una dirección',
    message: 'O sostén el teléfono plano frente a ti.',
  },
  poorFix: {
    title: 'Señal de satélite débil',
    message: 'El error puede ser de {{distance}}.',
  },
};
