import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Reloj',
  beta: 'Beta',
  pairing: {
    checking: {
      label: 'Comprobando',
      title: 'Buscando tu reloj',
      message: 'Solo tarda un momento.',
    },
    noWatch: {
      label: 'Sin vincular',
      title: 'Ningún reloj vinculado',
      message:
        'Sigue la flecha en tu muñeca con el teléfono en el bolsillo. Primero vincula el reloj en su propia app, con el Bluetooth activado.',
    },
    notInstalled: {
      label: 'App no instalada',
      title: 'Instala la app en tu reloj',
      message: 'Tu reloj está vinculado, pero aún no tiene la app.',
    },
    outOfRange: {
      label: 'Fuera de alcance',
      title: 'Tu reloj está fuera de alcance',
      message: 'Acércalo y activa el Bluetooth. Tus cambios se enviarán cuando vuelva.',
    },
    connected: {
      label: 'Conectado',
      title: 'Tu reloj está conectado',
      message: 'Elige un destino en el reloj con esta app abierta y luego guarda el teléfono.',
    },
    other_version: {
      label: 'Falta actualizar',
      title: 'Actualiza las dos apps',
      message: 'Las versiones del teléfono y del reloj no son compatibles.',
    },
  },
  applePairing: {
    notInstalled: {
      label: 'App no instalada',
      title: 'Instala la app en tu reloj',
      message: 'Abre la app Watch en este iPhone y busca en Apps disponibles.',
    },
    outOfRange: {
      label: 'Inactivo',
      title: 'Abre la app en tu reloj',
      message:
        'La app del reloj está cerrada o fuera de alcance. Tus cambios llegarán cuando la abras cerca.',
    },
  },
  syncedTargets: 'Destinos en el reloj',
  syncedCount: '{{current}} de {{total}}',
  synced: 'En tu reloj',
  pending: 'Pendiente de envío',
  limit: {
    title: 'Tu reloj está lleno',
    message: 'Guarda tus destinos más recientes, hasta {{limit}}.',
  },
  actions: {
    send: 'Enviar al reloj',
    remove: 'Quitar del reloj',
    open: 'En el reloj',
    install: 'Instalar en el reloj',
    chooseTargets: 'Elegir destinos',
    details: 'Detalles',
  },
  toasts: {
    sending: 'Enviando a tu reloj',
    queued: 'Se enviará cuando el reloj se conecte',
    continue: 'Continúa en tu reloj',
  },
  notification: {
    title: 'Guiando en tu reloj',
    text: 'Tu reloj usa la posición de este teléfono.',
  },
  captions: {
    within: 'A menos de {{distance}}',
    lastPosition: 'Última posición',
    weakSignal: 'Señal débil',
    locationOff: 'Activa la ubicación precisa del teléfono',
    unavailable: 'Ya no está disponible',
  },
};
