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
  speech: '{{instruction}}. {{name}}, {{distance}}',
  lastLeg: 'A {{distance}}, {{bearing}}, de tu última posición',
  noPosition: 'Aún sin posición',
  stop: 'Detener la guía',
  idleTimeout: 'Guía finalizada porque tu teléfono lleva horas sin moverse.',
  bearingField: {
    label: 'Rumbo (°)',
    error: 'Escribe un número de 0 a 360.',
  },
  output: {
    title: 'Sonido y vibración',
    speech: 'Indicaciones por voz',
    speechHelp: 'Sin conexión y con la pantalla apagada',
    tone: 'Tono de dirección',
    toneHelp: 'Con auriculares, gira hacia el pitido. Dos notas: vas bien.',
    vibrationHelp: 'Izquierda: larga, corta\nDerecha: corta, corta, larga',
    noVoice: {
      title: 'No hay voz en español sin conexión',
      message: 'Añade una en los ajustes de voz del teléfono. El tono y la vibración sí funcionan.',
      action: 'Añadir',
    },
  },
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
