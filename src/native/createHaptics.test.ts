import { createHaptics } from './createHaptics';

test.each([
  ['android', 'foreground', 'pulse', ['haptics']],
  ['android', 'background', 'pulse', ['haptics']],
  ['ios', 'foreground', 'pulse', ['haptics']],
  ['ios', 'background', 'pulse', ['vibration']],
  ['ios', 'background', 'tick', []],
])('in the %s %s plays a %s through %j', (platform, appState, pattern, expected) => {
  const usedOutputs = [];
  const haptics = createHaptics({
    hapticFeedback: { triggerPattern: () => usedOutputs.push('haptics') },
    vibration: { vibrate: () => usedOutputs.push('vibration') },
    appLifecycle: { isForeground: () => appState === 'foreground' },
    platform,
  });
  haptics.playPattern(pattern);
  expect(usedOutputs).toEqual(expected);
});
