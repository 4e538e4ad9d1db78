import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Icon } from '../../../ui/components/Icon';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH, RADII } from '../../../ui/theme/metrics';

/** From the top of the caliper to its zero line. */
export const ZERO_OFFSET_DP = 26;
/** The whole band around the marker line can be dragged. */
export const MARKER_BAND_HEIGHT_DP = 64;
const LINE_WIDTH_DP = 2;

interface CaliperProps extends PropsWithChildren {
  /** From the zero line to the marker. */
  readonly spanDp: number;
  readonly label: string;
  readonly valueText: string;
  /** `flex-start` keeps the handle clear of an object in the middle. */
  readonly handleAlignment?: 'center' | 'flex-start';
  /** `changeDp` is the movement since the previous call, positive downward. */
  readonly onDrag: (changeDp: number) => void;
  /** A screen reader's adjustment. */
  readonly onStep: (direction: 1 | -1) => void;
}

/** A zero line and a draggable marker, which cover their parent and `children`. */
export function Caliper({
  spanDp,
  label,
  valueText,
  handleAlignment = 'center',
  onDrag,
  onStep,
  children,
}: CaliperProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({ changeY }) => onDrag(changeY),
  });
  const lineStyle = [styles.line, { backgroundColor: colors.primary }];
  const handleFill = isNight ? colors.primaryContainer : colors.primary;
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.span, { height: spanDp, backgroundColor: colors.primaryContainer }]} />
      {children}
      <View style={[lineStyle, styles.zeroLine]} />
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuenow={Math.round(spanDp)}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={[styles.marker, { transform: [{ translateY: spanDp }] }]}
        >
          <View style={lineStyle} />
          <View
            style={[
              styles.handle,
              {
                alignSelf: handleAlignment,
                backgroundColor: handleFill,
                borderColor: colors.primary,
              },
            ]}
          >
            <Icon name="unfold-more-horizontal" color={isNight ? 'primary' : 'onPrimary'} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  span: { position: 'absolute', top: ZERO_OFFSET_DP, width: '100%', opacity: 0.65 },
  line: { position: 'absolute', width: '100%', height: LINE_WIDTH_DP },
  zeroLine: { top: ZERO_OFFSET_DP - LINE_WIDTH_DP / 2 },
  marker: {
    position: 'absolute',
    top: ZERO_OFFSET_DP - MARKER_BAND_HEIGHT_DP / 2,
    width: '100%',
    height: MARKER_BAND_HEIGHT_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    marginHorizontal: 12,
    width: 72,
    height: 36,
    borderRadius: RADII.full,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
