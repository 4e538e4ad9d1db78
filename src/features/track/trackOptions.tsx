import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAXIMUM_FLOOR_HEIGHT_M, MINIMUM_FLOOR_HEIGHT_M } from '../../core/track/TrackState';
import { METRES_PER_FOOT } from '../../core/units/length';
import { AppText } from '../../ui/components/AppText';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { LengthRow } from './LengthRow';

const FLOOR_HEIGHT_UNITS = {
  metric: { unitName: 'metre', unitLengthM: 1, fractionDigitCount: 1 },
  imperial: { unitName: 'foot', unitLengthM: METRES_PER_FOOT, fractionDigitCount: 1 },
} as const;

interface FloorHeightRowProps {
  readonly floorHeightM: number;
  readonly onChange: (floorHeightM: number) => void;
}

export function FloorHeightRow({ floorHeightM, onChange }: FloorHeightRowProps): ReactElement {
  const { t } = useLocalization();
  return (
    <LengthRow
      icon="stairs"
      title={t('track.options.floorHeight')}
      helperText={t('track.options.floorHeightHelp')}
      inputUnits={FLOOR_HEIGHT_UNITS}
      lengthM={floorHeightM}
      minimumM={MINIMUM_FLOOR_HEIGHT_M}
      maximumM={MAXIMUM_FLOOR_HEIGHT_M}
      onChange={onChange}
    />
  );
}

export function BackdropControl({
  hasCoordinates,
}: {
  readonly hasCoordinates: boolean;
}): ReactElement {
  const { trailBackdrop } = useRuntime().store;
  const { t } = useLocalization();
  const backdrop = useObservable(trailBackdrop);
  if (!hasCoordinates) {
    return (
      <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
        {t('track.options.noMap')}
      </AppText>
    );
  }
  return (
    <View>
      <SectionHeader title={t('track.options.backdrop')} />
      <SegmentedControl
        options={(['auto', 'grid', 'map'] as const).map((value) => ({
          value,
          label: t(`track.options.${value}`),
        }))}
        selectedValue={backdrop}
        onSelect={trailBackdrop.setValue}
      />
    </View>
  );
}
