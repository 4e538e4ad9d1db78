import type { ReactElement } from 'react';

import { useFailureToast } from '../hooks/useFailureToast';
import { useLiveValue } from '../hooks/useLiveValue';
import { useLocalization } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { AnnouncedBanner, type BannerProps } from './Banner';

/** The content of `BackgroundBanner`, for a screen that shows only one of several notices. */
export function useBackgroundNotice(): BannerProps | null {
  const { backgroundMonitor } = useRuntime();
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  const problem = useLiveValue(backgroundMonitor.problem);
  if (problem === null) {
    return null;
  }
  return {
    icon: 'battery-alert-variant-outline',
    tone: 'warning',
    isCollapsible: true,
    title: t(`common.background.${problem}.title`),
    message: t(`common.background.${problem}.message`),
    action: {
      label: t('common.background.action'),
      onPress: () => void backgroundMonitor.openSettings().catch(showFailure),
    },
  };
}

/** Shows why work would stop with the screen off, with a recovery action. Otherwise renders nothing. */
export function BackgroundBanner(): ReactElement | null {
  const notice = useBackgroundNotice();
  return notice && <AnnouncedBanner {...notice} />;
}
