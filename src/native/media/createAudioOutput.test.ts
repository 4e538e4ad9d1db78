import { flushPromises } from '../../../test/support/startRuntime';
import { createAudioOutput } from './createAudioOutput';

const VOICE = { languageTag: 'en-GB', isDefault: false, isInstalled: true, needsNetwork: false };

async function listVoiceIds(voices) {
  const audio = createAudioOutput({ nativeModule: { listVoices: async () => voices } });
  return (await audio.listOfflineVoices()).map(({ id }) => id);
}

test.each([{ needsNetwork: true }, { isInstalled: false }])(
  'omits a voice with %j',
  async (changes) => {
    expect(await listVoiceIds([{ ...VOICE, id: 'a', ...changes }])).toEqual([]);
  },
);

test('lists the default voice first', async () => {
  const voices = [
    { ...VOICE, id: 'a' },
    { ...VOICE, id: 'b', isDefault: true },
  ];

  expect(await listVoiceIds(voices)).toEqual(['b', 'a']);
});

test.each([
  { endedCount: 1, expected: true },
  { endedCount: 2, expected: false },
])(
  'isSpeaking is $expected after $endedCount of 2 utterances',
  async ({ endedCount, expected }) => {
    const resolvers = [];
    const speakText = () => new Promise((resolve) => resolvers.push(resolve));
    const audio = createAudioOutput({ nativeModule: { speakText } });
    audio.speakText('Turn left', VOICE);
    audio.speakText('On course', VOICE);

    resolvers.slice(0, endedCount).forEach((resolve) => resolve());
    await flushPromises();

    expect(audio.isSpeaking()).toBe(expected);
  },
);

test('passes samples as a 16-bit stereo WAV file', () => {
  const playWav = jest.fn();
  const base64 = { fromByteArray: (bytes) => Buffer.from(bytes).toString('base64') };

  createAudioOutput({ nativeModule: { playWav }, base64 }).playSamples({
    sampleRateHz: 22_050,
    values: Int16Array.of(1, -2),
  });

  // Written by the `wave` module of Python 3.
  expect(playWav).toHaveBeenCalledWith(
    'UklGRigAAABXQVZFZm10IBAAAAABAAIAIlYAAIhYAQAEABAAZGF0YQQAAAABAP7/',
  );
});
