import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Alquibla',
  face: 'Mira hacia {{bearing}}',
  spokenTurn: 'Alquibla: {{instruction}}',
  pulseHint: 'Notarás una vibración al mirar hacia ella.',
  place: {
    title: '¿Dónde estás ahora?',
    last: 'Último lugar: {{name}}, {{age}}.',
    timeZone: 'Tu zona horaria ha cambiado desde entonces.',
    absence: 'Si has viajado desde entonces, las direcciones son otras.',
    confirm: 'Sigo allí',
  },
  confirmed: {
    title: 'Frente a la alquibla',
    message: 'Mantén el teléfono plano y lejos del metal.',
  },
  unconfirmed: {
    title: 'Más o menos por aquí',
    message: 'Falta precisión para confirmarlo.',
  },
  bearing: {
    true: 'Desde el norte verdadero',
    magnetic: 'Desde el norte magnético',
  },
  distance: 'Hasta la Kaaba',
  reference: {
    sun: {
      left: 'Alquibla: {{angle}} a la izquierda del Sol',
      right: 'Alquibla: {{angle}} a la derecha del Sol',
      ahead: 'Alquibla: en la dirección del Sol',
    },
    moon: {
      left: 'Alquibla: {{angle}} a la izquierda de la Luna',
      right: 'Alquibla: {{angle}} a la derecha de la Luna',
      ahead: 'Alquibla: en la dirección de la Luna',
    },
    none: 'Ahora no hay Sol ni Luna para comprobarla',
  },
  atKaaba: {
    title: 'Estás en la Kaaba',
    message: 'Mira hacia la propia Kaaba. Aquí no necesitas brújula.',
  },
  nearKaaba: {
    title: 'La Kaaba está muy cerca',
    message:
      'Tan cerca hace falta tu posición exacta. Sal al aire libre o sigue las filas de oración.',
    locationNeeded: 'Aquí la flecha la necesita.',
  },
  antipode: {
    title: 'Todas las direcciones llevan a la Kaaba',
    message: 'Estás justo en el lado opuesto de la Tierra.',
  },
  spokenBearing: {
    true: 'Alquibla: {{bearing}}, desde el norte verdadero',
    magnetic: 'Alquibla: {{bearing}}, desde el norte magnético',
  },
  map: {
    open: 'Ver en el mapa',
    close: 'Ver la brújula',
    hint: 'Oriéntate con una calle o una pared.',
  },
};
