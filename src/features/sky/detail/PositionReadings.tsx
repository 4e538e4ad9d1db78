import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../core/units/time';
import { Reading } from '../../../ui/components/Reading';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Observer } from '../../observer/model/Observer';
import { useSkyFormatter } from '../useSkyFormatter';

interface PositionReadingsProps {
  readonly object: SkyObject;
  readonly observer: Observer;
}

/** The current altitude and azimuth of `object`. */
export function PositionReadings({ object, observer }: PositionReadingsProps): ReactElement {
  const { t } = useLocalization();
  const { formatAltitude, formatAzimuth } = useSkyFormatter(observer);
  const nowMs = useUnixTimeMs(object.kind === 'satellite' ? MS_PER_SECOND : MS_PER_MINUTE);
  const position = computeHorizontalPosition(object, observer, nowMs);
  return (
    <View style={styles.row}>
      <Reading
        size="medium"
        label={t('skyObjects.position.height')}
        quantity={position && formatAltitude(position.altitudeDeg)}
      />
      <Reading
        size="medium"
        label={t('skyObjects.position.direction')}
        quantity={position && formatAzimuth(position.azimuthDeg)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
});
