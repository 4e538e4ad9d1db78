import type { ReactElement } from 'react';

import type { HeadingProblem } from '../../runtime/orientation/observeCompassState';
import { Banner, type BannerProps } from '../components/Banner';
import { useLocalization } from '../hooks/useLocalization';
import { useAppNavigation } from '../navigation/routes';

interface HeadingProblemBannerProps extends Pick<BannerProps, 'style'> {
  readonly problem: HeadingProblem;
}

export function HeadingProblemBanner({ problem, style }: HeadingProblemBannerProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Banner
      isCollapsible
      tone="warning"
      icon={problem === 'disturbed' ? 'magnet-on' : 'alert-outline'}
      title={t(`compass.banners.${problem}.title`)}
      message={t(`compass.banners.${problem}.message`)}
      action={{
        label: t('compass.banners.calibrate'),
        onPress: () => navigation.navigate('Calibration'),
      }}
      style={style}
    />
  );
}
