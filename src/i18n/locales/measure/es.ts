import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  tabs: { ar: 'Distancia y área', ruler: 'Regla', level: 'Nivel' },
  kinds: { distance: 'Longitud', area: 'Área', level: 'Inclinación' },
  saved: 'Medida guardada: {{value}}',
  view: 'Ver',
  reset: 'Restablecer',
  setup: {
    checking: {
      title: 'Comprobando el teléfono',
      message: 'Estamos viendo si su cámara puede seguir el movimiento.',
    },
    unknown: {
      title: 'No se pudo comprobar',
      message:
        'La primera comprobación de la realidad aumentada puede necesitar conexión. Conéctate e inténtalo de nuevo.',
    },
    unsupported: {
      title: 'No disponible en este teléfono',
      message: 'No es compatible con la realidad aumentada. Todo lo demás sigue funcionando.',
    },
    install: { title: 'Hace falta una descarga', action: 'Instalar desde Google Play' },
    notice: {
      title: 'Sobre tu privacidad',
      message:
        'Esta función usa los Servicios de Google Play para RA (ARCore), que ofrece Google y se rigen por su Política de Privacidad. Google recoge identificadores y datos de uso y diagnóstico.',
      policy: 'Política de Privacidad de Google',
    },
  },
  ar: {
    cameraMessage: 'La cámara sirve para medir distancias y áreas a tu alrededor.',
    useRuler: 'Usar la regla',
    addPoint: 'Punto',
    closeShape: 'Cerrar',
    areaCaption: 'Área · contorno de {{perimeter}}',
    discardTitle: '¿Descartar esta medida?',
    photoFailed: 'Medida guardada sin foto',
    found: { floor: 'Suelo detectado', wall: 'Pared detectada', other: 'Superficie detectada' },
    pointCount_one: '{{surface}} · {{count}} punto',
    pointCount_many: '{{surface}} · {{count}} de puntos',
    pointCount_other: '{{surface}} · {{count}} puntos',
    status: {
      searching: 'Muévete despacio para buscar una superficie',
      tooDark: 'Está muy oscuro. Enciende una luz.',
      tooPlain: 'Apunta a una superficie con más detalle',
      tooFast: 'Vas muy rápido. Muévete más despacio.',
      lost: 'Posición perdida. Apunta adonde estabas.',
      pointLimit: 'No se pueden añadir más puntos',
      crossing: 'El contorno se cruza. Deshaz un punto.',
      notFlat: 'Los puntos no están en un mismo plano',
      noArea: 'Los puntos en línea recta no tienen área',
    },
  },
  ruler: {
    marker: 'Marcador de la regla',
    uncalibrated: 'Sin calibrar',
    calibrate: 'Calibrar',
  },
  calibration: {
    title: 'Calibrar la regla',
    reference: 'Objeto',
    useCoin: 'Usar una moneda',
    references: {
      card: 'Tarjeta bancaria',
      oneEuro: 'Moneda de 1 euro',
      twoEuros: 'Moneda de 2 euros',
      usQuarter: 'Moneda de 25 centavos de EE. UU.',
      twoPounds: 'Moneda de 2 libras esterlinas',
      tenPesos: 'Moneda de 10 pesos mexicanos',
      oneRiyal: 'Moneda de 1 rial saudí',
    },
    cardHint:
      'Pon un lado largo de la tarjeta en la línea de arriba. Arrastra la otra línea hasta el borde opuesto.',
    coinHint:
      'Pon la moneda en el círculo, tocando la línea de arriba. Arrastra la otra línea hasta su borde.',
    marker: 'Línea de abajo',
    scale: 'Escala {{percentage}} %',
    smaller: 'Un poco más pequeño',
    larger: 'Un poco más grande',
    saved: 'Regla calibrada',
    cleared: 'Calibración restablecida',
  },
  level: {
    pitch: 'De delante a atrás',
    roll: 'De lado a lado',
    shortLabels: { pitch: 'Frontal', roll: 'Lateral' },
    lock: 'Fijar',
    unlock: 'Soltar',
    locked: 'Fijado · {{hint}}',
    hints: {
      level: 'Está nivelado',
      levelEdge: 'Nivelado de lado a lado, pero inclinado',
      top: 'Baja el borde superior',
      topRight: 'Baja la esquina superior derecha',
      right: 'Baja el lado derecho',
      bottomRight: 'Baja la esquina inferior derecha',
      bottom: 'Baja el borde inferior',
      bottomLeft: 'Baja la esquina inferior izquierda',
      left: 'Baja el lado izquierdo',
      topLeft: 'Baja la esquina superior izquierda',
    },
  },
  zeroing: {
    action: 'A cero',
    title: 'Poner el nivel a cero',
    firstStep:
      'Así se anula la inclinación que causan la cámara o la funda. Pon el teléfono en una superficie firme, aunque no esté nivelada.',
    secondStep:
      'Ahora gira el teléfono media vuelta en el mismo sitio, con el mismo lado hacia abajo.',
    keepStill: 'No lo muevas…',
    active: 'Cero ({{angle}})',
    not_turned: 'Gira primero el teléfono media vuelta.',
    different_sides: 'Deja el mismo lado hacia abajo en los dos pasos.',
    too_steep: 'Demasiada inclinación. Prueba en una superficie más horizontal.',
    saved: 'Nivel puesto a cero',
    cleared: 'Cero restablecido',
  },
  history: {
    title: 'Medidas',
    export: 'Exportar todo como CSV',
    empty: {
      title: 'Aún no hay medidas',
      message:
        'Las longitudes, áreas e inclinaciones que guardes se quedan aquí, en este teléfono.',
      action: 'Empezar a medir',
    },
  },
  detail: {
    perimeter: 'Perímetro',
    side: 'Lado {{number}}',
    separator: ': ',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage: 'Esta medida se eliminará de este teléfono. No se puede deshacer.',
    deleted: 'Medida eliminada',
    deletedMessage: 'Ya no está en este teléfono.',
  },
  photo: {
    label: 'Foto de la medida',
    add: 'Añadir foto',
    remove: 'Quitar foto',
    removeTitle: '¿Quitar esta foto?',
    removeMessage: 'La medida se conserva.',
    unreadable: 'No se puede mostrar esta foto',
    notImage: 'Este archivo no es una foto.',
    tooLarge: 'Esta foto es demasiado grande. El límite es de {{maximum}} MB.',
  },
};
