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
    title: '¿Eliminar «{{name}}»?',
    message: 'Se borrará de este teléfono. No se puede deshacer.',
    confirm: 'Eliminar',
    done: 'Se ha eliminado «{{name}}»',
  },
  deleted: {
    title: 'Este destino se ha eliminado',
    message: 'Elige otro para que te guiemos hasta él.',
    action: 'Ver destinos',
  },
};
