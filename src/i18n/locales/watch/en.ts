export const en = {
  title: 'Watch',
  beta: 'Beta',
  pairing: {
    checking: {
      label: 'Checking',
      title: 'Looking for your watch',
      message: 'This takes a moment.',
    },
    noWatch: {
      label: 'Not paired',
      title: 'No watch paired',
      message:
        'Follow the arrow on your wrist while your phone stays in a pocket. First pair your watch in its own app, with Bluetooth on.',
    },
    notInstalled: {
      label: 'App not installed',
      title: 'Install the app on your watch',
      message: 'Your watch is paired, but it doesn’t have Offline Navigation yet.',
    },
    outOfRange: {
      label: 'Out of range',
      title: 'Your watch is out of range',
      message: 'Bring it closer and turn on Bluetooth. Your changes will be sent when it’s back.',
    },
    connected: {
      label: 'Connected',
      title: 'Your watch is connected',
      message: 'Choose a target on your watch while this app is open, then put your phone away.',
    },
    other_version: {
      label: 'Update needed',
      title: 'Update both apps',
      message: 'The versions on your phone and your watch don’t work together.',
    },
  },
  applePairing: {
    notInstalled: {
      label: 'App not installed',
      title: 'Install the app on your watch',
      message: 'Open the Watch app on this iPhone and look under Available Apps.',
    },
    outOfRange: {
      label: 'Not active',
      title: 'Open the app on your watch',
      message:
        'The watch app is closed or out of range. Your changes will arrive when you open it nearby.',
    },
  },
  syncedTargets: 'Targets on your watch',
  syncedCount: '{{current}} of {{total}}',
  synced: 'On your watch',
  pending: 'Waiting to be sent',
  limit: {
    title: 'Your watch is full',
    message: 'It keeps your newest targets, up to {{limit}}.',
  },
  actions: {
    send: 'Send to watch',
    remove: 'Remove from watch',
    open: 'Open on watch',
    install: 'Install on watch',
    chooseTargets: 'Choose targets',
    details: 'Details',
  },
  toasts: {
    sending: 'Sending to your watch',
    queued: 'It will be sent when your watch connects',
    continue: 'Continue on your watch',
  },
  notification: {
    title: 'Guiding on your watch',
    text: 'Your watch is using this phone’s position.',
  },
  captions: {
    within: 'Within {{distance}}',
    lastPosition: 'From last position',
    weakSignal: 'Weak signal',
    locationOff: 'Turn on precise location on your phone',
    unavailable: 'No longer available',
  },
} as const;
