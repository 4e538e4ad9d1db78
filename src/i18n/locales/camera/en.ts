export const en = {
  denied: { title: 'Camera is turned off', allow: 'Allow camera' },
  unavailable: {
    title: 'No camera on this phone',
    message: 'Everything that doesn’t need a camera still works.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Close other apps that use the camera, then try again.',
  },
  torch: { turnOn: 'Turn on the torch', turnOff: 'Turn off the torch' },
  qr: {
    code: 'QR code',
    permission: 'The camera lets you scan a QR code. Nothing is recorded.',
    hint: 'Point the camera at a QR code',
    fromPicture: 'Scan from a picture',
    reading: 'Reading the picture…',
    failures: {
      no_code: 'No QR code found in that picture. Try a sharper or closer one.',
      too_large: 'That picture is too large. The limit is {{maximum}} MB.',
      unreadable: 'That file can’t be opened as a picture. Choose a photo or a screenshot.',
    },
  },
} as const;
