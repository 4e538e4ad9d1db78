import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  addTarget: 'Añadir destino',
  north: {
    title: '¿Qué norte?',
    true: 'Norte verdadero',
    magnetic: 'Norte magnético',
    magneticOnly: 'Solo magnético',
    trueDescription: 'Hacia el Polo Norte, como en un mapa',
    magneticDescription: 'Adonde apunta la aguja de una brújula',
    modelOutdated:
      'El modelo magnético ha caducado y el norte verdadero puede desviarse un poco. Actualiza la aplicación.',
  },
  accuracy: {
    good: 'Buena {{error}}',
    fair: 'Media {{error}}',
    poor: 'Baja {{error}}',
    spoken: 'Precisión de la brújula: {{accuracy}}. Calibrar',
    course: 'Sentido de marcha',
  },
  dial: {
    compass: 'Rumbo {{heading}}. {{north}}.',
    course: 'Avanzas con rumbo {{heading}}. {{north}}.',
    approximate: 'aproximadamente {{heading}}',
    starting: { title: 'Iniciando la brújula', message: 'Mantén quieto el teléfono.' },
    unsupported: {
      title: 'Sin sensor de brújula',
      message: 'Camina al aire libre para ver tu dirección.',
    },
  },
  pins: {
    here: 'Aquí',
    spoken: '{{name}}, {{distance}}, {{direction}}',
    spokenHere: '{{name}}, {{distance}}',
    group_one: '{{count}} lugar en esta dirección',
    group_many: '{{count}} de lugares en esta dirección',
    group_other: '{{count}} lugares en esta dirección',
    nearbyGroup_one: '{{count}} lugar cerca',
    nearbyGroup_many: '{{count}} de lugares cerca',
    nearbyGroup_other: '{{count}} lugares cerca',
  },
  readings: {
    east: '{{angle}} este',
    west: '{{angle}} oeste',
    altitude: 'Altitud',
    modelOutdated: 'Modelo caducado',
  },
  card: {
    aheadLeft: 'Delante, {{angle}} a la izq.',
    aheadRight: 'Delante, {{angle}} a la dcha.',
    empty: {
      title: 'Guarda un lugar para volver',
      message: 'Marca este punto o añade un destino.',
    },
    hidden: { title: 'Tus destinos están ocultos', message: 'Elige cuáles mostrar aquí.' },
  },
  banners: {
    calibrate: 'Calibrar',
    details: 'Detalles',
    poor: { title: 'La brújula puede fallar', message: 'Dibuja un ocho en el aire.' },
    disturbed: { title: 'Interferencia magnética', message: 'Aléjate del metal.' },
    outdated: { title: 'Calibración caducada', message: 'Dibuja un ocho en el aire.' },
  },
  bearing: {
    title: 'Rumbo fijado',
    lock: 'Fijar',
    unlock: 'Soltar',
    unlocked: 'Rumbo liberado',
    reverse: 'Invertir',
    type: 'Escribir un rumbo',
    optionsHint: 'Cambiar el rumbo, el sonido y la vibración',
    locked: 'Fijado',
    walked: 'Recorrido',
    offset: 'Desvío',
    sides: {
      left: 'izq.',
      right: 'der.',
    },
    walk: 'Empieza a caminar',
    rejoining: 'Volviendo a la línea',
    progress: 'Recorrido: {{distance}}',
    offLine: {
      left: '{{distance}} a la izquierda de la línea',
      right: '{{distance}} a la derecha de la línea',
    },
  },
  mark: {
    action: 'Marcar aquí',
    locating: 'Ubicando…',
    defaultName: 'Coche',
    numberedName: 'Marca {{number}}',
    myCar: 'Mi coche',
    saved: 'Guardado: {{name}}',
    renameTitle: 'Renombrar destino',
    saveAnyway: 'Guardar igualmente',
    carQuestion: {
      title: '¿Has aparcado en «{{name}}»?',
      message:
        'Parece que acabas de llegar en un vehículo. Si es tu coche, la aplicación puede llevarte de vuelta a él.',
      yes: 'Sí',
      no: 'No',
    },
    stale: {
      title: '¿Guardar tu última posición?',
      message: 'Se midió {{age}}. Si te has movido desde entonces, el destino quedará mal situado.',
    },
    inaccurate: {
      title: '¿Guardar una posición imprecisa?',
      message:
        'El destino puede desviarse {{distance}}. Esperar un momento a cielo abierto suele ayudar.',
    },
  },
  share: {
    time: 'Mi posición el {{time}}',
    lastTime: 'Mi última posición conocida, el {{time}}',
    accuracy: 'Precisión: {{accuracy}}',
    lastAccuracy: 'Precisión: {{fixAccuracy}} entonces, {{accuracy}} ahora',
    altitude: 'Altitud: {{altitude}}',
  },
  position: {
    title: 'Mi posición',
    lastTitle: 'Última posición conocida',
    accuracy: 'Precisión',
    updated: 'Actualizada',
  },
};
