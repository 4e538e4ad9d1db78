import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COORDINATE_FORMATS, formatCoordinates } from '../../core/coordinates/formatCoordinates';
import { LANGUAGES } from '../../core/locale/Language';
import { UNIT_SYSTEMS } from '../../core/units/length';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languageNames';
import { ListGroup } from '../../ui/components/ListGroup';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { OptionRow } from './OptionRow';
import { ThemePicker } from './ThemePicker';

const EXAMPLE_POSITION = { lat: 48.8584, lon: 2.2945 };

function CoordinateFormatRow(): ReactElement {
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

export function DisplaySection(): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const settings = useSettings();
  return (
    <>
      <SectionHeader title={t('settings.sections.display')} />
      <ListGroup>
        <View>
          <ThemePicker />
          <OptionRow
            icon="translate"
            title={t('settings.language')}
            options={LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] }))}
            selectedValue={settings.language}
            onSelect={(language) => store.updateSettings({ language })}
          />
        </View>
        <OptionRow
          icon="ruler"
          title={t('settings.units.title')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.units.${value}`),
            description: t(`settings.units.${value}Description`),
          }))}
          selectedValue={settings.units}
          onSelect={(units) => store.updateSettings({ units })}
        />
        <CoordinateFormatRow />
      </ListGroup>
    </>
  );
}
