export const en = {
  title: 'Settings',
  sections: {
    display: 'Display',
    navigation: 'Finding your way',
  },
  themes: {
    system: 'Auto',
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
  measurementCount_one: '{{value}} measurement',
  measurementCount_other: '{{value}} measurements',
  coordinates: {
    title: 'Coordinates',
    decimal: 'Decimal',
    dms: 'Degrees, minutes, seconds',
    ddm: 'Degrees and minutes',
    utm: 'UTM',
    mgrs: 'MGRS',
    plusCode: 'Plus Code',
  },
  data: {
    title: 'Your data',
    detail: 'Kept on this phone',
  },
  deleteAll: {
    title: 'Delete all data',
    question: 'Delete all data?',
    message:
      'Your {{targets}}, {{tracks}}, {{measurements}}, offline maps and settings will be removed from this phone. You can’t undo this.',
    confirm: 'Delete all',
    done: 'All data deleted',
    doneButFull: 'All data deleted. Your phone is still too full to save anything new.',
    failed: 'Some data wasn’t deleted',
    failedMessage: 'Try again, or restart your phone first.',
  },
  quarantine: {
    action: 'Start again without it',
    title: 'Start again?',
    message:
      'The app opens empty, and you can restore a backup. The damaged data is set aside on this phone, not deleted, but the app won’t show it again.',
    confirm: 'Set aside',
  },
  privacy: {
    title: 'Privacy policy',
    intro:
      'There is no account, advertising or tracking. Your data leaves this phone only as described here, or when you share it.',
    storage: {
      title: 'On your phone',
      message:
        'Targets, walks, measurements, photos and maps are stored only in this app, and left out of your phone’s own backups. Location, motion and camera images are processed here. With the screen off, location is used only for something you started, such as a walk, guidance or a link session.',
    },
    internet: {
      title: 'When you go online',
      message:
        'Viewing or downloading a map tells the map provider the area, to about 2 km. Searching online or looking up a name sends that text or place. Satellite updates send nothing about you. A corrections provider gets your sign-in, and your position only if you agree. Each one sees your internet address.',
    },
    nearby: {
      title: 'With people and devices nearby',
      message:
        'Members of a link session get your name, position and signals, encrypted, over Wi-Fi. Your watch gets names, distances and directions. A receiver that you connect can get your corrections.',
    },
    control: {
      title: 'You stay in control',
      message:
        'Your data stays until you delete it. “Delete all data” in Settings removes everything, saved passwords too. You can withdraw any permission in your phone’s settings.',
    },
    ar: {
      title: 'Measuring and walks by camera',
      message:
        'These use Google Play Services for AR (ARCore). Google collects identifiers, usage and diagnostic data under its own policy.',
    },
    contact: 'Questions? Contact us from the app’s store page.',
  },
  about: {
    title: 'About and credits',
    version: 'Version {{version}}',
    privacyTitle: 'No account, ads or tracking',
    privacyMessage:
      'The app goes online only for what you open: maps, place search, satellite updates and corrections.',
    credits: 'Data and fonts',
    licenseTerms: 'Licence terms',
    licenses: 'Open-source licences',
    publicDomain: 'Public domain',
    subjects: {
      streetMap: 'Street map',
      worldOutline: 'World outline',
      cities: 'Cities',
      countryNames: 'Country names',
      landmarks: 'Landmarks, mountains and holy sites',
      placeSearch: 'Online place search',
      magneticModel: 'Magnetic north',
      geoid: 'Sea level',
      stars: 'Stars and deep sky',
      satellites: 'Satellite orbits',
      timeZones: 'Time zones',
      fonts: 'Fonts and icons',
      skyPhotographs: 'Sky photos (edited)',
    },
  },
} as const;
