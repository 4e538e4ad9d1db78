import { type ReactElement, useMemo, useState } from 'react';

import { computeEpochDay } from '../../../core/astronomy/civilTime';
import { findMoonQuarterTimeMs } from '../../../core/astronomy/moonPhase';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { ScreenContent } from '../../../ui/layout/Screen';
import { ObserverBanner } from '../../observer/ObserverBanner';
import type { SkyViewProps } from '../ObserverGate';
import { skyStyles } from '../skyStyles';
import { useSkyFormatter } from '../useSkyFormatter';
import { MoonCalendar } from './MoonCalendar';
import { MoonSummary } from './MoonSummary';

const LISTED_QUARTERS = ['full', 'new'] as const;

export function MoonTab({ observer, nowMs }: SkyViewProps): ReactElement {
  const { t } = useLocalization();
  const { formatDayAndTime } = useSkyFormatter(observer);
  const [chosenEpochDay, setChosenEpochDay] = useState<number | null>(null);
  const todayEpochDay = computeEpochDay(nowMs, observer.timeZone);
  const selectedEpochDay = chosenEpochDay ?? todayEpochDay;
  const nextQuarters = useMemo(
    () =>
      LISTED_QUARTERS.map((quarter) => ({
        quarter,
        timeMs: findMoonQuarterTimeMs(quarter, nowMs, 'next'),
      })).sort((first, second) => first.timeMs - second.timeMs),
    [nowMs],
  );
  return (
    <ScreenContent>
      <ObserverBanner observer={observer} style={skyStyles.block} />
      <MoonSummary epochDay={selectedEpochDay} observer={observer} nowMs={nowMs} />
      <ListGroup>
        <MoonCalendar
          observer={observer}
          todayEpochDay={todayEpochDay}
          selectedEpochDay={selectedEpochDay}
          onSelect={setChosenEpochDay}
        />
        {nextQuarters.map(({ quarter, timeMs }) => (
          <ReadingRow
            key={quarter}
            label={t(`sky.moon.next.${quarter}`)}
            value={formatDayAndTime(timeMs)}
          />
        ))}
      </ListGroup>
    </ScreenContent>
  );
}
