import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../../ui/forms/TextField';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { ConnectionForm } from './useConnectionForm';

/** For text that a keyboard must not capitalize or correct. */
export const VERBATIM_INPUT_PROPS = {
  script: 'latin',
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

interface AddressFieldsProps {
  readonly form: ConnectionForm;
  readonly hostLabel: string;
  readonly hostExample?: string;
}

export function AddressFields({ form, hostLabel, hostExample }: AddressFieldsProps): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <View style={!isNarrow && styles.host}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label={hostLabel}
          placeholder={hostExample}
          inputMode="url"
          value={form.draft.host}
          errorText={form.getErrorText('host')}
          onChangeText={(host) => form.updateDraft({ host })}
          onBlur={() => form.expandAddress()}
        />
      </View>
      <View style={!isNarrow && styles.port}>
        <TextField
          script="latin"
          label={t('gnss.form.port')}
          inputMode="numeric"
          value={form.draft.port}
          errorText={form.getErrorText('port')}
          onChangeText={(port) => form.updateDraft({ port })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { gap: 16 },
  host: { flex: 1 },
  port: { width: 132 },
});
