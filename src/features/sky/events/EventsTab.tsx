import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { findSkyEvents } from '../../../core/astronomy/events/findSkyEvents';
import { getDisplayTimeMs, type SkyEvent } from '../../../core/astronomy/events/SkyEvent';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { SlicedWork } from '../../../core/state/SlicedWork';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../core/units/time';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { Icon } from '../../../ui/components/Icon';
import { ListGroup, ListGroupItem } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { SkeletonList } from '../../../ui/components/SkeletonList';
import { useHasLoadingDelayElapsed } from '../../../ui/hooks/useHasLoadingDelayElapsed';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useTask } from '../../../ui/hooks/useTask';
import { ObserverBanner } from '../../observer/ObserverBanner';
import { AddToCalendarButton } from '../AddToCalendarButton';
import { FilterChips } from '../FilterChips';
import type { SkyViewProps } from '../ObserverGate';
import { skyStyles } from '../skyStyles';
import { useSkyFormatter } from '../useSkyFormatter';
import {
  createEventEntry,
  formatEventExtent,
  formatEventTitle,
  formatMoonlight,
} from './describeEvent';
import { EventCard } from './EventCard';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';

const YEAR_MS = 366 * MS_PER_DAY;
/** An eclipse is still in progress for up to this long after its maximum. */
const RETENTION_MS = 3 * MS_PER_HOUR;

/** Returns a search that computes each year once, however often it runs. */
function createEventSearch(
  location: LatLon,
  firstTimeMs: number,
): (yearCount: number) => SlicedWork<SkyEvent[]> {
  const eventsByYear: SkyEvent[][] = [];
  return function* (yearCount) {
    while (eventsByYear.length < yearCount) {
      const startTimeMs = firstTimeMs + eventsByYear.length * YEAR_MS;
      eventsByYear.push(
        yield* findSkyEvents(location, { startTimeMs, endTimeMs: startTimeMs + YEAR_MS }),
      );
    }
    return eventsByYear.flat();
  };
}

/** The Moon passes each planet every month, so only its visible conjunctions are listed. */
function isListed(event: SkyEvent, nowMs: number): boolean {
  const isLunarConjunction = event.kind === 'conjunction' && event.bodyIds[0] === 'moon';
  return (
    getDisplayTimeMs(event) + RETENTION_MS > nowMs &&
    !(isLunarConjunction && event.viewing === null)
  );
}

/** The events of the next `yearCount` years. `events` is null until the first year is complete. */
function useSkyEvents(
  yearCount: number,
  { observer, nowMs }: SkyViewProps,
): { events: SkyEvent[] | null; isSearching: boolean } {
  const { lat, lon } = observer;
  const firstTimeMs = (Math.floor(nowMs / MS_PER_DAY) - 1) * MS_PER_DAY;
  const searchEvents = useMemo(
    () => createEventSearch({ lat, lon }, firstTimeMs),
    [lat, lon, firstTimeMs],
  );
  const { result, progress } = useTask(
    useCallback(() => searchEvents(yearCount), [searchEvents, yearCount]),
  );
  return {
    events: result?.filter((event) => isListed(event, nowMs)) ?? null,
    isSearching: progress !== null,
  };
}

function createEventKey({ kind, timeMs }: SkyEvent): string {
  return `${kind} ${timeMs}`;
}

const FILTERS = ['all', 'meteors', 'eclipses', 'conjunctions', 'planets'] as const;
type EventFilter = (typeof FILTERS)[number];

const FILTERS_BY_KIND: Record<SkyEvent['kind'], EventFilter> = {
  meteorShower: 'meteors',
  solarEclipse: 'eclipses',
  lunarEclipse: 'eclipses',
  conjunction: 'conjunctions',
  planet: 'planets',
};

export function EventsTab({ observer, nowMs }: SkyViewProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { formatDate, formatDayAndTime, formatRelativeDay } = useSkyFormatter(observer);
  const hasLoadingDelayElapsed = useHasLoadingDelayElapsed();
  const [filter, setFilter] = useState<EventFilter>('all');
  const [yearCount, setYearCount] = useState(1);
  const [selectedEvent, setSelectedEvent] = useState<SkyEvent | null>(null);
  const { events, isSearching } = useSkyEvents(yearCount, { observer, nowMs });
  const [areHiddenEventsListed, setAreHiddenEventsListed] = useState(false);
  const filteredEvents = (events ?? []).filter(
    ({ kind }) => filter === 'all' || FILTERS_BY_KIND[kind] === filter,
  );
  const [nextEvent, ...laterEvents] = filteredEvents.filter(({ viewing }) => viewing !== null);
  const hiddenEvents = filteredEvents.filter(({ viewing }) => viewing === null);
  const formatYear = (timeMs: number): string => formatDate(timeMs, { year: 'numeric' });
  const years = laterEvents.map((event) => formatYear(getDisplayTimeMs(event)));

  function renderRow(event: SkyEvent, index: number): ReactElement {
    const year = years[index];
    const isFirst = year !== years[index - 1];
    return (
      <>
        {isFirst && (
          <SectionHeader
            title={year === formatYear(nowMs) ? t('skyEvents.laterIn', { year }) : year}
          />
        )}
        <ListGroupItem isFirst={isFirst} isLast={year !== years[index + 1]}>
          <EventRow event={event} observer={observer} onPress={() => setSelectedEvent(event)} />
        </ListGroupItem>
      </>
    );
  }

  const header = (
    <View style={styles.header}>
      <ObserverBanner observer={observer} />
      {nextEvent && (
        <EventCard
          event={nextEvent}
          latitudeDeg={observer.lat}
          onPress={() => setSelectedEvent(nextEvent)}
          action={
            <AddToCalendarButton
              variant="filled"
              entry={createEventEntry(nextEvent, localization)}
              observer={observer}
            />
          }
        >
          <AppText variant="labelMedium" color="primary">
            {t('skyEvents.next', {
              day: formatRelativeDay((nextEvent.viewing ?? nextEvent).timeMs, nowMs),
            })}
          </AppText>
          <AppText variant="titleLarge">{formatEventTitle(nextEvent, t)}</AppText>
          <AppText>{formatDayAndTime((nextEvent.viewing ?? nextEvent).timeMs)}</AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {formatEventExtent(nextEvent, localization)}
            {nextEvent.kind === 'meteorShower' &&
              nextEvent.viewing &&
              `\n${formatMoonlight(nextEvent.viewing, t)}`}
          </AppText>
        </EventCard>
      )}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {hiddenEvents.length > 0 && (
        <ListGroup>
          <ListRow
            icon="eye-off-outline"
            title={t('skyEvents.notVisible')}
            value={localization.formatter.formatNumber(hiddenEvents.length)}
            trailing={
              <Icon
                name={areHiddenEventsListed ? 'chevron-up' : 'chevron-down'}
                color="onSurfaceVariant"
              />
            }
            aria-expanded={areHiddenEventsListed}
            onPress={() => setAreHiddenEventsListed(!areHiddenEventsListed)}
          />
          {areHiddenEventsListed &&
            hiddenEvents.map((event) => (
              <EventRow
                key={createEventKey(event)}
                event={event}
                observer={observer}
                onPress={() => setSelectedEvent(event)}
              />
            ))}
        </ListGroup>
      )}
      {isSearching && hasLoadingDelayElapsed && (
        <Banner icon="pending" title={t('skyEvents.searching')} />
      )}
      {events === null && <SkeletonList rowCount={6} />}
      {!isSearching && (
        <Button
          variant="tonal"
          label={t('skyEvents.addYear')}
          onPress={() => setYearCount(yearCount + 1)}
        />
      )}
    </View>
  );
  return (
    <>
      <FilterChips
        options={FILTERS.map((value) => ({ value, label: t(`skyEvents.filters.${value}`) }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <FlatList
        key={filter}
        data={laterEvents}
        keyExtractor={createEventKey}
        windowSize={5}
        contentContainerStyle={skyStyles.list}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item, index }) => renderRow(item, index)}
      />
      {selectedEvent && (
        <EventSheet
          event={selectedEvent}
          observer={observer}
          onDismiss={() => setSelectedEvent(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, gap: 12 },
  footer: { paddingTop: 12, gap: 12 },
});
