import type { ReactElement } from 'react';

import type { Night, Twilight } from '../../../core/astronomy/night';
import { ListGroup } from '../../../ui/components/ListGroup';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Observer } from '../../observer/model/Observer';
import { useSkyFormatter } from '../useSkyFormatter';

interface TwilightSectionProps {
  readonly night: Night;
  readonly observer: Observer;
}

export function TwilightSection({ night, observer }: TwilightSectionProps): ReactElement {
  const { t } = useLocalization();
  const { formatTime } = useSkyFormatter(observer);

  function renderRow({ kind, isLimitReached, duskTimeMs, dawnTimeMs }: Twilight): ReactElement {
    const label = t(`sky.twilight.${kind}.title`);
    if (duskTimeMs === null && dawnTimeMs === null) {
      return (
        <ReadingRow
          key={kind}
          label={label}
          value={t(isLimitReached ? 'sky.twilight.allDay' : 'sky.twilight.notReached')}
        />
      );
    }
    const [dusk, dawn] = [duskTimeMs, dawnTimeMs].map((timeMs) =>
      timeMs === null ? UNKNOWN_VALUE : formatTime(timeMs),
    );
    return (
      <ReadingRow
        key={kind}
        label={label}
        value={t('sky.timeRange', { start: dusk, end: dawn })}
        caption={t(`sky.twilight.${kind}.meaning`)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('sky.twilight.title')} />
      <ListGroup>{night.twilights.map(renderRow)}</ListGroup>
    </>
  );
}
