import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  direction: 'Dirección',
  height: 'Desnivel',
  walkingTime: 'A pie',
  stop: 'Detener',
  disableHaptics: 'Desactivar la vibración',
  enableHaptics: 'Activar la vibración',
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
