import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { RADII } from '../theme/metrics';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectFieldProps extends FieldProps {
  readonly value: string;
  /** Opens the list of choices. */
  readonly onPress: () => void;
}

export function SelectField({ value, onPress, ...fieldProps }: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value}`}
        onPress={onPress}
        style={styles.field}
      >
        <AppText style={styles.value}>{value}</AppText>
        <Icon name="menu-down" color="onSurfaceVariant" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    alignSelf: 'stretch',
    borderRadius: RADII.field,
    paddingHorizontal: 15,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  value: { flex: 1 },
});
