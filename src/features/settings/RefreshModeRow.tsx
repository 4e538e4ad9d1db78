import { type ReactElement, useState } from 'react';

import { normalizeDigits } from '../../core/text/unicode';
import {
  fixedIntervalSchema,
  MAXIMUM_FIXED_INTERVAL_S,
  MINIMUM_FIXED_INTERVAL_S,
  type RefreshMode,
} from '../../store/settings';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useSettings } from '../../ui/hooks/useSettings';
import { TextPromptDialog } from '../../ui/overlays/TextPromptDialog';
import { OptionRow } from './OptionRow';

const intervalTextSchema = fixedIntervalSchema.transform((_value, text: string) =>
  Number(normalizeDigits(text)),
);

export function RefreshModeRow(): ReactElement {
  const { store } = useRuntime();
  const { t, formatter } = useLocalization();
  const { refreshMode, fixedIntervalS } = useSettings();
  const [isEditingInterval, setIsEditingInterval] = useState(false);
  const intervalText = t('settings.refresh.every', {
    interval: formatter.formatQuantity(fixedIntervalS, 'second').text,
  });
  const rangeText = t('settings.refresh.intervalRange', {
    minimum: formatter.formatNumber(MINIMUM_FIXED_INTERVAL_S),
    maximum: formatter.formatNumber(MAXIMUM_FIXED_INTERVAL_S),
  });

  function selectMode(mode: RefreshMode): void {
    if (mode === 'fixed') {
      setIsEditingInterval(true);
    } else {
      store.updateSettings({ refreshMode: mode });
    }
  }

  return (
    <>
      <OptionRow
        icon="update"
        title={t('settings.refresh.title')}
        valueText={refreshMode === 'fixed' ? intervalText : undefined}
        options={[
          {
            value: 'auto',
            label: t('settings.refresh.auto'),
            description: t('settings.refresh.autoDescription'),
          },
          { value: 'fixed', label: t('settings.refresh.fixed'), description: intervalText },
        ]}
        selectedValue={refreshMode}
        onSelect={selectMode}
      />
      {isEditingInterval && (
        <TextPromptDialog
          title={t('settings.refresh.fixed')}
          label={t('settings.refresh.intervalLabel')}
          helperText={rangeText}
          invalidMessage={rangeText}
          inputMode="numeric"
          initialText={String(fixedIntervalS)}
          schema={intervalTextSchema}
          onSubmit={(intervalS) =>
            store.updateSettings({ refreshMode: 'fixed', fixedIntervalS: intervalS })
          }
          onDismiss={() => setIsEditingInterval(false)}
        />
      )}
    </>
  );
}
