import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { toDegrees } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import { AppText } from '../../../ui/components/AppText';
import { GuidanceArrow } from '../../../ui/guidance/GuidanceArrow';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { computeFaceRadius } from '../../../ui/instruments/dial/dialGeometry';
import { DialDrawing, DialLayer, UprightMarker } from '../../../ui/instruments/dial/DialLayer';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH } from '../../../ui/theme/metrics';
import { formatOffset, isOffLine } from '../model/BearingGuidance';
import { useBearingLock } from '../useBearingLock';
import type { LockedPartProps } from './DeviationArc';

// Lengths are in dp.
const SHIFT_PER_METRE = 6.5;
const MAXIMUM_SHIFT_RATIO = 0.62;
const LINE_WIDTH = 4;
const BAND_WIDTH = 28;
/** The gap between an end of the line and the face edge. */
const END_INSET = 16;
const USER_MARKER_SIZE = 28;
/** The label lies behind the dashed leader, and needs this shift to clear the line. */
const MINIMUM_LABELLED_SHIFT = 38;
const LABEL_SETBACK = 28;

/** The user in the centre, and the locked line beside them by their offset. */
export function CourseLine({
  radius,
  trueBearingDeg,
  trueHeadingDeg,
}: LockedPartProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const localization = useLocalization();
  const faceRadius = computeFaceRadius(radius);
  const maximumShift = MAXIMUM_SHIFT_RATIO * faceRadius;
  const { shift, label } = useLiveReading(useBearingLock().guidance, (guidance) => {
    const progress = guidance?.progress ?? null;
    const unclampedShift = Math.round(-SHIFT_PER_METRE * (progress?.offsetM ?? 0));
    return {
      shift: clampToRange(unclampedShift, -maximumShift, maximumShift),
      label: progress && isOffLine(progress) ? formatOffset(progress, localization).text : null,
    };
  });
  const halfLength = Math.sqrt((faceRadius - END_INSET) ** 2 - shift ** 2);
  const markerColors = {
    backgroundColor: isNight ? colors.background : colors.onSurface,
    borderColor: colors.onSurface,
  };
  return (
    <>
      <DialLayer trueBearingDeg={trueBearingDeg} trueHeadingDeg={trueHeadingDeg}>
        <DialDrawing radius={radius}>
          <G fill="none" strokeWidth={LINE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
            <Path
              d={`M${shift} ${halfLength}V${-halfLength}`}
              stroke={colors.surface}
              strokeWidth={BAND_WIDTH}
            />
            <Path
              d={`M${shift} 0V${halfLength}`}
              stroke={colors.onSurfaceVariant}
              strokeDasharray="0.1 10"
            />
            <Path d={`M${shift} 0V${-halfLength}m-8 10l8 -10l8 10`} stroke={colors.onSurface} />
          </G>
          {label !== null && (
            <>
              <Path
                d={`M0 0H${shift}`}
                stroke={colors.warning}
                strokeWidth={2}
                strokeDasharray="4 4"
              />
              <Circle cx={shift} r={4.5} fill={colors.warning} />
            </>
          )}
        </DialDrawing>
      </DialLayer>
      <View aria-hidden style={[styles.userMarker, markerColors]}>
        <GuidanceArrow size={16} color={isNight ? 'onSurface' : 'background'} />
      </View>
      {label !== null && Math.abs(shift) >= MINIMUM_LABELLED_SHIFT && (
        <UprightMarker
          trueBearingDeg={trueBearingDeg + toDegrees(Math.atan2(shift / 2, -LABEL_SETBACK))}
          trueHeadingDeg={trueHeadingDeg}
          orbitRadius={Math.hypot(shift / 2, LABEL_SETBACK)}
        >
          <AppText variant="labelMedium" weight={600} color="warning" allowFontScaling={false}>
            {label}
          </AppText>
        </UprightMarker>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  userMarker: {
    position: 'absolute',
    width: USER_MARKER_SIZE,
    height: USER_MARKER_SIZE,
    borderRadius: USER_MARKER_SIZE / 2,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
