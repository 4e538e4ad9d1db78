export const en = {
  title: 'Settings',
  sections: {
    display: 'Display',
    navigation: 'Finding your way',
  },
  themes: {
    dark: 'Dark',
    light: 'Light',
    night: 'Night red',
  },
  language: 'Language',
  units: {
    title: 'Units',
    metric: 'Metric',
    metricDescription: 'Metres and kilometres',
    imperial: 'Imperial',
    imperialDescription: 'Feet and miles',
  },
  north: {
    title: 'North',
    true: 'True',
    trueDescription: 'The north that maps use',
    magnetic: 'Magnetic',
    magneticDescription: 'Where a compass needle points',
  },
  refresh: {
    title: 'Location updates',
    auto: 'Automatic',
    autoDescription: 'Faster when you move, slower when you stop',
    fixed: 'Fixed interval',
    every: 'Every {{interval}}',
    intervalLabel: 'Seconds between updates',
    intervalRange: 'Enter a whole number from {{minimum}} to {{maximum}}.',
  },
  haptics: 'Vibration',
} as const;
