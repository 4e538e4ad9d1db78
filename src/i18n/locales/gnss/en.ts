export const en = {
  accuracy: 'Accuracy',
  needsLocation: 'Satellite signals need precise location.',
  retry: 'Retry',
  standardPosition: 'Standard position',
  stop: 'Turn off',
  supported: 'Supported',
  unsupported: {
    badge: 'Unsupported',
    title: 'Centimetres need a receiver',
    message:
      'This phone doesn’t share detailed satellite signals. You can still save points to a few metres.',
  },
  fix: {
    label: 'Fix type: {{name}}',
    none: 'No fix',
    /** For a chip. `none` is a step beside the other fix types, where a shorter word serves. */
    missing: 'No fix',
    single: 'Single',
    float: 'Float',
    refining: 'Float · refining',
    fixed: 'Fixed',
    standard: 'Standard',
  },
  noSolution: {
    too_few_satellites: {
      title: 'Looking for satellites',
      message: 'Quickest outdoors, under open sky',
    },
    no_ephemeris: {
      title: 'Reading the satellites’ orbits',
      message: 'About a minute under open sky',
    },
    inconsistent_measurements: {
      title: 'The signals disagree',
      message: 'Move away from walls and trees',
    },
  },
  noOrbits: {
    title: 'No satellite orbits yet',
    message: 'Download them, a few MB, to work for about two hours. Your position isn’t sent.',
    action: 'Download',
    downloading: 'Downloading orbits…',
    failed: 'Couldn’t get the orbits',
    failures: {
      unreachable: 'Check your internet connection.',
      timeout: 'Your connection is too slow here.',
      http_error: 'The server isn’t providing them right now.',
      corrupted: 'The downloaded file can’t be read.',
      outdated: 'The file has no current orbits. Check your phone’s date and time.',
    },
  },
  wrongBase: {
    title: 'Base station is about {{distance}} off',
    message: 'It reports a wrong position for itself, so its corrections aren’t used.',
    action: 'Change',
  },
  sky: {
    description: 'Sky plot. Satellites in use: {{used}} of {{total}}.',
    count: '{{used}} of {{total}}',
    satellites: 'satellites',
    used: 'In use',
    unused: 'Not used',
  },
  signal: {
    title: 'Signal strength',
    description:
      '{{name}}: {{used}} of {{total}} in use, average strength {{strength}} decibel-hertz',
  },
  capabilities: {
    phone: 'What this phone provides',
    external: 'What your receiver provides',
    yes: 'Yes',
    no: 'No',
    unknown: 'Not yet',
    rawSignals: 'Raw signals',
    dualFrequency: 'Dual frequency',
    carrierPhase: 'Carrier phase',
    navigationMessages: 'Navigation messages',
    positions: 'Its own position (NMEA)',
    accuracyReports: 'Its accuracy (GST)',
  },
  stream: {
    off: 'Off',
    connecting: 'Connecting…',
    receiving: 'Receiving · {{age}}',
    reconnecting: 'Reconnecting…',
    failed: 'Check settings',
  },
  corrections: {
    title: 'Corrections',
    enable: 'Use corrections',
    description: 'Can sharpen your position to a few centimetres. Needs a connection.',
    baseline: 'Base station distance',
    distantBase: 'Too far for centimetres. Choose a nearer mountpoint.',
    lost: 'Corrections lost.',
    lostWithAccuracy: 'Corrections lost. Now {{accuracy}}.',
  },
  form: {
    provider: 'From your correction provider',
    host: 'Caster address',
    port: 'Port',
    mountpoint: 'Mountpoint',
    user: 'User name',
    password: 'Password',
    passwordHelp: 'Stored securely on this phone',
    tls: 'Encrypt the connection',
    tlsDescription: 'TLS keeps your password private.',
    sendPosition: 'Send my position',
    sendPositionDescription: 'Some networks need it to pick a nearby station.',
    ephemerisMountpoint: 'Orbit mountpoint',
    ephemerisHelp:
      'Optional. For when neither the receiver nor the mountpoint provides orbits (ephemeris).',
    connect: 'Save and connect',
    invalidHost: 'Enter a host name or an IP address.',
    invalidPort: '1 to 65535',
    invalidMountpoint: 'Use no spaces or accented letters.',
    invalidUser: 'A user name can’t contain a colon.',
  },
  deleteCaster: {
    action: 'Delete this caster',
    title: 'Delete this caster?',
    message: 'Its address and your password will be removed from this phone.',
  },
  consent: {
    plainText: {
      title: 'Connect without encryption?',
      message:
        'Others on the network could read your password and any position you send to {{host}}, or alter the corrections.',
      confirm: 'Connect',
    },
    position: {
      title: 'Send your position?',
      message:
        '{{host}} will get your exact position every 10 seconds while connected, to choose corrections for where you are.',
      confirm: 'Send',
    },
  },
  mountpoints: {
    action: 'Choose from the caster’s list',
    title: 'Mountpoints',
    loading: 'Getting the list…',
    search: 'Name or town',
    needsPosition: 'Needs your position',
    unsupported: 'Not supported',
    empty: 'No mountpoints found. You can still type one in the form.',
    more: 'Showing {{shown}} of {{total}}. Search to find the others.',
  },
  failures: {
    offline: {
      title: 'You’re offline',
      message: 'Corrections need mobile data or Wi-Fi.',
    },
    unauthorized: {
      title: 'Wrong user name or password',
      message: 'Check both, including capital letters.',
    },
    forbidden: {
      title: 'Access refused',
      message: 'Ask your provider whether your account covers this mountpoint.',
    },
    unknown_mountpoint: {
      title: 'Mountpoint not found',
      message: 'Check its spelling or choose one from the list.',
    },
    timeout: {
      title: 'The caster isn’t answering',
      message: 'Check your signal, the port and whether it offers encryption.',
    },
    unreachable: {
      title: 'Can’t reach the caster',
      message: 'Check the address and port.',
    },
    closed: {
      title: 'The connection was closed',
      message: 'If this repeats, check the port and encryption.',
    },
    tls_handshake: {
      title: 'This port has no encryption',
      message: 'Use your provider’s TLS port, or turn encryption off.',
      action: 'Turn off',
    },
    certificate: {
      title: 'The caster can’t prove its identity',
      message: 'Your password wasn’t sent. Check the address and your phone’s date.',
    },
    caster_error: {
      title: 'The caster reported an error',
      message: 'It may be busy. Try again later.',
    },
    not_ntrip: {
      title: 'That isn’t a caster',
      message: 'Check the address and port, or sign in to your Wi-Fi.',
    },
    no_data: {
      title: 'Connected, but nothing arrives',
      message: 'The station may be down or waiting for your position.',
    },
    unusable_data: {
      title: 'This stream can’t be used',
      message: 'Choose an RTCM\u00A03 mountpoint with observations and a station position.',
    },
    keychain: {
      title: 'Your password can’t be read',
      message: 'Enter it again and save.',
    },
    too_large: {
      title: 'The list is too long',
      message: 'Type the mountpoint in the form instead.',
    },
  },
  localNetwork: {
    title: 'No access to the local network',
    message: 'It’s needed to reach devices on your Wi-Fi.',
  },
  receiver: {
    title: 'Receiver',
    enable: 'Use an external receiver',
    description: 'Its antenna is the reliable way to centimetres, on any phone.',
    host: 'Receiver address',
    instructions:
      'Join the same Wi-Fi as the receiver. In its settings, turn on a TCP server with NMEA output (GGA, GST and RMC) or RTCM\u00A03 output (MSM7), at least once a second.',
    unreachable: {
      title: 'Nothing from the receiver',
      message: 'Check its power, your Wi-Fi, the address and the port.',
    },
    unusable: {
      title: 'The receiver sends nothing usable',
      message: 'Restart it, and set its output to NMEA with GGA, or to RTCM\u00A03 with MSM7.',
    },
    wifi: 'Wi-Fi',
    wifiTitle: 'Wi-Fi receiver',
    enterAddress: 'Enter an address',
    phone: 'This phone',
    addressDescription: 'Of a receiver on your network',
    phoneDescription: 'Its built-in antenna',
    connected: 'Connected',
    satellites: 'Satellites in use: {{value}}',
  },
  noAccuracy: {
    title: 'The receiver reports no accuracy',
    message: 'The ~ value is only typical. Turn on its GST messages.',
  },
  bluetooth: {
    title: 'Bluetooth',
    searching: 'Searching…',
    le: 'Nearby',
    spp: 'Paired',
    unreachable: 'Check that it’s on and close by, and that Bluetooth is on.',
    permission: {
      title: 'Find receivers nearby',
      message: 'The app needs access to Bluetooth.',
    },
    scanning: {
      title: 'No receiver found yet',
      message: 'Turn it on. Some must first be paired in your phone’s settings.',
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Turn it on in your phone’s settings.',
    },
    unsupported: {
      title: 'No Bluetooth on this phone',
      message: 'Connect your receiver over Wi-Fi.',
    },
    failed: {
      title: 'The search didn’t start',
      message: 'Turn Bluetooth off and on again.',
    },
  },
} as const;
