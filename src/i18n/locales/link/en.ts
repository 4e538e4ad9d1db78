export const en = {
  tabs: { host: 'Host', join: 'Join' },
  name: { label: 'Your name, as friends see it', required: 'Enter your name first.' },
  host: {
    title: 'Keep your group together',
    message: 'See where friends are over Wi-Fi, with no mobile data and no account.',
    ownNetwork: 'Create a Wi-Fi network',
    ownNetworkDetail:
      'For places whose Wi-Fi keeps phones apart. Automatic when there is no Wi-Fi.',
    action: 'Start session',
  },
  join: {
    tapTitle: 'Tap the host’s phone',
    tapMessage: 'or type the code on their screen',
    codeTitle: 'Type the host’s code',
    codeMessage: 'This phone can’t join by tapping.',
    nfcOffMessage: 'Or turn on NFC and tap their phone.',
    readTag: 'Tap to join',
    codeLabel: 'Six-digit session code',
    wrongCode: 'That code didn’t match. Check it on the host’s screen.',
    scan: 'Scan their code',
    action: 'Join',
    notAnInvitation: 'That isn’t a link session invitation',
    scanHint: 'Point at the host’s QR code',
    scanHelp: 'Ask the host to open Link session.',
  },
  nfc: {
    turnOn: 'Turn on NFC',
    readFailed: 'The tap didn’t work. Hold the phones still and retry.',
  },
  progress: {
    preparing: { title: 'Getting ready', message: 'Setting up Wi-Fi. This can take a moment.' },
    joining: { title: 'Looking for the session', message: 'Stay close to the host.' },
    leaving: { title: 'Ending the session', message: 'Your position is no longer shared.' },
  },
  turnOnWifi: 'Turn on Wi-Fi',
  chooseWifi: 'Choose Wi-Fi',
  failures: {
    local_network_denied: {
      title: 'Allow local network access',
      message:
        'It lets this phone reach your friends’ phones over Wi-Fi. Nothing goes to the internet.',
    },
    nearby_devices_denied: {
      title: 'Allow nearby devices',
      message:
        'It lets phones connect directly where there is no Wi-Fi. Older phones ask for precise location instead.',
    },
    wifi_off: {
      title: 'Wi-Fi is off',
      message: 'Phones find each other over Wi-Fi. It needs no internet and no mobile data.',
    },
    no_wifi_to_host: {
      title: 'No Wi-Fi to share',
      message:
        'This phone can’t create a network. Turn on Wi-Fi and connect to one, or let a friend whose phone can create one host.',
    },
    no_wifi_to_join: {
      title: 'Connect to the host’s Wi-Fi first',
      message:
        'If they created a network, its name and password are on their screen. Scanning their code connects you to it.',
    },
    create_network_failed: {
      title: 'Couldn’t create a network',
      message: 'Turn off your hotspot and screen casting, and check that location is on.',
    },
    join_network_failed: {
      title: 'Couldn’t join the host’s network',
      message:
        'Move closer and check that Wi-Fi is on. Their phone may also have reached its limit, often 8 phones.',
    },
    other_network: {
      title: 'The host is on another Wi-Fi',
      message: 'Connect to the same network as their phone.',
    },
    not_found: {
      title: 'No session found',
      message:
        'Check that you’re on the host’s Wi-Fi. Some networks hide sessions, so try scanning their code.',
    },
    not_inviting: {
      title: 'The code isn’t active',
      message: 'A code works only while it’s on your friend’s screen. Ask them to show it again.',
    },
    expired_invitation: {
      title: 'That session has ended',
      message: 'Ask your friend to show their current code.',
    },
    unreachable: {
      title: 'Can’t reach the host',
      message:
        'This Wi-Fi may keep phones apart. Ask a friend whose phone offers “Create a Wi-Fi network” to host with it on.',
    },
    other_version: {
      title: 'Your apps don’t match',
      message: 'The other phone has a different version. Update the app on both phones.',
    },
    full: {
      title: 'The session is full',
      message:
        'The host already has {{maximum}} people with them. You can join when someone leaves.',
    },
    unexpected: {
      title: 'The session didn’t start',
      message: 'Check that Wi-Fi is on, then try again.',
    },
  },
  status: { sharing: 'Sharing', interrupted: 'Paused' },
  invitation: {
    codeLabel: 'Session code',
    codeHint: 'Friends type it or scan it. No\u00A0mobile data needed.',
    scanTitle: 'Scan to join',
    scanHint: 'It also connects friends to this Wi-Fi.',
    lockedTitle: 'Code turned off',
    lockedHint: 'Too many wrong tries. Scanning still works.',
    renew: 'New code',
    enlarge: 'Enlarge the QR code',
    sheetHint: 'Anyone who scans this can see the group.',
    tapTitle: 'Or tap phones together',
    tapHint: 'Hold them back to back',
    nfcOffHint: 'Friends can then join with a tap',
    networkHint: 'To type the code, friends join this Wi-Fi first.',
    networkName: 'Wi-Fi name',
    passphrase: 'Password',
    show: 'Invite',
    showRadar: 'Show the radar',
  },
  peers: {
    title: 'With you',
    total: '{{current}} of {{total}} in reach',
    waiting: 'Waiting for friends',
    waitingHint: 'They appear here as they join',
    lostTitle: 'Out of reach',
    lostDetail: 'Last known positions',
    lastSeen: 'Last seen {{age}}',
    fixAge: 'Position from {{age}}',
    noFix: 'No position',
    updated: 'Updated {{age}}',
  },
  meetingPoint: {
    title: 'Meeting point',
    send: 'Send a meeting point',
    sendHint: 'Everyone gets the way there',
    change: 'Change the meeting point',
    sender: 'From {{name}}',
    pending: 'Not sent yet',
    here: 'Where I am now',
    save: 'Save as a target',
    saved: '{{name}} saved',
  },
  range: {
    title: 'Wi-Fi reaches about {{distance}} in the open',
    message: 'Less in crowds and indoors. Beyond that, you see where a friend last was.',
  },
  signals: {
    kinds: {
      come_to_me: 'Come to me',
      on_my_way: 'On my way',
      wait_for_me: 'Wait for me',
    },
    send: 'Send a signal',
    sendShort: 'Signal',
    toAll: 'Signal everyone',
    toOne: 'Signal {{name}}',
    everyone: 'Everyone',
    hint: 'One tap sends it. It waits for friends out of reach.',
    receiptCount: '{{current}} of {{total}} received it',
    received: 'Received',
    pending: 'Still trying',
    summary: '{{name}}: {{signal}}',
    navigate: 'Navigate',
  },
  alerts: {
    sentAt: 'Sent at {{time}}',
    lostOne: 'Lost contact with {{name}}',
    lostSeveral: 'Lost contact with {{total}} friends',
    position: 'Last position: {{distance}} {{direction}}, at {{time}}',
    positionHere: 'Last position: near you, at {{time}}',
    positionTime: 'Last position from {{time}}',
  },
  privacy: 'Only people in this session can see you.',
  locationNeeded: 'Friends can’t see where you are.',
  problems: {
    network_ended: {
      title: 'The group’s network has ended',
      message: 'Join the same Wi-Fi to reconnect, or start a new session.',
    },
    wifi_off: { title: 'Wi-Fi is off', message: 'Sharing resumes when it’s back on.' },
    no_wifi: {
      title: 'No Wi-Fi connection',
      message: 'Sharing resumes when you’re back in range.',
    },
    reconnecting: { title: 'Reconnecting', message: 'Nobody is in reach right now.' },
    turnOn: 'Turn on',
    chooseWifi: 'Choose',
    notifications: {
      title: 'Notifications are off',
      message: 'Signals won’t reach you while the phone is locked.',
    },
    background: { title: 'Keep the app open', message: 'Sharing pauses while the screen is off.' },
  },
  showCompass: 'See on compass',
  end: {
    action: 'Leave',
    title: 'Leave this session?',
    message:
      'You’ll stop sharing and no longer see your friends. They stay connected to each other.',
    ownerMessage:
      'Your friends use this phone’s Wi-Fi network, so they’ll stop seeing each other too.',
  },
  events: {
    joined: '{{name}} joined',
    left: '{{name}} left the session',
    resumed: 'Link session resumed. Friends in reach can see you.',
    expired: 'Your link session ended after 24 hours without contact.',
    save_failed: 'Couldn’t save the link session. It won’t resume if the app closes.',
    delete_failed: 'Couldn’t remove the saved link session. Leave it again if it resumes.',
    'meeting-point': '{{name}} sent a meeting point',
  },
  notification: 'Friends in the session can see where you are.',
  follow: {
    outdated: 'The arrow points to their last position.',
    noFix: {
      title: '{{name}} has no position',
      message: 'Guidance starts as soon as their phone finds one.',
    },
    gone: { title: 'No longer shared', message: 'Your friend has left, or the session has ended.' },
  },
} as const;
