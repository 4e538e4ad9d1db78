export const en = {
  turn: {
    left: 'Turn left {{angle}}',
    right: 'Turn right {{angle}}',
    ahead: 'Straight ahead',
  },
  spokenTurn: {
    left: 'turn left {{angle}}',
    right: 'turn right {{angle}}',
    ahead: 'straight ahead',
  },
  onCourse: 'On course',
  spokenOnCourse: 'on course',
  roughlyOnCourse: 'Roughly this way',
  spokenRoughlyOnCourse: 'roughly this way',
  head: 'Head {{bearing}}',
  spokenNoHeading: 'no direction yet',
  spokenApproximate: 'about {{distance}}',
  summary: '{{name}}, {{distance}}, {{instruction}}',
  staleSummary: 'From your last position: {{name}}, {{distance}}, {{instruction}}',
  stepSummary: 'Going by your steps: {{name}}, {{distance}}, {{instruction}}',
  speech: '{{instruction}}. {{name}}, {{distance}}',
  lastLeg: '{{distance}} at {{bearing}} from your last position',
  noPosition: 'No position yet',
  stop: 'Stop guidance',
  idleTimeout: 'Guidance ended because your phone hasn’t moved for hours.',
  bearingField: {
    label: 'Bearing (°)',
    error: 'Enter a number from 0 to 360.',
  },
  output: {
    title: 'Sound and vibration',
    speech: 'Spoken directions',
    speechHelp: 'Works offline, with the screen off',
    tone: 'Direction tone',
    toneHelp: 'With headphones, turn toward the beep. Two notes mean on course.',
    vibrationHelp: 'Left: long, short\nRight: short, short, long',
    noVoice: {
      title: 'No offline English voice',
      message: 'Add one in your phone’s speech settings. The tone and vibration still work.',
      action: 'Add',
    },
  },
  arrived: {
    title: 'You’re here',
    message: '{{name}} is within about {{distance}}.',
  },
  nearby: {
    title: 'In this area',
    message: '{{name}} should be within {{distance}}.',
  },
  noSignal: {
    title: 'No signal',
    message: 'Move under open sky to find {{name}}.',
  },
  steps: {
    title: 'No signal: using your steps',
    message: 'Your position may be {{distance}} off.',
  },
  poorDestination: {
    title: 'This pin is approximate',
    message: 'The place may be {{distance}} from it.',
  },
  course: {
    title: 'Using your direction of travel',
    message: 'Turning the phone won’t move the arrow.',
  },
  poorCompass: {
    title: 'Arrow may be wrong',
    message: 'Keep clear of metal.',
    action: 'Calibrate',
  },
  noCompass: {
    title: 'Start walking to get an arrow',
    message: 'This phone has no compass sensor.',
  },
  carried: {
    title: 'Start walking to get a direction',
    message: 'Or hold the phone flat in front of you.',
  },
  poorFix: {
    title: 'Weak satellite signal',
    message: 'Your position may be {{distance}} off.',
  },
} as const;
