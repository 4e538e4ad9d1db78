import type { ReactElement } from 'react';

import { METRES_PER_FOOT, type UnitSystem } from '../../../core/units/length';
import { Banner } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useSettings } from '../../../ui/hooks/useSettings';

/** A round figure for 2.4 GHz Wi-Fi with a line of sight. It has not been measured with this app. */
const TYPICAL_RANGE_M: Record<UnitSystem, number> = {
  metric: 100,
  imperial: 300 * METRES_PER_FOOT,
};

export function RangeNotice(): ReactElement {
  const { t, formatter } = useLocalization();
  const distance = formatter.formatDistance(TYPICAL_RANGE_M[useSettings().units]).text;
  return (
    <Banner
      icon="signal-distance-variant"
      title={t('link.range.title', { distance })}
      message={t('link.range.message')}
    />
  );
}
