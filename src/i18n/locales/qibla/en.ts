export const en = {
  title: 'Qibla',
  face: 'Face {{bearing}}',
  spokenTurn: 'Qibla: {{instruction}}',
  pulseHint: 'You’ll feel a pulse when you face it.',
  place: {
    title: 'Where are you now?',
    last: 'Last place: {{name}}, {{age}}.',
    timeZone: 'Your time zone has changed since then.',
    absence: 'If you’ve travelled since, directions are different.',
    confirm: 'I’m still there',
  },
  confirmed: {
    title: 'Facing the Qibla',
    message: 'Keep the phone flat and away from metal.',
  },
  unconfirmed: {
    title: 'Roughly this way',
    message: 'Not accurate enough to be sure.',
  },
  bearing: {
    true: 'From true north',
    magnetic: 'From magnetic north',
  },
  distance: 'To the Kaaba',
  reference: {
    sun: {
      left: 'The Qibla is {{angle}} left of the Sun',
      right: 'The Qibla is {{angle}} right of the Sun',
      ahead: 'The Qibla is in line with the Sun',
    },
    moon: {
      left: 'The Qibla is {{angle}} left of the Moon',
      right: 'The Qibla is {{angle}} right of the Moon',
      ahead: 'The Qibla is in line with the Moon',
    },
    none: 'No Sun or Moon to check against now',
  },
  atKaaba: {
    title: 'You’re at the Kaaba',
    message: 'Face the Kaaba itself. You don’t need a compass here.',
  },
  nearKaaba: {
    title: 'The Kaaba is close by',
    message:
      'This close, the direction needs your exact position. Step outside, or follow the prayer rows.',
    locationNeeded: 'The arrow needs it here.',
  },
  antipode: {
    title: 'Every direction leads to the Kaaba',
    message: 'You’re on the exact opposite side of the Earth.',
  },
  spokenBearing: {
    true: 'Qibla: {{bearing}}, from true north',
    magnetic: 'Qibla: {{bearing}}, from magnetic north',
  },
  map: {
    open: 'Show on the map',
    close: 'Show the compass',
    hint: 'Line up with a street or a wall.',
  },
} as const;
