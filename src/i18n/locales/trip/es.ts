import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Antes de salir',
  description: 'Qué descargar con conexión',
  message:
    'La brújula, los destinos y las rutas no necesitan descargas. Obtén esto mientras tengas conexión.',
  offline: 'Conéctate para descargar. Lo que ya tienes sigue funcionando.',
  missing: 'Sin descargar',
  map: {
    title: 'Mapa',
    purpose: 'Senderos, calles, relieve y búsqueda del lugar al que vas.',
    choose: 'Elegir zona',
    add: 'Añadir zona',
    view: 'Ver',
  },
  satellites: {
    title: 'Satélites',
    purpose: 'Para los pasos de la estación espacial y otros. Valen dos semanas.',
  },
  orbits: {
    title: 'Órbitas GPS',
    purpose: 'Solo para Posición precisa. Valen unas dos horas, así que déjalas para el final.',
    valid: 'Válidas hasta: {{time}}',
    outdated: 'Caducadas o incompletas',
    unsupported: 'No hacen falta en este teléfono',
  },
};
