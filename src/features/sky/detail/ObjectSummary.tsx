import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import { findMoonPhaseName } from '../../../core/astronomy/moonCalendar';
import { computeMoonPhase } from '../../../core/astronomy/moonPhase';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../core/units/time';
import { AppText } from '../../../ui/components/AppText';
import { Reading } from '../../../ui/components/Reading';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Observer } from '../../observer/model/Observer';
import { SkyObjectGlyph } from '../glyphs/SkyObjectGlyph';
import { formatSkyObjectType } from '../model/skyNames';
import { MoonPicture } from '../moon/MoonPicture';
import { NightSkyCard, StarBackdrop } from '../NightSkyCard';
import { useSkyFormatter } from '../useSkyFormatter';

const PICTURE_SIZE = 124;
const NARROW_PICTURE_SIZE = 100;

interface ObjectSummaryProps {
  readonly object: SkyObject;
  readonly observer: Observer;
}

/** The picture, type and current position of `object`. */
export function ObjectSummary({ object, observer }: ObjectSummaryProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { formatAltitude, formatAzimuth } = useSkyFormatter(observer);
  const nowMs = useUnixTimeMs(object.kind === 'satellite' ? MS_PER_SECOND : MS_PER_MINUTE);
  const position = computeHorizontalPosition(object, observer, nowMs);
  const phase = object.id === 'moon' ? computeMoonPhase(nowMs) : null;
  const pictureSize = useIsNarrowLayout() ? NARROW_PICTURE_SIZE : PICTURE_SIZE;
  return (
    <NightSkyCard style={styles.card}>
      <View style={styles.readings}>
        <AppText variant="labelLarge" color="primary">
          {phase
            ? t(`skyObjects.phases.${findMoonPhaseName(nowMs, observer.timeZone)}`)
            : formatSkyObjectType(object, localization)}
        </AppText>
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
      <StarBackdrop>
        {phase ? (
          <MoonPicture phase={phase} latitudeDeg={observer.lat} size={pictureSize} />
        ) : (
          <SkyObjectGlyph
            object={object}
            unixTimeMs={nowMs}
            latitudeDeg={observer.lat}
            size={pictureSize}
          />
        )}
      </StarBackdrop>
    </NightSkyCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 4, padding: 16, flexDirection: 'row', alignItems: 'center' },
  readings: { flex: 1, gap: 6 },
});
