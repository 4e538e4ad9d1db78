export const en = {
  quickActions: {
    markHere: 'Mark here',
    backToCar: 'Back to the car',
    qibla: 'Qibla',
  },
  noCar: 'No parked car is saved. Next time you park, use Mark here.',
  file: {
    title: 'Open a file',
    copying: 'Getting your file',
    copyingMessage: 'A large file can take a while. Keep the app open.',
    deferred: 'Your file is waiting',
    deferredMessage: 'It opens as soon as you finish setting up the app.',
    refused: 'This file can’t be opened',
    errors: {
      disk_full: 'Your phone doesn’t have enough free space for it. Free some, then open it again.',
      too_large: 'It’s too large. The limit for this kind of file is {{maximum}}.',
      unsupported_format: 'The app opens files of places and routes, maps, backups and photos.',
      unreadable:
        'The other app didn’t hand it over. Save it to your phone, then open it from there.',
    },
  },
  mark: {
    waiting: 'Stay where you are. Without internet, this can take half a minute.',
    skip: 'No signal here',
    unmarked: 'Nothing is marked',
    unmarkedMessage: 'Stand at the spot, and keep the app open until it finds you.',
    accuracy: 'Accurate to about {{distance}}',
  },
} as const;
