import type { ReactElement } from 'react';

import { formatUtcOffset } from '../../../core/astronomy/civilTime';
import {
  computeCentralDurationMs,
  getDisplayTimeMs,
  listContacts,
  type SkyEvent,
} from '../../../core/astronomy/events/SkyEvent';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import { type BodyId, getBody } from '../../../core/astronomy/SkyObject';
import { MS_PER_SECOND } from '../../../core/units/time';
import type { Formatter } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { formatObserverName, type Observer } from '../../observer/model/Observer';
import { SkyObjectGlyph } from '../glyphs/SkyObjectGlyph';
import { RowValue } from '../RowValue';
import { ShowOnMapButton } from '../ShowOnMapButton';
import { SunWarning } from '../SunWarning';
import { Timeline } from '../Timeline';
import { useSkyFormatter } from '../useSkyFormatter';
import { formatEventExtent, formatEventTitle } from './describeEvent';
import { EventCard } from './EventCard';

interface BodyPositionsProps {
  readonly bodyIds: readonly BodyId[];
  readonly timeMs: number;
  readonly observer: Observer;
}

function BodyPositions({ bodyIds, timeMs, observer }: BodyPositionsProps): ReactElement {
  const { t } = useLocalization();
  const { formatAltitude, formatAzimuth, formatTime } = useSkyFormatter(observer);
  return (
    <ListGroup>
      {bodyIds.map(getBody).map((body) => {
        const { altitudeDeg, azimuthDeg } = computeHorizontalPosition(body, observer, timeMs);
        return (
          <ListRow
            key={body.id}
            accessible
            leading={
              <SkyObjectGlyph object={body} unixTimeMs={timeMs} latitudeDeg={observer.lat} />
            }
            title={t(`skyObjects.bodies.${body.id}`)}
            subtitle={formatTime(timeMs)}
            trailing={
              <RowValue
                value={formatAltitude(altitudeDeg).text}
                detail={formatAzimuth(azimuthDeg).text}
              />
            }
            stacksTrailing
          />
        );
      })}
    </ListGroup>
  );
}

function formatMinutesAndSeconds(durationMs: number, { formatQuantity }: Formatter): string {
  const secondCount = Math.round(durationMs / MS_PER_SECOND);
  return `${formatQuantity(Math.floor(secondCount / 60), 'minute').text} ${formatQuantity(secondCount % 60, 'second').text}`;
}

function getMainBodyId(event: SkyEvent): BodyId {
  switch (event.kind) {
    case 'solarEclipse':
      return 'sun';
    case 'lunarEclipse':
      return 'moon';
    case 'conjunction':
      return event.bodyIds[1];
    case 'planet':
      return event.planetId;
  }
}

interface EventSheetProps {
  readonly event: SkyEvent;
  readonly observer: Observer;
  readonly onDismiss: () => void;
}

export function EventSheet({ event, observer, onDismiss }: EventSheetProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { formatDate, formatTime } = useSkyFormatter(observer);
  const timeMs = getDisplayTimeMs(event);
  const contacts = listContacts(event);
  const centralDurationMs = computeCentralDurationMs(contacts);
  const centralPhase =
    event.kind === 'solarEclipse' && event.viewing && event.viewing.moonDisc.radius < 1
      ? 'annular'
      : 'total';
  const timelineEntries = contacts.map(({ name, ...contact }) => ({
    ...contact,
    title: t(
      name === 'centralStart' || name === 'centralEnd'
        ? `sky.events.${centralPhase}.${name}`
        : `sky.events.contacts.${name}`,
    ),
  }));

  return (
    <BottomSheet
      title={formatEventTitle(event, t)}
      subtitle={t('units.dayAndTime', {
        day: formatDate(timeMs, {
          weekday: 'long',
          day: 'numeric',
          month: 'long',
          year: 'numeric',
        }),
        time: formatTime(timeMs),
      })}
      onDismiss={onDismiss}
    >
      <EventCard event={event} latitudeDeg={observer.lat}>
        <AppText variant="titleLarge">{formatEventExtent(event, localization)}</AppText>
        {centralDurationMs !== null && (
          <AppText variant="bodyMedium">
            {t(`sky.events.${centralPhase}.duration`, {
              duration: formatMinutesAndSeconds(centralDurationMs, formatter),
            })}
          </AppText>
        )}
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {`${formatObserverName(observer, localization)} · ${formatter.isolateText(formatUtcOffset(timeMs, observer.timeZone))}`}
        </AppText>
      </EventCard>
      {event.viewing && event.kind === 'solarEclipse' && <SunWarning />}
      {event.viewing && (
        <ShowOnMapButton
          objectId={getMainBodyId(event)}
          unixTimeMs={event.viewing.timeMs}
          onDismiss={onDismiss}
        />
      )}
      {contacts.length > 0 && <Timeline entries={timelineEntries} observer={observer} />}
      {event.viewing && event.kind === 'conjunction' && (
        <BodyPositions bodyIds={event.bodyIds} timeMs={event.viewing.timeMs} observer={observer} />
      )}
      {event.viewing && event.kind === 'planet' && (
        <BodyPositions
          bodyIds={[event.planetId]}
          timeMs={event.viewing.timeMs}
          observer={observer}
        />
      )}
      {event.viewing === null && (
        <AppText color="onSurfaceVariant" align="center">
          {t(`sky.events.hiddenReasons.${event.kind}`)}
        </AppText>
      )}
      <Button variant="tonal" label={t('common.actions.done')} onPress={onDismiss} />
    </BottomSheet>
  );
}
