import { CalibrationSession } from '../../../src/core/orientation/CalibrationSession';
import type { MagnetometerCalibration } from '../../../src/core/orientation/MagnetometerCalibration';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import { MS_PER_SECOND } from '../../../src/core/units/time';

export interface CompletedCalibration {
  readonly calibration: MagnetometerCalibration;
  readonly durationS: number;
}

/** Stops at success, as the app does. Returns null if the session is rejected or incomplete. */
export function runCalibrationSession(
  samples: readonly MotionSample[],
): CompletedCalibration | null {
  const session = new CalibrationSession();
  for (const sample of samples) {
    session.addSample(sample);
    const status = session.getStatus();
    if (status.state === 'succeeded') {
      const durationS = (sample.timestampMs - samples[0].timestampMs) / MS_PER_SECOND;
      return { calibration: status.calibration, durationS };
    }
  }
  return null;
}
