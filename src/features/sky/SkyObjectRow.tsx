import { memo, type ReactElement } from 'react';

import { computeHorizontalPosition } from '../../core/astronomy/horizontalPosition';
import { findMoonPhaseName } from '../../core/astronomy/moonCalendar';
import { findRiseAndSet } from '../../core/astronomy/riseAndSet';
import type { SkyObject } from '../../core/astronomy/SkyObject';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../core/units/time';
import type { Localization } from '../../i18n/Localization';
import { AppText } from '../../ui/components/AppText';
import { ListRow } from '../../ui/components/ListRow';
import { useUnixTimeMs } from '../../ui/hooks/clockHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../ui/navigation/routes';
import type { Observer } from '../observer/model/Observer';
import { SkyObjectGlyph } from './glyphs/SkyObjectGlyph';
import { formatSkyObjectName, formatSkyObjectType } from './model/skyNames';
import type { SkyViewProps } from './ObserverGate';
import { describeRiseAndSet, useStackedPhrases } from './riseAndSetText';
import { RowValue } from './RowValue';
import { describeElementAge } from './satellites/describeElementAge';
import { useSkyFormatter } from './useSkyFormatter';

const SATELLITE_UPDATE_INTERVAL_MS = 2 * MS_PER_SECOND;

interface SkyObjectRowProps {
  readonly object: SkyObject;
  readonly observer: Observer;
}

function formatTitleSuffix(
  object: SkyObject,
  { observer, nowMs }: SkyViewProps,
  localization: Localization,
): string | null {
  if (object.id === 'moon') {
    const phaseName = findMoonPhaseName(nowMs, observer.timeZone);
    return localization.t(`skyObjects.phases.${phaseName}`).toLowerCase();
  }
  if (object.kind === 'deepSky') {
    return object.names
      ? object.designation
      : formatSkyObjectType(object, localization).toLowerCase();
  }
  return object.kind === 'star' ? localization.formatter.isolateText(object.designation) : null;
}

/** Keeps its position current, and opens the object's detail. */
export const SkyObjectRow = memo(function SkyObjectRow({
  object,
  observer,
}: SkyObjectRowProps): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const skyFormatter = useSkyFormatter(observer);
  const nowMs = useUnixTimeMs(
    object.kind === 'satellite' ? SATELLITE_UPDATE_INTERVAL_MS : MS_PER_MINUTE,
  );

  const name = formatSkyObjectName(object, localization);
  const suffix = formatTitleSuffix(object, { observer, nowMs }, localization);
  const position = computeHorizontalPosition(object, observer, nowMs);
  const altitude = position && skyFormatter.formatAltitude(position.altitudeDeg);
  const azimuth = position && skyFormatter.formatAzimuth(position.azimuthDeg);
  const subtitle =
    object.kind === 'satellite'
      ? describeElementAge(object.epochTimeMs, nowMs, localization)
      : describeRiseAndSet(
          object,
          findRiseAndSet(object, observer, nowMs),
          nowMs,
          localization.t,
          skyFormatter,
        );
  const displayedSuffix = useStackedPhrases(suffix === null ? '' : ` · ${suffix}`);
  const displayedSubtitle = useStackedPhrases(subtitle);

  return (
    <ListRow
      aria-label={[name, suffix, altitude?.spokenText, azimuth?.spokenText, subtitle]
        .filter(Boolean)
        .join(', ')}
      leading={<SkyObjectGlyph object={object} unixTimeMs={nowMs} latitudeDeg={observer.lat} />}
      title={
        <>
          {name}
          {suffix !== null && (
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {displayedSuffix}
            </AppText>
          )}
        </>
      }
      subtitle={displayedSubtitle}
      trailing={altitude && azimuth && <RowValue value={altitude.text} detail={azimuth.text} />}
      stacksTrailing
      onPress={() => navigation.navigate('SkyObject', { objectId: object.id })}
    />
  );
});
