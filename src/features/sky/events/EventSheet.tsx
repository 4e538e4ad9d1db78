import type { ReactElement } from 'react';

import { formatUtcOffset } from '../../../core/astronomy/civilTime';
import {
  computeCentralDurationMs,
  getDisplayTimeMs,
  getMainObjectId,
  listContacts,
  type SkyEvent,
} from '../../../core/astronomy/events/SkyEvent';
import { MS_PER_SECOND } from '../../../core/units/time';
import type { Formatter } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { ButtonRow } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { formatObserverName, type Observer } from '../../observer/model/Observer';
import { AddToCalendarButton } from '../AddToCalendarButton';
import { ShowOnMapButton } from '../ShowOnMapButton';
import { SunWarning } from '../SunWarning';
import { Timeline } from '../Timeline';
import { useSkyFormatter } from '../useSkyFormatter';
import { createEventEntry, formatEventExtent, formatEventTitle } from './describeEvent';
import { EventCard } from './EventCard';
import { BodyPositions, CentralPathBanner, MeteorConditions } from './eventDetails';

function formatMinutesAndSeconds(durationMs: number, { formatQuantity }: Formatter): string {
  const secondCount = Math.round(durationMs / MS_PER_SECOND);
  return `${formatQuantity(Math.floor(secondCount / 60), 'minute').text} ${formatQuantity(secondCount % 60, 'second').text}`;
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
        ? `skyEvents.${centralPhase}.${name}`
        : `skyEvents.contacts.${name}`,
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
      footer={
        <ButtonRow>
          <AddToCalendarButton
            onDismiss={onDismiss}
            entry={createEventEntry(event, localization)}
            observer={observer}
          />
          {event.viewing && (
            <ShowOnMapButton
              objectId={getMainObjectId(event)}
              unixTimeMs={event.viewing.timeMs}
              onDismiss={onDismiss}
            />
          )}
        </ButtonRow>
      }
    >
      <EventCard event={event} latitudeDeg={observer.lat}>
        <AppText variant="titleLarge">{formatEventExtent(event, localization)}</AppText>
        {centralDurationMs !== null && (
          <AppText variant="bodyMedium">
            {t(`skyEvents.${centralPhase}.duration`, {
              duration: formatMinutesAndSeconds(centralDurationMs, formatter),
            })}
          </AppText>
        )}
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {`${formatObserverName(observer, localization)} · ${formatter.isolateText(formatUtcOffset(timeMs, observer.timeZone))}`}
        </AppText>
      </EventCard>
      {event.viewing && event.kind === 'solarEclipse' && <SunWarning />}
      {event.viewing && event.kind === 'meteorShower' && (
        <MeteorConditions radiant={event.radiant} viewing={event.viewing} observer={observer} />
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
          {t(`skyEvents.hiddenReasons.${event.kind}`)}
        </AppText>
      )}
      {event.kind === 'solarEclipse' && event.type !== 'partial' && (
        <CentralPathBanner type={event.type} greatestTimeMs={event.timeMs} />
      )}
    </BottomSheet>
  );
}
