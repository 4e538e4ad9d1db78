import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import {
  type MarkerOffsets,
  MAXIMUM_MARKER_FONT_SCALE,
  useMarkerPosition,
  usePillColors,
} from '../markers/MarkerPill';
import { getPathColor, type PathLabel } from './pathLabels';

const CROSSING_ICONS = {
  sun: { rise: 'weather-sunset-up', set: 'weather-sunset-down' },
  moon: { rise: 'arrow-up', set: 'arrow-down' },
} as const;

interface TimeLabelProps {
  readonly label: PathLabel;
  readonly offsets: SharedValue<MarkerOffsets>;
  readonly onMeasure: (labelId: string, size: ScreenSize) => void;
}

/** A screen reader skips it, because the panel states the crossings. */
export const TimeLabel = memo(function TimeLabel({
  label: { id, bodyId, text, direction },
  offsets,
  onMeasure,
}: TimeLabelProps): ReactElement {
  const theme = useAppTheme();
  const isFilled = direction !== null && !theme.isNight;
  const fill = isFilled && { backgroundColor: getPathColor(bodyId, theme) };
  const color = isFilled ? 'background' : 'onSurface';
  return (
    <Animated.View
      aria-hidden
      onLayout={({ nativeEvent }) => onMeasure(id, nativeEvent.layout)}
      style={[styles.pill, usePillColors(false), fill, useMarkerPosition(offsets, id)]}
    >
      {direction !== null && (
        <Icon name={CROSSING_ICONS[bodyId][direction]} size={16} color={color} />
      )}
      <AppText
        variant="labelLarge"
        weight={600}
        color={color}
        maxFontSizeMultiplier={MAXIMUM_MARKER_FONT_SCALE}
      >
        {text}
      </AppText>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADII.full,
    pointerEvents: 'none',
  },
});
