import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  actions: {
    allow: 'Permitir',
    back: 'Atrás',
    cancel: 'Cancelar',
    clear: 'Borrar',
    showText: 'Mostrar lo escrito',
    hideText: 'Ocultar lo escrito',
    close: 'Cerrar',
    continue: 'Continuar',
    copy: 'Copiar',
    delete: 'Eliminar',
    details: 'Detalles',
    done: 'Listo',
    edit: 'Editar',
    more: 'Más opciones',
    openSettings: 'Abrir ajustes del teléfono',
    rename: 'Renombrar',
    retry: 'Reintentar',
    save: 'Guardar',
    share: 'Compartir',
    undo: 'Deshacer',
  },
  tabs: {
    compass: 'Brújula',
    targets: 'Destinos',
    track: 'Ruta',
    sky: 'Cielo',
    tools: 'Utilidades',
  },
  copied: 'Copiado',
  loading: 'Cargando',
  name: 'Nombre',
  unknownValue: 'Desconocido',
  actionFailed: 'No ha funcionado. Vuelve a intentarlo.',
  validation: {
    required: 'Este campo no puede estar vacío.',
    tooLong: 'Demasiado largo. El límite es de {{maximum}} caracteres.',
    invalid: 'Este valor no es válido.',
  },
  export: {
    title: 'Tu archivo está listo',
    save: 'Guardar en este teléfono',
    share: 'Enviar con otra app',
    saved: 'Archivo guardado',
  },
  discard: {
    title: '¿Descartar lo que has escrito?',
    message: 'Todavía no se ha guardado.',
    confirm: 'Descartar',
  },
  location: {
    denied: {
      title: 'Ubicación desactivada',
      message: 'Sin distancias ni norte verdadero.',
      action: 'Permitir',
    },
    blocked: {
      title: 'Ubicación bloqueada',
      message: 'Permítela en los ajustes.',
      action: 'Ajustes',
    },
    disabled: {
      title: 'Ubicación del teléfono apagada',
      message: 'Sin distancias ni norte verdadero.',
      action: 'Activar',
    },
    approximate: {
      title: 'Ubicación aproximada',
      message: 'Hace falta la ubicación precisa.',
      action: 'Permitir',
    },
    searching: {
      title: 'Buscando tu ubicación',
      message: 'Es más rápido a cielo abierto',
    },
    lost: {
      title: 'Sin señal de satélite',
      message: 'Última posición {{age}}',
    },
  },
  background: {
    action: 'Ajustes',
    battery_saver: {
      title: 'Ahorro de batería activado',
      message: 'Desactívalo o deja la pantalla encendida.',
    },
    background_restricted: {
      title: 'Batería restringida',
      message: 'Elige «Sin restricciones» o deja la app abierta.',
    },
    interrupted: {
      title: 'El teléfono pausó la app',
      message: 'Pon su uso de batería en «Sin restricciones».',
      notification:
        'La grabación, la guía y el envío de tu posición se han detenido. Toca para continuar.',
    },
  },
  storage: {
    writeFailedTitle: 'Los cambios no se han guardado',
    writeFailedMessage: 'Libera espacio sin cerrar la app.',
    notSaved: 'Aún no se ha guardado. Libera espacio.',
    unreadableTitle: 'No se pueden abrir tus datos',
    unreadableMessage:
      'No se ha borrado nada. Libera espacio o reinicia el teléfono y vuelve a intentarlo.',
    newerVersionTitle: 'Actualiza la app',
    newerVersionMessage:
      'Tus datos son de una versión más reciente. Están a salvo y se abrirán al actualizar.',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Tus lugares guardados están a salvo.',
  },
};
