export const en = {
  step: '{{number}} of {{total}}',
  language: {
    title: 'Find your way,\nwith or without signal',
    message: 'No account, no ads. Choose your language.',
    label: 'Language',
    names: {
      en: 'English',
      ar: 'Arabic',
      fr: 'French',
      es: 'Spanish',
    },
  },
  wayBack: {
    title: 'Find your way back,\neven underground',
    message: 'With no signal, the app follows your steps.',
    car: {
      title: 'Parked underground?',
      message: 'At your car, tap “{{action}}”, then “{{confirmation}}”.',
    },
    trip: {
      title: 'Going out of range?',
      message: '“{{screen}}”, in {{tab}}, shows what to download first.',
    },
    next: 'Got it',
  },
  permissions: {
    title: 'Your places stay\non your phone',
    message: 'Nothing is shared unless you choose to.',
    neededNow: 'Needed now',
    neededLater: 'Asked only when you first need them',
    location: {
      title: 'Location',
      purpose: 'For distances, true north and the sky',
    },
    camera: {
      title: 'Camera',
      purpose: 'To measure, scan and see labels',
    },
    activity: {
      title: 'Physical activity',
      purpose: 'To count your steps indoors',
    },
    nearbyDevices: {
      title: 'Nearby devices',
      purpose: 'To see where your friends are',
    },
    allow: 'Allow location',
    skip: 'Not now',
  },
  calibration: {
    title: 'Calibrate compass',
    progress: 'Calibration progress',
    percentSign: '%',
    spokenPercent: '{{value}} percent',
    hints: {
      start: 'Start with big, slow loops',
      middle: 'Tilt and turn it every way',
      end: 'Keep going, nearly there',
      complete: 'All done',
    },
    collecting: {
      title: 'Wave your phone\nin a figure eight',
      message: 'Keep away from cars, magnets and metal.',
    },
    succeeded: {
      title: 'Your compass\nis calibrated',
      message: 'The app will tell you when to repeat this.',
    },
    rejected: {
      title: 'Something disturbed the compass',
      message:
        'Step away from metal and take off any magnetic case. Then try again, tilting the phone every way.',
    },
    noMagnetometer: {
      title: 'This phone has no compass sensor',
      message: 'There is nothing to calibrate. Satellites give your direction while you walk.',
    },
    systemOnly: {
      title: 'This phone calibrates itself',
      message:
        'Wave it in a figure eight a few times, away from metal. The app can’t measure its progress.',
    },
    skip: 'Skip for now',
  },
  finish: 'Open compass',
} as const;
