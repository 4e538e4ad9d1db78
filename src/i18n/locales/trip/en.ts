export const en = {
  title: 'Before a trip',
  description: 'What to download while online',
  message: 'The compass, targets and tracks need no download. Get these while you’re online.',
  offline: 'Go online to download. What you already have still works.',
  missing: 'Not downloaded',
  map: {
    title: 'Map',
    purpose: 'Paths, streets, terrain and search for where you’re going.',
    choose: 'Choose area',
    add: 'Add area',
    view: 'View',
  },
  satellites: {
    title: 'Satellites',
    purpose: 'For passes of the space station and others. Good for two weeks.',
  },
  orbits: {
    title: 'GPS orbits',
    purpose: 'Only for Precise position. Good for about two hours, so get them last.',
    valid: 'Good until {{time}}',
    outdated: 'Out of date or incomplete',
    unsupported: 'Not needed on this phone',
  },
} as const;
