import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  denied: { title: 'La cámara está desactivada', allow: 'Permitir la cámara' },
  unavailable: {
    title: 'Este teléfono no tiene cámara',
    message: 'Todo lo que no necesita cámara sigue funcionando.',
  },
  failed: {
    title: 'La cámara no se ha iniciado',
    message: 'Cierra otras aplicaciones que usen la cámara y vuelve a intentarlo.',
  },
  torch: { turnOn: 'Encender la linterna', turnOff: 'Apagar la linterna' },
  qr: {
    code: 'Código QR',
    permission: 'La cámara sirve para escanear un código QR. No se graba nada.',
    hint: 'Apunta a un código QR',
    fromPicture: 'Escanear una imagen',
    reading: 'Leyendo la imagen…',
    failures: {
      no_code: 'No hay ningún código QR en esa imagen. Prueba con una más nítida o más cercana.',
      too_large: 'Esa imagen es demasiado grande. El límite es de {{maximum}} MB.',
      unreadable:
        'Ese archivo no se puede abrir como imagen. Elige una foto o una captura de pantalla.',
    },
  },
};
