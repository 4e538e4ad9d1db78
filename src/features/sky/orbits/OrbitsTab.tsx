import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  computeHeliocentricLongitudesDeg,
  ORRERY_PLANET_IDS,
} from '../../../core/astronomy/ephemeris';
import type { Localization } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { useIsCompactLayout, useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { PALETTES } from '../../../ui/theme/colors';
import { DarkThemeScope } from '../../../ui/theme/DarkThemeScope';
import { Orrery } from './Orrery';
import { PlaybackPanel } from './PlaybackPanel';
import { usePlayback } from './usePlayback';

function describePlanets(unixTimeMs: number, { t, formatter }: Localization): string {
  const planets = computeHeliocentricLongitudesDeg(unixTimeMs).map(
    (longitudeDeg, index) =>
      `${t(`skyObjects.bodies.${ORRERY_PLANET_IDS[index]}`)} ${formatter.formatAngle(longitudeDeg).spokenText}`,
  );
  return t('sky.orbits.description', { planets: planets.join(', ') });
}

export function OrbitsTab(): ReactElement {
  const localization = useLocalization();
  const playback = usePlayback();
  const displayedTimeMs = useLiveReading(playback.timeMs, Math.round);
  const [area, handleLayout] = useViewSize();
  const isCompact = useIsCompactLayout();
  const size = area && Math.floor(Math.min(area.width, area.height));
  return (
    <View style={styles.tab}>
      <DarkThemeScope isFullScreen={false}>
        <View
          accessible
          role="img"
          aria-label={describePlanets(displayedTimeMs, localization)}
          onLayout={handleLayout}
          style={styles.area}
        >
          {size !== null && (
            <Orrery key={`${size} ${localization.language}`} timeMs={playback.timeMs} size={size} />
          )}
        </View>
        {!isCompact && (
          <AppText
            variant="labelMedium"
            weight={400}
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.caption}
          >
            {localization.t('sky.orbits.caption')}
          </AppText>
        )}
      </DarkThemeScope>
      <PlaybackPanel playback={playback} displayedTimeMs={displayedTimeMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, backgroundColor: PALETTES.dark.background },
  area: {
    flex: 1,
    marginHorizontal: 12,
    marginTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { paddingHorizontal: 12, paddingTop: 4, paddingBottom: 10 },
});
