import { flushPromises, startRuntime } from '../../../test/support/startRuntime';

const SPEECH = { speaksDirections: true };
const TONE = { playsDirectionTone: true };

function createCue(turnDeg, alignment = 'turn') {
  const steering = turnDeg === null ? null : { turnDeg, alignment };
  return {
    steering,
    stateKey: alignment,
    turnDeg: turnDeg ?? 0,
    formatText: () => `${alignment} ${turnDeg}`,
  };
}

async function openChannel(settings = {}, state = {}) {
  const { simulator, runtime } = await startRuntime(state);
  runtime.store.updateSettings(settings);
  await flushPromises();
  const channel = runtime.guidanceOutput.openChannel();

  function repeatCue(cue, durationS = 1) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      channel.reportCue(cue);
      simulator.skipTime(1000);
    }
  }

  return {
    channel,
    runtime,
    simulator,
    repeatCue,
    getEvents: (type) => simulator.getEventDetails(type),
  };
}

test('makes no sound by default', async () => {
  const { repeatCue, getEvents } = await openChannel();

  repeatCue(createCue(90));

  expect([...getEvents('speech'), ...getEvents('tone')]).toEqual([]);
});

describe('speech', () => {
  test.each([
    { state: {}, expected: 'speech' },
    { state: { isScreenReaderRunning: true }, expected: 'announcement' },
    { state: { isScreenReaderRunning: true, isForeground: false }, expected: 'speech' },
    { state: { hasOfflineVoices: false }, expected: 'announcement' },
  ])('with $state, a cue is only a $expected', async ({ state, expected }) => {
    const { repeatCue, getEvents } = await openChannel(SPEECH, state);

    repeatCue(createCue(90));

    expect(['speech', 'announcement'].filter((type) => getEvents(type).length > 0)).toEqual([
      expected,
    ]);
  });

  test('finds a voice that was installed while the app was in the background', async () => {
    const { runtime, simulator } = await openChannel(
      { ...SPEECH, language: 'fr' },
      { hasOfflineVoices: false, isForeground: false },
    );

    simulator.setState({ hasOfflineVoices: true, isForeground: true });
    await flushPromises();

    expect(runtime.guidanceOutput.voice.getValue()).toMatchObject({ languageTag: 'fr-FR' });
  });

  test('leaves time to perform a turn before the next one', async () => {
    const { repeatCue, getEvents } = await openChannel(SPEECH);

    repeatCue(createCue(90));
    repeatCue(createCue(40), 2);

    expect(getEvents('speech')).toEqual(['turn 90']);
  });

  test('an event interrupts a sentence', async () => {
    const { channel, getEvents } = await openChannel(SPEECH);

    channel.reportCue(createCue(90));
    channel.reportEvent(createCue(-90));

    expect(getEvents('speech')).toEqual(['turn 90', 'turn -90']);
  });

  test('an event does not repeat a turn that the user is about to make', async () => {
    const { channel, getEvents } = await openChannel(SPEECH);

    channel.reportCue(createCue(90));
    channel.reportEvent(createCue(120));

    expect(getEvents('speech')).toEqual(['turn 90']);
  });

  test('states no new distance in the last 15 m', async () => {
    const { repeatCue, getEvents } = await openChannel(SPEECH);

    repeatCue({ ...createCue(0, 'onCourse'), distanceM: 20 }, 10);
    repeatCue({ ...createCue(0, 'onCourse'), distanceM: 6 });

    expect(getEvents('speech')).toHaveLength(1);
  });

  test('repeats an ignored turn after 6, 12, 24 and 48 s', async () => {
    const { repeatCue, getEvents } = await openChannel(SPEECH);

    repeatCue(createCue(90), 120);

    expect(getEvents('speech')).toHaveLength(5);
  });
});

describe('the tone', () => {
  test.each([
    { cue: createCue(90), expected: 4 },
    { cue: createCue(0, 'onCourse'), expected: 2 },
    { cue: createCue(null), expected: 0 },
  ])('plays $expected times in 4 s for $cue.steering', async ({ cue, expected }) => {
    const { repeatCue, getEvents } = await openChannel(TONE);

    repeatCue(cue, 4);

    expect(getEvents('tone')).toHaveLength(expected);
  });
});

describe('vibration', () => {
  test.each([
    { cue: createCue(-40), expected: ['turnLeft'] },
    { cue: createCue(40), expected: ['turnRight'] },
    { cue: createCue(12), expected: [] },
    { cue: createCue(0, 'onCourse'), expected: ['doublePulse'] },
    { cue: createCue(0, 'roughlyOnCourse'), expected: [] },
  ])('10 s of $cue.steering play $expected', async ({ cue, expected }) => {
    const { repeatCue, getEvents } = await openChannel();

    repeatCue(cue, 10);

    expect(getEvents('haptic')).toEqual(expected);
  });

  test('repeats a turn while the phone is locked', async () => {
    const { repeatCue, getEvents } = await openChannel({}, { isForeground: false });

    repeatCue(createCue(-40), 10);

    expect(getEvents('haptic')).toEqual(['turnLeft', 'turnLeft']);
  });
});

test('a newer channel mutes an older one until it is closed', async () => {
  const { runtime, repeatCue, getEvents } = await openChannel();
  const newerChannel = runtime.guidanceOutput.openChannel();

  repeatCue(createCue(-90), 5);
  newerChannel.closeChannel();
  repeatCue(createCue(90));

  expect(getEvents('haptic')).toEqual(['turnRight']);
});

test.each([
  { kind: 'a turn', cue: createCue(-90), expected: [] },
  { kind: 'no direction', cue: createCue(null), expected: ['pulse'] },
])('an event with $kind on a muted channel plays $expected', async ({ cue, expected }) => {
  const { channel, runtime, getEvents } = await openChannel();
  runtime.guidanceOutput.openChannel();

  channel.reportEvent(cue);

  expect(getEvents('haptic')).toEqual(expected);
});

test('an unmuted channel does not interrupt the last sentence of the closed one', async () => {
  const { channel, runtime, getEvents } = await openChannel(SPEECH);
  const newerChannel = runtime.guidanceOutput.openChannel();
  newerChannel.reportEvent(createCue(null, 'arrived'));
  newerChannel.closeChannel();

  channel.reportCue(createCue(90));

  expect(getEvents('speech')).toEqual(['arrived null']);
});
