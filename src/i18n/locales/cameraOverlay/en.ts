export const en = {
  title: 'Camera view',
  permission: 'The camera lets you see your targets on the real scene.',
  useCompass: 'Use the compass instead',
  noCompass:
    'This phone can’t tell where its camera points. You can still be guided to a target while you walk.',
  locationNeeded: 'Labels need your exact position.',
  unknownOptics: {
    title: 'Labels are best in the middle',
    message: 'This camera’s angle of view is unknown.',
  },
  empty: 'Nothing to label. Add a target or turn on a layer.',
  saved: '{{name}} added to your targets',
  layers: {
    target: 'Targets',
    landmark: 'Landmarks',
    sky: 'Sky',
    link: 'Friends',
  },
  offset: {
    left: '{{angle}}\u00A0left',
    right: '{{angle}}\u00A0right',
    ahead: 'ahead',
    up: '{{angle}}\u00A0up',
    down: '{{angle}}\u00A0down',
  },
} as const;
