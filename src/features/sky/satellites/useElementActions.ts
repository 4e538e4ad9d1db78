import { useState } from 'react';

import { selectUsableSatellites } from '../../../core/astronomy/satellites/elementAge';
import {
  MAXIMUM_ELEMENT_FILE_MEGABYTES,
  MAXIMUM_SATELLITE_COUNT,
} from '../../../core/astronomy/satellites/formats/ElementFileError';
import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import { MS_PER_MINUTE } from '../../../core/units/time';
import type { BannerProps } from '../../../ui/components/Banner';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { ImportResult, UpdateResult } from '../model/SatelliteCatalog';
import { useSatelliteCatalog } from '../useSatelliteCatalog';

export interface ElementActions {
  /** The running action, or the failure of the last one. */
  readonly banner: BannerProps | null;
  readonly isBusy: boolean;
  readonly downloadUpdate: () => void;
  readonly importFile: () => void;
}

function createErrorBanner(title: string, message: string): BannerProps {
  return { icon: 'alert-circle-outline', tone: 'error', title, message };
}

export function useElementActions(): ElementActions {
  const { feedback, services } = useRuntime();
  const satelliteCatalog = useSatelliteCatalog();
  const { t, formatter } = useLocalization();
  const [banner, setBanner] = useState<BannerProps | null>(null);

  /** Null when `result` needs no explanation. */
  function describeResult(result: UpdateResult | ImportResult): BannerProps | null {
    switch (result.status) {
      case 'cancelled':
        return null;
      case 'stored':
        return selectUsableSatellites(result.satellites, services.clock.getUnixTimeMs()).length > 0
          ? null
          : createErrorBanner(
              t('skySatellites.unusable.title'),
              t('skySatellites.unusable.message'),
            );
      case 'refused': {
        const { entryNumber = 0, field = '' } = result.error.location;
        const limits = {
          megabytes: MAXIMUM_ELEMENT_FILE_MEGABYTES,
          maximum: formatter.formatNumber(MAXIMUM_SATELLITE_COUNT),
        };
        return createErrorBanner(
          t('skySatellites.importFailed'),
          t(`skySatellites.fileErrors.${result.error.code}`, { entryNumber, field, ...limits }),
        );
      }
      default: {
        const time = formatter.formatTime(
          Math.ceil(result.retryTimeMs / MS_PER_MINUTE) * MS_PER_MINUTE,
        );
        const message = t(`skySatellites.updateErrors.${result.status}`, { time });
        return result.status === 'too_soon'
          ? { icon: 'clock-outline', title: t('skySatellites.tooSoon'), message }
          : createErrorBanner(t('skySatellites.updateFailed'), message);
      }
    }
  }

  function showOutcome(outcome: BannerProps | null): void {
    setBanner(outcome);
    if (outcome !== null) {
      feedback.announceEvent(`${outcome.title}. ${outcome.message}`);
    }
  }

  async function runAction(
    pendingTitle: string,
    startAction: () => Promise<UpdateResult | ImportResult>,
  ): Promise<void> {
    setBanner({ icon: 'pending', title: pendingTitle });
    try {
      const result = await startAction();
      const outcome = describeResult(result);
      showOutcome(outcome);
      if (result.status === 'stored' && outcome === null) {
        const count = result.satellites.length;
        feedback.showToast({
          tone: 'success',
          message: t('skySatellites.stored', { count, value: formatter.formatNumber(count) }),
        });
      }
    } catch (error) {
      showOutcome({
        ...createErrorBanner(t('skySatellites.saveFailed'), t('skySatellites.saveHint')),
        details: getErrorMessage(error),
        action: {
          label: t('common.actions.retry'),
          onPress: () => void runAction(pendingTitle, startAction),
        },
      });
    }
  }

  return {
    banner,
    isBusy: banner?.icon === 'pending',
    downloadUpdate: () =>
      void runAction(t('skySatellites.updating'), () => satelliteCatalog.downloadUpdate()),
    importFile: () =>
      void runAction(t('skySatellites.importing'), () => satelliteCatalog.importPickedFile()),
  };
}
