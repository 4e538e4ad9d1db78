import { createHaptics } from './createHaptics';

test.each([
  ['android', 'foreground', 'tick', ['haptics']],
  ['android', 'foreground', 'pulse', ['waveform']],
  ['android', 'background', 'pulse', ['waveform']],
  ['ios', 'foreground', 'pulse', ['haptics']],
  ['ios', 'background', 'pulse', ['vibration']],
  ['ios', 'background', 'tick', []],
])('in the %s %s plays a %s through %j', (platform, appState, pattern, expected) => {
  const usedOutputs = [];
  const androidVibrator = { playWaveform: () => usedOutputs.push('waveform') };
  const haptics = createHaptics({
    androidVibrator: platform === 'android' ? androidVibrator : null,
    hapticFeedback: { triggerPattern: () => usedOutputs.push('haptics') },
    vibration: { vibrate: () => usedOutputs.push('vibration') },
    appLifecycle: { isForeground: () => appState === 'foreground' },
    platform,
  });
  haptics.playPattern(pattern);
  expect(usedOutputs).toEqual(expected);
});

test('converts a double pulse to alternating off and on durations', () => {
  const androidVibrator = { playWaveform: jest.fn() };
  createHaptics({ androidVibrator, platform: 'android' }).playPattern('doublePulse');
  expect(androidVibrator.playWaveform).toHaveBeenCalledWith([0, 80, 100, 80]);
});

test.each(['android', 'ios'])('each pattern differs in the %s background', (platform) => {
  const recordPattern = jest.fn();
  const haptics = createHaptics({
    androidVibrator: platform === 'android' ? { playWaveform: recordPattern } : null,
    vibration: { vibrate: recordPattern },
    appLifecycle: { isForeground: () => false },
    platform,
  });
  ['pulse', 'doublePulse', 'longPulse', 'turnLeft', 'turnRight'].forEach(haptics.playPattern);
  expect(new Set(recordPattern.mock.calls.map(String)).size).toBe(5);
});
