import { type ReactElement, type ReactNode, useId, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ScreenRectangle, ScreenSize } from '../../core/projection/screenGeometry';
import { useViewSize } from '../hooks/layoutHooks';
import { ToastAnchor, ToastHost } from '../overlays/ToastHost';
import { useAppTheme } from '../theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../theme/metrics';

const LABEL_MARGIN = 6;
/** How far the shade behind the header extends below it. */
const SCRIM_FADE_HEIGHT = 24;

function HeaderScrim({ width, height }: ScreenSize): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const totalHeight = height + SCRIM_FADE_HEIGHT;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width={width} height={totalHeight}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.92} />
            <Stop
              offset={(height - 8) / totalHeight}
              stopColor={colors.background}
              stopOpacity={0.64}
            />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={totalHeight} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface SceneLayoutProps {
  readonly header: ReactNode;
  readonly banner: ReactNode;
  /** Floats above the panel. */
  readonly controls?: ReactNode;
  readonly panel: ReactNode;
  /** The scene covers the screen. `labelBounds` is the part that the other views leave free. */
  readonly renderScene?: (size: ScreenSize, labelBounds: ScreenRectangle) => ReactNode;
}

/** The frame of a full-screen sky or camera view. */
export function SceneLayout({
  header,
  banner,
  controls,
  panel,
  renderScene,
}: SceneLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useViewSize();
  const [headerSize, handleHeaderLayout] = useViewSize();
  const [topSize, handleTopLayout] = useViewSize();
  const [bottomHeight, setBottomHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const maximumPanelHeight = useWindowDimensions().height / 2 - controlsHeight;
  const labelBounds = useMemo(
    () =>
      size &&
      topSize && {
        left: LABEL_MARGIN,
        top: topSize.height + LABEL_MARGIN,
        right: size.width - LABEL_MARGIN,
        bottom: size.height - bottomHeight - LABEL_MARGIN,
      },
    [size, topSize, bottomHeight],
  );
  const panelColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <ToastHost style={styles.container} onLayout={handleLayout}>
      {size && labelBounds && renderScene?.(size, labelBounds)}
      {headerSize && <HeaderScrim {...headerSize} />}
      <View style={styles.passThrough} onLayout={handleTopLayout}>
        <View style={{ paddingTop: insets.top }} onLayout={handleHeaderLayout}>
          {header}
        </View>
        <View style={styles.banner}>{banner}</View>
      </View>
      <View
        style={styles.passThrough}
        onLayout={({ nativeEvent }) => setBottomHeight(nativeEvent.layout.height)}
      >
        <View
          style={styles.passThrough}
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        >
          {controls}
        </View>
        <ToastAnchor style={[styles.toastAnchor, !panel && { paddingBottom: insets.bottom }]} />
        {panel && (
          <ScrollView
            alwaysBounceVertical={false}
            style={[styles.panel, panelColors, { maxHeight: maximumPanelHeight }]}
            contentContainerStyle={[
              styles.panelContent,
              { paddingBottom: Math.max(insets.bottom, 12) },
            ]}
          >
            {panel}
          </ScrollView>
        )}
      </View>
    </ToastHost>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'space-between', overflow: 'hidden' },
  scrim: { position: 'absolute', top: 0, pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
  banner: { paddingTop: 4, paddingHorizontal: SCREEN_MARGIN, gap: 8, pointerEvents: 'box-none' },
  toastAnchor: { paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  panel: {
    flexGrow: 0,
    // Moves the side borders off the screen.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  panelContent: { padding: SCREEN_MARGIN },
});
