import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { useLocalization } from '../hooks/useLocalization';
import { MINIMUM_TOUCH_SIZE, RADII } from '../theme/metrics';
import { PlainTextInput } from './PlainTextInput';

interface SearchFieldProps {
  readonly placeholder: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Card fill="surfaceVariant" style={styles.field}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <PlainTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('common.actions.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADII.full, paddingStart: 16, flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: MINIMUM_TOUCH_SIZE, paddingHorizontal: 12 },
});
