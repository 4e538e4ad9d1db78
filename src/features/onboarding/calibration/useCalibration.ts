import { useEffect, useEffectEvent, useState } from 'react';

import {
  CalibrationSession,
  type CalibrationStatus,
} from '../../../core/orientation/CalibrationSession';
import { useIsScreenActive, useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { describeProgress } from './describeProgress';

export interface Calibration {
  readonly status: CalibrationStatus;
  readonly restartCalibration: () => void;
}

/** Runs a calibration while the screen is active. Only a successful fit replaces the stored one. */
export function useCalibration(): Calibration {
  const { feedback, motionSampler, store } = useRuntime();
  const localization = useLocalization();
  const [session, setSession] = useState(() => new CalibrationSession());
  const [status, setStatus] = useState(() => session.getStatus());
  const isCollecting = useIsScreenActive() && status.state === 'collecting';
  useScreenWakeLock(isCollecting);

  const handleStatusChange = useEffectEvent((newStatus: CalibrationStatus) => {
    setStatus(newStatus);
    if (newStatus.state === 'collecting') {
      const { percentage, hint } = describeProgress(newStatus.progress, localization);
      feedback.announceGuidance(`${percentage.spokenText}. ${hint}`);
      return;
    }
    if (newStatus.state === 'succeeded') {
      store.magnetometerCalibration.setValue(newStatus.calibration);
      feedback.playHaptic('longPulse');
    }
    feedback.announceEvent(localization.t(`onboarding.calibration.${newStatus.state}.title`));
  });

  useEffect(() => {
    if (!isCollecting) {
      return undefined;
    }
    return motionSampler.allSamples.subscribe((samples) => {
      const previousStatus = session.getStatus();
      samples.forEach((sample) => session.addSample(sample));
      if (session.getStatus() !== previousStatus) {
        handleStatusChange(session.getStatus());
      }
    });
  }, [isCollecting, motionSampler, session]);

  function restartCalibration(): void {
    const newSession = new CalibrationSession();
    setSession(newSession);
    setStatus(newSession.getStatus());
  }

  return { status, restartCalibration };
}
