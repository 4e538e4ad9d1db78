import type { Vibration } from 'react-native';
import type * as HapticFeedback from 'react-native-haptic-feedback';

import type { HapticPattern, Haptics } from '../../services/system/Haptics';
import type { AppLifecycle } from '../../services/system/lifecycle';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeVibratorAndroid';

function createPulse(startMs: number, durationMs: number): HapticFeedback.HapticEvent {
  return { type: 'continuous', time: startMs, duration: durationMs, intensity: 1, sharpness: 0.5 };
}

const HAPTIC_EVENTS: Record<HapticPattern, HapticFeedback.HapticEvent[]> = {
  tick: [{ type: 'transient', time: 0, intensity: 0.6, sharpness: 0.8 }],
  pulse: [createPulse(0, 80)],
  doublePulse: [createPulse(0, 80), createPulse(180, 80)],
  longPulse: [createPulse(0, 500)],
  turnLeft: [createPulse(0, 350), createPulse(500, 80)],
  turnRight: [createPulse(0, 80), createPulse(230, 80), createPulse(460, 350)],
};

/** The delay before each iOS system vibration. One lasts about 400 ms, too long for a `tick`. */
const IOS_VIBRATION_DELAYS_MS: Record<Exclude<HapticPattern, 'tick'>, number[]> = {
  pulse: [0],
  doublePulse: [0, 700],
  longPulse: [0, 400, 400],
  turnLeft: [0, 400, 800],
  turnRight: [0, 700, 700, 400],
};

/** Converts `events` to the alternating off and on durations of an Android waveform. */
function listWaveformDurationsMs(events: HapticFeedback.HapticEvent[]): number[] {
  const durationsMs: number[] = [];
  let previousEndMs = 0;
  for (const { time, duration = 0 } of events) {
    durationsMs.push(time - previousEndMs, duration);
    previousEndMs = time + duration;
  }
  return durationsMs;
}

interface HapticsDependencies {
  /** Absent on iOS. */
  readonly androidVibrator?: Spec | null;
  readonly hapticFeedback: Pick<typeof HapticFeedback, 'triggerPattern'>;
  readonly vibration: Pick<typeof Vibration, 'vibrate'>;
  readonly appLifecycle: AppLifecycle;
  readonly platform: PhonePlatform;
}

export function createHaptics({
  androidVibrator,
  hapticFeedback,
  vibration,
  appLifecycle,
  platform,
}: HapticsDependencies): Haptics {
  return {
    playPattern: (pattern) => {
      // The library vibrates as touch feedback, which Android's settings and Battery Saver suppress.
      if (androidVibrator && pattern !== 'tick') {
        androidVibrator.playWaveform(listWaveformDurationsMs(HAPTIC_EVENTS[pattern]));
        return;
      }
      const isCoreHapticsSuspended = platform === 'ios' && !appLifecycle.isForeground();
      if (!isCoreHapticsSuspended) {
        // The app has its own haptics setting, so guidance continues with the ringer silenced.
        hapticFeedback.triggerPattern(HAPTIC_EVENTS[pattern], {
          ignoreAndroidSystemSettings: true,
        });
      } else if (pattern !== 'tick') {
        vibration.vibrate(IOS_VIBRATION_DELAYS_MS[pattern]);
      }
    },
  };
}
