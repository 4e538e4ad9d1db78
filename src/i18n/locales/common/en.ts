export const en = {
  actions: {
    allow: 'Allow',
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    showText: 'Show what you typed',
    hideText: 'Hide what you typed',
    close: 'Close',
    continue: 'Continue',
    copy: 'Copy',
    delete: 'Delete',
    details: 'Details',
    done: 'Done',
    edit: 'Edit',
    more: 'More options',
    openSettings: 'Open phone settings',
    rename: 'Rename',
    retry: 'Try again',
    save: 'Save',
    share: 'Share',
    undo: 'Undo',
  },
  tabs: {
    compass: 'Compass',
    targets: 'Targets',
    track: 'Track',
    sky: 'Sky',
    tools: 'Tools',
  },
  copied: 'Copied',
  loading: 'Loading',
  name: 'Name',
  unknownValue: 'Unknown',
  actionFailed: 'That didn’t work. Try again.',
  validation: {
    required: 'This can’t be empty.',
    tooLong: 'Too long. The limit is {{maximum}} characters.',
    invalid: 'This isn’t a valid value.',
  },
  export: {
    title: 'Your file is ready',
    save: 'Save to this phone',
    share: 'Send with another app',
    saved: 'File saved',
  },
  discard: {
    title: 'Discard what you entered?',
    message: 'It hasn’t been saved yet.',
    confirm: 'Discard',
  },
  location: {
    denied: {
      title: 'Location is off',
      message: 'No distances or true north.',
      action: 'Allow',
    },
    blocked: {
      title: 'Location is blocked',
      message: 'Allow it in phone settings.',
      action: 'Settings',
    },
    disabled: {
      title: 'Phone location is off',
      message: 'No distances or true north.',
      action: 'Turn on',
    },
    approximate: {
      title: 'Location is approximate',
      message: 'Distances need precise location.',
      action: 'Allow',
    },
    searching: {
      title: 'Finding where you are',
      message: 'Quickest outdoors, under open sky',
    },
    lost: {
      title: 'No satellite signal',
      message: 'Last position {{age}}',
    },
  },
  background: {
    action: 'Settings',
    battery_saver: {
      title: 'Battery Saver is on',
      message: 'Turn it off, or keep the screen on.',
    },
    background_restricted: {
      title: 'Battery use restricted',
      message: 'Choose Unrestricted, or keep the app open.',
    },
    interrupted: {
      title: 'Your phone paused the app',
      message: 'Set its battery use to Unrestricted.',
      notification: 'Recording, guidance and sharing have stopped. Tap to continue.',
    },
  },
  storage: {
    writeFailedTitle: 'Changes aren’t saved yet',
    writeFailedMessage: 'Free some space and keep the app open.',
    notSaved: 'Not saved yet. Free some space.',
    unreadableTitle: 'Your data can’t be opened',
    unreadableMessage:
      'Nothing has been deleted. Free some space or restart your phone, then try again.',
    newerVersionTitle: 'Update the app',
    newerVersionMessage:
      'Your data was saved by a newer version. It is safe and will open after you update.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved places are safe.',
  },
} as const;
