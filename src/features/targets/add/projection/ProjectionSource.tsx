import { type ReactElement, useState } from 'react';

import { NORTH_REFERENCES } from '../../../../store/settings';
import { sortTargets } from '../../../../store/targetQueries';
import type { TargetColour } from '../../../../store/targets';
import { RadioRow } from '../../../../ui/components/RadioRow';
import { SegmentedControl } from '../../../../ui/components/SegmentedControl';
import { SelectField } from '../../../../ui/forms/SelectField';
import { TargetSearchList } from '../../../../ui/forms/TargetSearchList';
import { TextField } from '../../../../ui/forms/TextField';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../../ui/hooks/useRuntime';
import { BottomSheet } from '../../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../../ui/overlays/overlayState';
import { LocationPreview } from '../../form/LocationPreview';
import type { Projection } from './useProjection';

interface OriginSheetProps extends Pick<Projection, 'form'> {
  readonly onDismiss: () => void;
}

function OriginSheet({ form, onDismiss }: OriginSheetProps): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const [targets] = useState(() => sortTargets(store.targets.getValue(), 'newest', null));

  function renderOption(originTargetId: string | null, title: string): ReactElement {
    return (
      <RadioRow
        title={title}
        isSelected={originTargetId === form.values.originTargetId}
        onPress={() => dismissAndRun(onDismiss, () => form.changeValues({ originTargetId }))}
      />
    );
  }

  return (
    <BottomSheet title={t('targets.projection.origin')} onDismiss={onDismiss}>
      <TargetSearchList
        targets={targets}
        leadingRow={renderOption(null, t('compass.position.title'))}
        renderRow={({ id, name }) => renderOption(id, name)}
      />
    </BottomSheet>
  );
}

interface ProjectionSourceProps {
  readonly projection: Projection;
  readonly colour: TargetColour;
}

/** The part of the Bearing tab above the shared fields. */
export function ProjectionSource({ projection, colour }: ProjectionSourceProps): ReactElement {
  const { form, originTarget, hasOrigin, place } = projection;
  const { t, units } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unit = t(units === 'imperial' ? 'units.symbols.foot' : 'units.symbols.metre');
  return (
    <>
      <SelectField
        label={t('targets.projection.origin')}
        value={originTarget?.name ?? t('compass.position.title')}
        errorText={hasOrigin ? undefined : t('targets.projection.noOrigin')}
        onPress={() => setIsSheetOpen(true)}
      />
      <TextField
        {...form.getFieldProps('distanceText')}
        label={t('targets.projection.distance', { unit })}
        inputMode="decimal"
      />
      <TextField
        {...form.getFieldProps('bearingText')}
        label={t('guidance.bearingField.label')}
        inputMode="decimal"
      />
      <SegmentedControl
        options={NORTH_REFERENCES.map((value) => ({ value, label: t(`compass.north.${value}`) }))}
        selectedValue={form.values.northRef}
        onSelect={(northRef) => form.changeValues({ northRef })}
      />
      {place && (
        <LocationPreview
          location={place}
          colour={colour}
          caption={t('targets.projection.caption')}
        />
      )}
      {isSheetOpen && <OriginSheet form={form} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
