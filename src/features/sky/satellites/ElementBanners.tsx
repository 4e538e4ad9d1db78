import type { ReactElement } from 'react';

import { classifyEpoch, type ElementSummary } from '../../../core/astronomy/satellites/elementAge';
import type { Localization } from '../../../i18n/Localization';
import { Banner } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { formatSkyObjectName } from '../model/skyNames';
import { skyStyles } from '../skyStyles';
import { describeElementAge } from './describeElementAge';
import type { ElementActions } from './useElementActions';

interface ElementWarning {
  readonly title: string;
  readonly message: string;
}

/** Null only while the set and each of its featured satellites are fresh. */
export function describeElementWarning(
  { freshness, outdatedSatellite }: ElementSummary,
  nowMs: number,
  localization: Localization,
): ElementWarning | null {
  const { t } = localization;
  if (outdatedSatellite !== null) {
    const { epochTimeMs } = outdatedSatellite;
    return {
      title: `${formatSkyObjectName(outdatedSatellite, localization)} · ${describeElementAge(epochTimeMs, nowMs, localization)}`,
      message: t(`skySatellites.${classifyEpoch(epochTimeMs, nowMs)}.message`),
    };
  }
  return freshness === 'fresh'
    ? null
    : {
        title: t(`skySatellites.${freshness}.title`),
        message: t(`skySatellites.${freshness}.message`),
      };
}

interface ElementBannersProps {
  readonly warning: ElementWarning | null;
  readonly actions: ElementActions;
}

/** A warning whose button updates the elements in place, and the progress or failure of that. */
export function ElementBanners({ warning, actions }: ElementBannersProps): ReactElement {
  const { t } = useLocalization();
  const { banner, isBusy, downloadUpdate } = actions;
  return (
    <>
      {warning && !isBusy && (
        <Banner
          {...warning}
          icon="alert-outline"
          tone="warning"
          action={{ label: t('skySatellites.update'), onPress: downloadUpdate }}
          style={skyStyles.block}
        />
      )}
      {banner && <Banner {...banner} style={skyStyles.block} />}
    </>
  );
}
