import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '../../ui/components/Banner';
import { useLocalization } from '../../ui/hooks/useLocalization';

export function SunWarning({ style }: Pick<BannerProps, 'style'>): ReactElement {
  const { t } = useLocalization();
  return (
    <Banner
      icon="alert-outline"
      tone="warning"
      title={t('sky.sunWarning.title')}
      message={t('sky.sunWarning.message')}
      style={style}
    />
  );
}
