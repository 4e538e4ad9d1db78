import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { normalizeSignedDegrees } from '../../../core/math/angles';
import type { CompassObservable } from '../../../runtime/orientation/observeCompassState';
import { isHeadingExact } from '../../../runtime/orientation/observeHeading';
import type { NorthReference } from '../../../store/settings';
import { useTickListener } from '../../../ui/hooks/clockHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useRoundedHeadingDeg } from './useRoundedHeadingDeg';

/** Smaller turns are not announced, so that the user can explore the screen without interruption. */
const MINIMUM_ANNOUNCED_TURN_DEG = 15;

interface DialDescriptionProps {
  readonly compass: CompassObservable;
  readonly northRef: NorthReference;
}

/** The dial as one screen-reader sentence, which is also announced after a turn. */
export function DialDescription({ compass, northRef }: DialDescriptionProps): ReactElement {
  const { feedback } = useRuntime();
  const { t, formatter } = useLocalization();
  const headingDeg = useRoundedHeadingDeg(compass);
  const source = useLiveReading(compass, (state) => state?.source ?? 'compass');
  const isExact = useLiveReading(compass, isHeadingExact);
  const heading =
    headingDeg === null ? t('common.unknownValue') : formatter.formatBearing(headingDeg).spokenText;
  const sentence = t(`compass.dial.${source}`, {
    heading: isExact ? heading : t('compass.dial.approximate', { heading }),
    north: t(`compass.north.${northRef}`),
  });

  const announcedHeadingDegRef = useRef(headingDeg);
  useTickListener(() => {
    if (headingDeg === null) {
      return;
    }
    announcedHeadingDegRef.current ??= headingDeg;
    const turnDeg = Math.abs(normalizeSignedDegrees(headingDeg - announcedHeadingDegRef.current));
    if (turnDeg >= MINIMUM_ANNOUNCED_TURN_DEG && feedback.announceGuidance(sentence)) {
      announcedHeadingDegRef.current = headingDeg;
    }
  });

  return <View accessible role="img" aria-label={sentence} style={StyleSheet.absoluteFill} />;
}
