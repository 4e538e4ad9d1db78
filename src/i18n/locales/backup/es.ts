import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  kinds: {
    targets: 'Destinos',
    collections: 'Colecciones',
    tracks: 'Rutas',
    measurements: 'Medidas',
    photos: 'Fotos',
  },
  passphrase: {
    label: 'Frase secreta',
    repeatLabel: 'Escríbela otra vez',
    help: 'Unas palabras sin relación son fáciles de recordar y difíciles de adivinar.',
    tooShort: 'Usa al menos {{minimum}} caracteres.',
    mismatch: 'Las dos frases no coinciden.',
    wrong: 'Esa no es la frase secreta de esta copia.',
  },
  keepOpen: 'Mantén la app abierta. Puede tardar un momento.',
  save: {
    title: 'Guardar una copia',
    never: 'Ninguna',
    intro: 'Tus datos y ajustes en un archivo que solo abre tu frase secreta.',
    warningTitle: 'Anota tu frase secreta',
    warningMessage: 'Nadie puede restablecerla ni abrir la copia sin ella.',
    contents: 'Qué incluye',
    omitted:
      'Los mapas sin conexión, las calibraciones y la contraseña de correcciones se quedan en este teléfono.',
    confirm: 'Guardar copia',
    writing: 'Creando tu copia',
    writtenTitle: 'Tu copia aún no está guardada',
    writtenMessage: 'Envíala fuera de este teléfono, por ejemplo a un ordenador o a la nube.',
    unconfirmedTitle: '¿Has enviado la copia?',
    unconfirmedMessage: 'Tu teléfono no indica si la otra app la ha recibido.',
    wasSent: 'Sí, la he enviado',
    wasNotSent: 'Todavía no',
    savedTitle: 'Copia guardada',
    savedMessage: 'Conserva otra fuera de este teléfono, por si lo pierdes.',
    sentTitle: 'Copia enviada',
    sentMessage: 'Comprueba que ha llegado y consérvala fuera de este teléfono.',
    failed: 'No se guardó ninguna copia',
    damagedRecord: 'El elemento «{{name}}» está dañado. Edítalo o elimínalo y vuelve a intentarlo.',
    tooLarge:
      'Una copia admite hasta {{gigabytes}} GB. Elimina algunas fotos o rutas y vuelve a intentarlo.',
  },
  restore: {
    title: 'Restaurar una copia',
    introTitle: 'Recupera tus datos',
    introMessage:
      'Elige una copia de cualquier teléfono. Verás qué contiene antes de cambiar nada.',
    choose: 'Elegir un archivo',
    change: 'Cambiar',
    passphraseHelp: 'La que elegiste al guardar esta copia.',
    unlock: 'Abrir copia',
    picking: 'Obteniendo el archivo',
    reading: 'Comprobando tu copia',
    restoring: 'Restaurando tus datos',
    contents: 'En esta copia',
    mode: 'Lo que ya hay en este teléfono',
    merge: 'Conservarlo y añadir la copia',
    mergeDescription:
      'Tus ajustes no cambian. Un destino que esté en ambos conserva su última edición.',
    replace: 'Reemplazarlo por la copia',
    replaceDescription: 'También los ajustes. Se elimina lo que no esté en la copia.',
    confirm: 'Restaurar',
    replaceTitle: '¿Reemplazar tus datos?',
    replaceMessage:
      'La copia reemplazará tus ajustes y tus datos ({{targets}}, {{tracks}}, {{measurements}}). No se puede deshacer.',
    replaceConfirm: 'Reemplazar',
    restoredTitle: 'Copia restaurada',
    restoredMessage: 'Tus datos ya están en este teléfono, listos para usar.',
    otherLanguageMessage: 'Tus datos ya están en este teléfono. La copia usaba otro idioma.',
    switchLanguage: 'Cambiar a {{languageName}}',
    unchanged: 'No ha cambiado nada en este teléfono.',
  },
  failures: {
    corrupted: {
      title: 'Esta copia está dañada',
      message: 'El archivo ha cambiado desde que se guardó. Prueba con otro ejemplar.',
    },
    disk_full: {
      title: 'Tu teléfono está lleno',
      message: 'No hay espacio suficiente en este teléfono. Libera un poco y vuelve a intentarlo.',
    },
    invalid_content: {
      title: 'Esta copia no se puede usar',
      message: 'Contiene datos que esta app no habría guardado. Prueba con otra copia.',
    },
    unsupported_version: {
      title: 'Actualiza primero la app',
      message: 'Esta copia se hizo con una versión más reciente de la app.',
    },
    unsupported_format: {
      title: 'Este archivo no es una copia',
      message:
        'El nombre de una copia termina en {{extension}}. Importa los archivos GPX, KML y CSV desde Destinos.',
    },
    too_large: {
      title: 'Este archivo es demasiado grande',
      message: 'Una copia nunca supera los {{gigabytes}} GB.',
    },
    truncated: {
      title: 'Esta copia está incompleta',
      message: 'Falta el final del archivo. Descárgalo o cópialo de nuevo.',
    },
    unexpected: {
      title: 'No se restauró la copia',
      message: 'Comprueba que el teléfono tiene espacio libre y vuelve a intentarlo.',
    },
  },
};
