import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../core/geodesy/LatLon';
import { type CelestialReference, findCelestialReference } from '../../core/guidance/qiblaGuidance';
import { MS_PER_MINUTE } from '../../core/units/time';
import type { Localization } from '../../i18n/Localization';
import { AppText } from '../../ui/components/AppText';
import { Icon } from '../../ui/components/Icon';
import { ListGroup } from '../../ui/components/ListGroup';
import { Reading } from '../../ui/components/Reading';
import { useUnixTimeMs } from '../../ui/hooks/clockHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import type { QiblaGuidance } from './useQiblaGuidance';

function describeReference(
  reference: CelestialReference | null,
  { t, formatter }: Localization,
): string {
  if (reference === null) {
    return t('qibla.reference.none');
  }
  const turnDeg = Math.round(reference.turnDeg);
  if (turnDeg === 0) {
    return t(`qibla.reference.${reference.bodyId}.ahead`);
  }
  const angle = formatter.formatAngle(Math.abs(turnDeg)).text;
  return t(`qibla.reference.${reference.bodyId}.${turnDeg > 0 ? 'right' : 'left'}`, { angle });
}

interface QiblaCardProps {
  readonly guidance: QiblaGuidance;
  readonly position: LatLon;
}

/** The bearing, the distance, and a check that needs no compass. */
export function QiblaCard({ guidance, position }: QiblaCardProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const unixTimeMs = useUnixTimeMs(MS_PER_MINUTE);
  const { trueBearingDeg, distanceM } = guidance.qibla;
  const reference = useMemo(
    () => findCelestialReference(trueBearingDeg, position, unixTimeMs),
    [trueBearingDeg, position, unixTimeMs],
  );
  return (
    <ListGroup>
      <View style={styles.readings}>
        <Reading
          size="small"
          align="center"
          label={t(`qibla.bearing.${guidance.northRef}`)}
          quantity={formatter.formatBearing(guidance.bearingDeg)}
        />
        <Reading
          size="small"
          align="center"
          label={t('qibla.distance')}
          quantity={formatter.formatDistance(distanceM)}
        />
      </View>
      <View style={styles.reference}>
        <Icon
          name={reference?.bodyId === 'moon' ? 'weather-night' : 'white-balance-sunny'}
          size={20}
          color="onSurfaceVariant"
        />
        <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.referenceText}>
          {describeReference(reference, localization)}
        </AppText>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 12,
    padding: 12,
  },
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  referenceText: { flexShrink: 1 },
});
