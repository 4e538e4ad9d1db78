import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { ArCamera } from '../../../core/measure/ArFrame';
import { projectOverlay } from '../../../core/measure/projectOverlay';
import { computeAspectRatio } from '../../../core/measure/ViewProjector';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { Measurement } from '../../../store/measurements';
import { NightFilter } from '../../../ui/camera/NightFilter';
import { Card } from '../../../ui/components/Card';
import { ListRow } from '../../../ui/components/ListRow';
import { useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { OutlineOverlay } from '../ar/OutlineOverlay';
import { formatArLength } from '../formatMeasurement';
import { listSegmentLengthsM } from './describeMeasurement';
import { RemovePhotoButton } from './RemovePhotoButton';

/** Crops a full-screen snapshot to about the part that the header and the panel left visible. */
const MINIMUM_FRAME_ASPECT_RATIO = 0.7;

interface SavedOverlayProps {
  readonly measurement: Measurement;
  readonly camera: ArCamera;
  readonly viewSize: ScreenSize;
}

function SavedOverlay({ measurement, camera, viewSize }: SavedOverlayProps): ReactElement {
  const localization = useLocalization();
  const projectedShapes = projectOverlay(
    { camera, pointsM: measurement.points, isClosed: measurement.kind === 'area', reticle: null },
    viewSize,
  );
  const shapes = useDerivedValue(() => projectedShapes);
  const labels = listSegmentLengthsM(measurement).map(
    (lengthM) => formatArLength(lengthM, localization).text,
  );
  return <OutlineOverlay shapes={shapes} labels={labels} viewSize={viewSize} />;
}

interface MeasurementPhotoProps {
  readonly measurement: Measurement;
  readonly photoUri: string;
}

/** An AR snapshot also shows the measured outline, in the current units. */
export function MeasurementPhoto({ measurement, photoUri }: MeasurementPhotoProps): ReactElement {
  const { fileStorage } = useRuntime().services;
  const { t } = useLocalization();
  const [viewSize, handleLayout] = useViewSize();
  const [hasFailed, setHasFailed] = useState(false);
  const camera = measurement.photoCamera;
  const aspectRatio = camera ? computeAspectRatio(camera) : 1;
  const removeButton = <RemovePhotoButton measurement={measurement} />;

  if (hasFailed) {
    return (
      <Card>
        <ListRow
          icon="image-off-outline"
          title={t('measure.photo.unreadable')}
          trailing={removeButton}
        />
      </Card>
    );
  }
  return (
    <Card
      style={[styles.frame, { aspectRatio: Math.max(aspectRatio, MINIMUM_FRAME_ASPECT_RATIO) }]}
    >
      <View style={[styles.photo, { aspectRatio }]} onLayout={handleLayout}>
        <Image
          accessible
          aria-label={t('measure.photo.label')}
          source={{ uri: fileStorage.getUri(photoUri) }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onError={() => setHasFailed(true)}
        />
        <NightFilter />
        {camera && viewSize && (
          <SavedOverlay measurement={measurement} camera={camera} viewSize={viewSize} />
        )}
      </View>
      <View style={styles.removeButton}>{removeButton}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  photo: { position: 'absolute', width: '100%', isolation: 'isolate' },
  removeButton: { position: 'absolute', top: 8, end: 8 },
});
