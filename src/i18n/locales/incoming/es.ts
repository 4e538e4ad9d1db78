import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  quickActions: {
    markHere: 'Marcar aquí',
    backToCar: 'Volver al coche',
    qibla: 'Alquibla',
  },
  noCar: 'No hay ningún coche aparcado guardado. La próxima vez, usa Marcar aquí.',
  file: {
    title: 'Abrir un archivo',
    copying: 'Recibiendo el archivo',
    copyingMessage: 'Un archivo grande puede tardar. Mantén la app abierta.',
    deferred: 'Tu archivo te espera',
    deferredMessage: 'Se abrirá en cuanto termines de configurar la app.',
    refused: 'No se puede abrir este archivo',
    errors: {
      disk_full: 'Tu teléfono no tiene espacio suficiente. Libera un poco y vuelve a abrirlo.',
      too_large: 'Es demasiado grande. El límite para este tipo de archivo es de {{maximum}}.',
      unsupported_format:
        'La app abre archivos de lugares y rutas, mapas, copias de seguridad y fotos.',
      unreadable: 'La otra app no lo ha entregado. Guárdalo en tu teléfono y ábrelo desde allí.',
    },
  },
  mark: {
    waiting: 'Quédate donde estás. Sin internet puede tardar medio minuto.',
    skip: 'Aquí no hay señal',
    unmarked: 'No se ha marcado nada',
    unmarkedMessage: 'Colócate en el sitio y mantén la app abierta hasta que te ubique.',
    accuracy: 'Precisión de unos {{distance}}',
  },
};
