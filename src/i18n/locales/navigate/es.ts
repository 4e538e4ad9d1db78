import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  direction: 'Dirección',
  height: 'Desnivel',
  walkingTime: 'A pie',
  stop: 'Detener',
  activeTitle: 'Hacia {{name}}',
  lost: 'Guía finalizada. {{name}} ya no está disponible.',
  note: 'Tu nota',
  remove: {
    action: 'Eliminar destino',
  },
  deleted: {
    title: 'Este destino se ha eliminado',
    message: 'Elige otro para que te guiemos hasta él.',
    action: 'Ver destinos',
  },
};
