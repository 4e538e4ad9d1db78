import { type ReactElement, useState } from 'react';

import type { MagneticField } from '../../../core/geodesy/magneticField';
import { NORTH_REFERENCES } from '../../../store/settings';
import { Banner } from '../../../ui/components/Banner';
import { Chip } from '../../../ui/components/Chip';
import { Icon } from '../../../ui/components/Icon';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useSettings } from '../../../ui/hooks/useSettings';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';

const NORTH_ICONS = {
  true: { name: 'triangle', size: 13, color: 'primary' },
  magnetic: { name: 'magnet', size: 18 },
} as const;

interface NorthReferenceChipProps {
  /** With null there is no true north, so the chip is a badge. */
  readonly magneticField: MagneticField | null;
}

export function NorthReferenceChip({ magneticField }: NorthReferenceChipProps): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const { northRef } = useSettings();
  const isNarrow = useIsNarrowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (magneticField === null) {
    return <Chip tone="neutral" icon="magnet" label={t('compass.north.magneticOnly')} />;
  }
  return (
    <>
      <Chip
        label={t(`compass.north.${northRef}`)}
        leading={<Icon {...NORTH_ICONS[northRef]} />}
        trailingIcon={isNarrow ? undefined : 'chevron-down'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('compass.north.title')}
          options={NORTH_REFERENCES.map((value) => ({
            value,
            label: t(`compass.north.${value}`),
            description: t(`compass.north.${value}Description`),
          }))}
          selectedValue={northRef}
          onSelect={(value) => store.updateSettings({ northRef: value })}
          onDismiss={() => setIsSheetOpen(false)}
        >
          {magneticField.isModelOutdated && (
            <Banner
              tone="warning"
              icon="update"
              title={t('compass.readings.modelOutdated')}
              message={t('compass.north.modelOutdated')}
            />
          )}
        </OptionSheet>
      )}
    </>
  );
}
