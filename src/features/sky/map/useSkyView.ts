import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { rotateAzimuth } from '../../../core/projection/viewRotation';
import { useLiveListener, useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useDeclinationDeg } from '../../../ui/orientation/useDeclinationDeg';
import { SkyView } from './SkyView';

const INITIAL_ALTITUDE_DEG = 30;

/** Without a magnetometer, the view starts in manual mode, toward the equator. */
export function useSkyView(observer: LatLon): SkyView {
  const { magneticField, orientation, services } = useRuntime();
  const observerDeclinationDeg = useDeclinationDeg(observer);
  // The magnetometer is where the phone is, also while the map shows a distant place's sky.
  const declinationDeg = useLiveValue(magneticField)?.declinationDeg ?? observerDeclinationDeg;
  const isMotionReduced = useReducedMotion();
  const [view] = useState(() => {
    const newView = new SkyView(isMotionReduced);
    if (!services.motionSensors.hasSensor('magnetometer')) {
      newView.centerOn({
        azimuthDeg: observer.lat < 0 ? 0 : 180,
        altitudeDeg: INITIAL_ALTITUDE_DEG,
      });
    }
    return newView;
  });
  useLiveListener(orientation, (estimate) => {
    const hasHeading = estimate !== null && estimate.headingErrorDeg !== null;
    view.setPhoneRotation(
      hasHeading ? rotateAzimuth(estimate.deviceToMagneticEnu, declinationDeg) : null,
    );
  });
  return view;
}
