import type { ReactElement } from 'react';

import { COORDINATE_FORMATS, formatCoordinates } from '../../core/coordinates/formatCoordinates';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { OptionRow } from './OptionRow';

const EXAMPLE_POSITION = { lat: 48.8584, lon: 2.2945 };

export function CoordinateFormatRow(): ReactElement {
  const { store } = useRuntime();
  const { t, formatter } = useLocalization();
  const settings = useSettings();
  return (
    <OptionRow
      icon="web"
      title={t('settings.coordinates.title')}
      options={COORDINATE_FORMATS.map((value) => ({
        value,
        label: t(`settings.coordinates.${value}`),
        description: formatter.isolateText(formatCoordinates(EXAMPLE_POSITION, value)),
      }))}
      selectedValue={settings.coordinateFormat}
      onSelect={(coordinateFormat) => store.updateSettings({ coordinateFormat })}
    />
  );
}
