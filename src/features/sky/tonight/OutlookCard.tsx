import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Night } from '../../../core/astronomy/night';
import { findNightfallTimeMs } from '../../../core/astronomy/nightOutlook';
import { toRadians } from '../../../core/math/angles';
import { computeStereographicFocalLength } from '../../../core/projection/Projection';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { findBrightestAzimuthDeg } from '../../../core/projection/sky/findBrightestAzimuthDeg';
import { createNakedEyeScene, type SkyScene } from '../../../core/projection/sky/SkyScene';
import { createViewRotation } from '../../../core/projection/viewRotation';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsCompactLayout, useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { DarkThemeScope } from '../../../ui/theme/DarkThemeScope';
import { NIGHT_SKY_COLOR, useSceneColor } from '../glyphs/glyphColors';
import type { SkyViewProps } from '../ObserverGate';
import { useStackedPhrases } from '../riseAndSetText';
import { Skyline, SkyStill, type SkyStillView } from '../SkyStill';
import { skyStyles } from '../skyStyles';
import { useSkyFormatter } from '../useSkyFormatter';
import { describeDarkness, describeMoonlight } from './describeNight';

const FIELD_OF_VIEW_DEG = 104;
/** A low line of sight keeps the horizon nearly straight, so that the skyline covers it. */
const VIEW_ALTITUDE_DEG = 14;
const HORIZON_INSET = 4;
/** The figures that are easy to recognize. All 88 would crowd so small a view. */
const LANDMARK_CONSTELLATIONS = 'Ori UMa Cas Cyg Lyr Aql Leo Gem Tau Sco Sgr Cru Boo Peg'.split(
  ' ',
);
const SKY_HEIGHTS = { regular: 196, compact: 150 };

function createHorizonView(scene: SkyScene, azimuthDeg: number, size: ScreenSize): SkyStillView {
  const focalLength = computeStereographicFocalLength(FIELD_OF_VIEW_DEG, size.width);
  const horizonDistance = 2 * focalLength * Math.tan(toRadians(VIEW_ALTITUDE_DEG) / 2);
  return {
    scene,
    size,
    hiddenLayers: ['deepSky'],
    constellationDesignations: LANDMARK_CONSTELLATIONS,
    fieldOfViewDeg: FIELD_OF_VIEW_DEG,
    rotation: createViewRotation({ azimuthDeg, altitudeDeg: VIEW_ALTITUDE_DEG }),
    center: { x: size.width / 2, y: size.height - HORIZON_INSET - horizonDistance },
  };
}

/** The best part of the sky, now or at nightfall, and when it is dark. It opens the sky map. */
export function OutlookCard({
  night,
  observer,
  nowMs,
}: SkyViewProps & { readonly night: Night }): ReactElement {
  const { t, formatter } = useLocalization();
  const skyFormatter = useSkyFormatter(observer);
  const navigation = useAppNavigation();
  const mapColor = useSceneColor();
  const isCompact = useIsCompactLayout();
  const [size, handleLayout] = useViewSize();
  const unixTimeMs = Math.max(nowMs, findNightfallTimeMs(night));
  const scene = useMemo(() => createNakedEyeScene(observer, unixTimeMs), [observer, unixTimeMs]);
  const azimuthDeg = findBrightestAzimuthDeg(scene);
  const view = useMemo(
    () => size && createHorizonView(scene, azimuthDeg, size),
    [scene, azimuthDeg, size],
  );
  const isPresent = unixTimeMs === nowMs;
  const details = [
    t(isPresent ? 'sky.tonight.viewNow' : 'sky.tonight.viewAt', {
      direction: formatter.formatBearing(azimuthDeg).unit,
      time: skyFormatter.formatTime(unixTimeMs),
    }),
    describeMoonlight(
      observer,
      { startTimeMs: unixTimeMs, endTimeMs: night.endTimeMs },
      t,
      skyFormatter,
    ),
  ];
  const detailText = useStackedPhrases(details.join(' · '));
  return (
    <DarkThemeScope isFullScreen={false}>
      <Card style={skyStyles.block}>
        <Touchable
          accessibilityHint={t('sky.showOnMap')}
          onPress={() =>
            navigation.navigate(
              'SkyMap',
              isPresent && !observer.isPlanned ? undefined : { unixTimeMs },
            )
          }
        >
          <View
            onLayout={handleLayout}
            style={{
              height: SKY_HEIGHTS[isCompact ? 'compact' : 'regular'],
              backgroundColor: mapColor(NIGHT_SKY_COLOR),
            }}
          >
            {view && <SkyStill view={view} />}
            <Skyline />
          </View>
          <View style={styles.summary}>
            <View style={styles.texts}>
              <AppText variant={isCompact ? 'titleLarge' : 'headlineMedium'}>
                {describeDarkness(night, nowMs, t, skyFormatter)}
              </AppText>
              <AppText variant="bodyMedium" color="onSurfaceVariant">
                {detailText}
              </AppText>
            </View>
            <Icon name="arrow-expand" size={20} color="onSurfaceVariant" />
          </View>
        </Touchable>
      </Card>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 14,
  },
  texts: { flex: 1 },
});
