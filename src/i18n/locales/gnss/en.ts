export const en = {
  accuracy: 'Accuracy',
  needsLocation: 'Satellite signals need precise location.',
  retry: 'Retry',
  standardPosition: 'Standard position',
  stop: 'Turn off',
  supported: 'Supported',
  unsupported: {
    badge: 'Unsupported',
    title: 'Not available on this phone',
    message:
      'It doesn’t share the detailed satellite signals this needs. Compass, targets and tracking still work.',
    back: 'Back to tools',
  },
  fix: {
    label: 'Fix type: {{name}}',
    none: 'No fix',
    single: 'Single',
    float: 'Float',
    refining: 'Float · refining',
    fixed: 'Fixed',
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
    message: 'The receiver has shared none. A correction service can send them.',
    withCorrections: 'Your mountpoint hasn’t sent any. Add an orbit mountpoint.',
    action: 'Set up',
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
    rawSignals: {
      title: 'Raw signals',
      description: 'The app computes its own fix',
    },
    dualFrequency: {
      title: 'Dual frequency',
      description: 'Steadier near buildings',
    },
    carrierPhase: {
      title: 'Carrier phase',
      description: 'Needed for centimetres',
    },
    navigationMessages: {
      title: 'Navigation messages',
      description: 'Satellite orbits without internet',
    },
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
      message: 'Choose an RTCM 3 mountpoint with observations and a station position.',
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
    title: 'External receiver',
    enable: 'Use an external receiver',
    description: 'Its antenna is the reliable way to centimetres, on any phone.',
    host: 'Receiver address',
    instructions:
      'Join the same Wi-Fi as the receiver. In its settings, turn on a TCP server with RTCM 3 output: MSM7 once a second, and ephemeris messages if it has them.',
    unreachable: {
      title: 'Nothing from the receiver',
      message: 'Check its power, your Wi-Fi, the address and the port.',
    },
    unusable: {
      title: 'The receiver sends another format',
      message: 'Set its output to RTCM 3 with MSM7.',
    },
  },
  point: {
    action: 'Save point',
    title: 'Save a point',
    averaging: {
      title: 'Averaging',
      message: 'Hold still over the point, then save.',
    },
    paused: {
      title: 'Paused',
      message: 'The fix got worse. Your average so far is kept.',
    },
    position: 'Position',
    altitude: 'Antenna altitude',
    fixType: 'Fix type',
    samples: 'Readings',
    scatter: 'Spread',
    defaultName: 'Point {{index}}',
    restart: 'Restart',
    save: 'Save target',
    saved: '“{{name}}” saved to your targets',
    view: 'View',
  },
} as const;
