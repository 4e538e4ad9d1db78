export const en = {
  addTarget: 'Add target',
  north: {
    title: 'Which north?',
    true: 'True north',
    magnetic: 'Magnetic north',
    magneticOnly: 'Magnetic only',
    trueDescription: 'Toward the North Pole, as on a map',
    magneticDescription: 'Where a compass needle points',
    modelOutdated:
      'The magnetic model is out of date, so true north may be slightly off. Update the app to get the new one.',
  },
  accuracy: {
    good: 'Good {{error}}',
    fair: 'Fair {{error}}',
    poor: 'Poor {{error}}',
    spoken: 'Compass accuracy: {{accuracy}}. Calibrate',
    course: 'Direction of travel',
  },
  dial: {
    compass: 'Facing {{heading}}. {{north}}.',
    course: 'Travelling {{heading}}. {{north}}.',
    starting: { title: 'Starting the compass', message: 'Hold your phone still.' },
    unsupported: { title: 'No compass sensor', message: 'Walk outdoors to see your direction.' },
  },
  pins: {
    here: 'Here',
    spoken: '{{name}}, {{distance}}, {{direction}}',
    spokenHere: '{{name}}, here',
    group_one: '{{count}} place this way',
    group_other: '{{count}} places this way',
    hereGroup_one: '{{count}} place here',
    hereGroup_other: '{{count}} places here',
  },
  readings: {
    east: '{{angle}} east',
    west: '{{angle}} west',
    altitude: 'Altitude',
    modelOutdated: 'Model outdated',
  },
  card: {
    aheadLeft: 'Ahead, {{angle}} left',
    aheadRight: 'Ahead, {{angle}} right',
    empty: { title: 'Save a place to find it again', message: 'Mark this spot or add a target.' },
    hidden: { title: 'Your targets are hidden', message: 'Choose which ones to show here.' },
  },
  banners: {
    calibrate: 'Calibrate',
    details: 'Details',
    poor: { title: 'Compass may be wrong', message: 'Move it in a figure eight.' },
    disturbed: { title: 'Magnetic interference', message: 'Move away from metal.' },
    outdated: { title: 'Calibration is out of date', message: 'Move it in a figure eight.' },
  },
  mark: {
    action: 'Mark here',
    locating: 'Locating…',
    defaultName: 'Parked car',
    saved: '{{name}} saved here',
    renameTitle: 'Rename target',
    saveAnyway: 'Save anyway',
    stale: {
      title: 'Save your last position?',
      message:
        'Your phone last found you {{age}}. If you’ve moved since, the pin will be in the wrong place.',
    },
    inaccurate: {
      title: 'Save a rough position?',
      message: 'The pin may be {{distance}} off. Waiting a moment under open sky usually helps.',
    },
  },
  position: {
    title: 'My position',
    lastTitle: 'Last known position',
    accuracy: 'Accuracy',
    updated: 'Updated',
  },
} as const;
