import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundToDecimals } from '../../../core/math/numbers';
import { AppText } from '../../../ui/components/AppText';
import { Chip } from '../../../ui/components/Chip';
import { IconButton } from '../../../ui/components/IconButton';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { TerrainViewState } from '../../map/useTerrainView';
import { MAXIMUM_MARKER_FONT_SCALE, usePillColors } from '../markers/MarkerPill';
import type { CameraHeading } from './useCameraHeading';

const CORRECTION_STEP_DEG = 0.5;
const TEXT_PROPS = {
  variant: 'labelMedium',
  align: 'center',
  maxFontSizeMultiplier: MAXIMUM_MARKER_FONT_SCALE,
} as const;

/** Explains the drag, and offers buttons in its place. */
function AlignmentBar({ heading }: { readonly heading: CameraHeading }): ReactElement {
  const { t, formatter, isRightToLeft } = useLocalization();
  const correctionDeg = useLiveReading(heading.correctionDeg, (value) => roundToDecimals(value, 1));
  const sign = correctionDeg > 0 ? '+' : '−';
  const angle = formatter.isolateText(
    sign + formatter.formatAngle(Math.abs(correctionDeg), 1).text,
  );
  return (
    <View style={[styles.bar, usePillColors(false), isRightToLeft && styles.unmirrored]}>
      <IconButton
        icon="menu-left"
        label={t('cameraOverlay.alignment.left')}
        isRepeatable
        onPress={() => heading.addCorrection(CORRECTION_STEP_DEG)}
      />
      <View accessible style={styles.texts}>
        <AppText {...TEXT_PROPS}>
          {correctionDeg === 0
            ? t('cameraOverlay.alignment.hint')
            : t('cameraOverlay.alignment.corrected', { angle })}
        </AppText>
        {correctionDeg !== 0 && (
          <AppText {...TEXT_PROPS} weight={400}>
            {t('cameraOverlay.alignment.scope')}
          </AppText>
        )}
      </View>
      {correctionDeg !== 0 && (
        <IconButton
          icon="restore"
          label={t('cameraOverlay.alignment.reset')}
          onPress={heading.resetCorrection}
        />
      )}
      <IconButton
        icon="menu-right"
        label={t('cameraOverlay.alignment.right')}
        isRepeatable
        onPress={() => heading.addCorrection(-CORRECTION_STEP_DEG)}
      />
    </View>
  );
}

interface TerrainControlsProps {
  readonly status: TerrainViewState['status'];
  readonly heading: CameraHeading;
  readonly isLayerShown: boolean;
}

/** Floats above the panel: the alignment of the ridge line, or the reason why there is none. */
export function TerrainControls({
  status,
  heading,
  isLayerShown,
}: TerrainControlsProps): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const canDownload = Boolean(useRuntime().services.mapRenderer.onlineSource?.terrainTileUrl);
  // A correction stays visible for as long as it applies.
  const isCorrected = useLiveReading(heading.correctionDeg, (value) => value !== 0);

  function renderContent(): ReactElement | null {
    if (isCorrected || status === 'ready') {
      return <AlignmentBar heading={heading} />;
    }
    if (status !== 'no_terrain') {
      return <Chip icon="image-filter-hdr" label={t(`cameraOverlay.terrain.${status}`)} />;
    }
    return canDownload ? (
      <Chip
        icon="download"
        label={t('cameraOverlay.terrain.no_terrain')}
        onPress={() => navigation.navigate('DownloadMap')}
      />
    ) : null;
  }

  return isLayerShown || isCorrected ? (
    <View style={styles.container}>{renderContent()}</View>
  ) : null;
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  // The width is fixed, so that the buttons stay under the finger while the text changes.
  bar: {
    width: '100%',
    maxWidth: 340,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.full,
  },
  // Left and right are physical directions.
  unmirrored: { flexDirection: 'row-reverse' },
  texts: { flex: 1, paddingVertical: 4 },
});
