import type { ReactElement } from 'react';

import type { SelectionProps } from '../../../ui/components/Option';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useLocalization } from '../../../ui/hooks/useLocalization';

const SETUP_TABS = ['host', 'join'] as const;
export type SetupTab = (typeof SETUP_TABS)[number];

export function SetupTabs(props: Omit<SelectionProps<SetupTab>, 'options'>): ReactElement {
  const { t } = useLocalization();
  const options = SETUP_TABS.map((value) => ({ value, label: t(`link.tabs.${value}`) }));
  return <SegmentedControl {...props} options={options} />;
}
