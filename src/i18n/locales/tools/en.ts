export const en = {
  title: 'Tools',
  link: {
    title: 'Link session',
    description: 'Find friends without mobile data',
    active: 'Your group can see where you are',
  },
  measure: {
    title: 'Measure',
    description: 'Distance, area, ruler and level',
  },
  camera: {
    title: 'Camera view',
    description: 'Your targets on the real scene',
  },
  gnss: {
    title: 'Precise position',
    description: 'Satellites, signal and accuracy',
  },
  qibla: {
    title: 'Qibla',
    description: 'The direction of the Kaaba',
  },
} as const;
