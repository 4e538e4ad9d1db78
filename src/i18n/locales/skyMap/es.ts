import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Mapa celeste',
  facing: 'Hacia {{azimuth}} · altura {{altitude}}',
  inView: 'Mapa celeste. A la vista: {{names}}',
  nameSeparator: ', ',
  raiseHint: 'Levanta el teléfono hacia el cielo',
  followPhone: 'Seguir el teléfono',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  noCompass: 'Arrastra el mapa para explorar.',
  time: {
    choose: 'Ver otro momento',
    scale: 'Hora',
    chooseDate: 'Elegir una fecha',
    reset: 'Volver a ahora',
  },
  night: {
    turnOn: 'Activar el rojo nocturno',
    turnOff: 'Desactivar el rojo nocturno',
  },
  layers: {
    title: 'Capas',
    constellations: 'Constelaciones',
    names: 'Nombres',
    milkyWay: 'Vía Láctea',
    deepSky: 'Galaxias, nebulosas, cúmulos',
    satellites: 'Satélites',
    ground: 'Suelo',
  },
  search: {
    title: 'Buscar en el cielo',
    placeholder: 'Marte, Orión, M31…',
    noMatch: 'No hay nada con ese nombre. Prueba «Marte», «Orión» o «M31».',
    more: 'Escribe un nombre para encontrar más.',
  },
  aim: {
    left: 'Gira a la izquierda',
    right: 'Gira a la derecha',
    higher: 'Apunta más arriba',
    lower: 'Apunta más abajo',
    found: 'Ahí está: {{name}}',
    near: 'Cerca de aquí: {{name}}',
  },
  away: '{{name}}: a {{angle}} de aquí',
  awayBelowHorizon: '{{name}}: a {{angle}}, bajo el horizonte',
  expiredElements: 'Sus datos de órbita son muy antiguos. Toca para actualizarlos.',
  guide: 'Guiarme hasta el astro',
  clearSelection: 'Quitar la selección',
  detailsHint: 'Abre sus detalles',
  sunWarning: {
    title: 'Nunca mires al Sol',
    sun: 'Puede dañarte la vista para siempre, sobre todo con prismáticos o telescopio. Mira solo la pantalla.',
    nearSun:
      'El Sol está ahora junto a este astro y puede dañarte la vista para siempre. No uses prismáticos ni telescopio.',
  },
  viewing: 'Vista {{azimuth}} · {{altitude}}',
};
