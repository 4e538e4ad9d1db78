import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH, RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { DateSlider } from './DateSlider';
import type { Playback, PlaybackSpeed } from './usePlayback';

const SPEEDS: readonly PlaybackSpeed[] = ['day', 'week', 'month', 'year'];

interface PlaybackPanelProps {
  readonly playback: Playback;
  readonly displayedTimeMs: number;
}

export function PlaybackPanel({ playback, displayedTimeMs }: PlaybackPanelProps): ReactElement {
  const { clock } = useRuntime().services;
  const { t, formatter } = useLocalization();
  const { colors, isNight } = useAppTheme();
  const isLargeText = useIsLargeText();
  const [isChoosingSpeed, setIsChoosingSpeed] = useState(false);
  const { isPlaying, isReversed, speed } = playback;
  return (
    <Card style={styles.panel}>
      <View style={styles.controls}>
        <Touchable
          accessibilityHint={t('sky.orbits.speed')}
          onPress={() => setIsChoosingSpeed(true)}
          style={[styles.dateButton, isLargeText ? styles.fullWidth : styles.remainingWidth]}
        >
          <AppText testID="orrery-date" variant="titleLarge">
            {formatter.formatDate(displayedTimeMs)}
          </AppText>
          <View style={styles.speed}>
            {isReversed && <Icon name="rewind" size={16} color="onSurfaceVariant" />}
            <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.speedText}>
              {t(`sky.orbits.speeds.${speed}`)}
            </AppText>
            <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
          </View>
        </Touchable>
        <Button
          variant="tonal"
          label={t('units.today')}
          onPress={() => playback.seekTime(clock.getUnixTimeMs())}
          style={isLargeText && styles.remainingWidth}
        />
        <Touchable
          aria-label={t(isPlaying ? 'sky.orbits.pause' : 'sky.orbits.play')}
          onPress={playback.togglePlaying}
          style={[
            styles.playButton,
            {
              backgroundColor: isNight ? colors.primaryContainer : colors.primary,
              borderColor: colors.primary,
            },
          ]}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} color={isNight ? 'primary' : 'onPrimary'} />
        </Touchable>
      </View>
      <DateSlider playback={playback} displayedTimeMs={displayedTimeMs} />
      {isChoosingSpeed && (
        <OptionSheet
          title={t('sky.orbits.speed')}
          options={SPEEDS.map((value) => ({ value, label: t(`sky.orbits.speeds.${value}`) }))}
          selectedValue={speed}
          onSelect={playback.setSpeed}
          onDismiss={() => setIsChoosingSpeed(false)}
        >
          <SwitchRow
            icon="rewind"
            title={t('sky.orbits.reverse')}
            isOn={isReversed}
            onChange={playback.setIsReversed}
          />
        </OptionSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 16,
    paddingBottom: 8,
    gap: 10,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  dateButton: { paddingStart: 4, borderRadius: RADII.field },
  fullWidth: { width: '100%' },
  remainingWidth: { flex: 1 },
  speed: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  speedText: { flexShrink: 1 },
  playButton: {
    width: 52,
    height: 52,
    borderRadius: RADII.full,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
