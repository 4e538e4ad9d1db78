import type { ReactElement } from 'react';

import type { Night, Twilight } from '../../../core/astronomy/night';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Observer } from '../../observer/model/Observer';
import { RowValue } from '../RowValue';
import { useSkyFormatter } from '../useSkyFormatter';

interface TwilightSectionProps {
  readonly night: Night;
  readonly observer: Observer;
}

export function TwilightSection({ night, observer }: TwilightSectionProps): ReactElement {
  const { t } = useLocalization();
  const { formatTime } = useSkyFormatter(observer);

  function renderRow({ kind, isLimitReached, duskTimeMs, dawnTimeMs }: Twilight): ReactElement {
    const texts = {
      title: t(`sky.twilight.${kind}.title`),
      subtitle: t(`sky.twilight.${kind}.meaning`),
    };
    if (duskTimeMs === null && dawnTimeMs === null) {
      return (
        <ListRow
          key={kind}
          {...texts}
          value={t(isLimitReached ? 'sky.twilight.allDay' : 'sky.twilight.notReached')}
        />
      );
    }
    const [dusk, dawn] = [duskTimeMs, dawnTimeMs].map((timeMs) =>
      timeMs === null ? UNKNOWN_VALUE : formatTime(timeMs),
    );
    return (
      <ListRow
        key={kind}
        {...texts}
        trailing={<RowValue value={dusk} detail={t('sky.twilight.until', { time: dawn })} />}
        stacksTrailing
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
