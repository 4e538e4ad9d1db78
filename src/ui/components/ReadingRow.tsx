import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import { useLocalization } from '../hooks/useLocalization';
import type { ColorToken } from '../theme/colors';
import type { Script } from '../theme/typography';
import { AppText } from './AppText';
import { UNKNOWN_VALUE } from './Reading';

export interface ReadingRowProps {
  readonly label: string;
  /** A quantity gets a smaller unit. Null shows a dash. */
  readonly value: Omit<Quantity, 'text'> | string | null;
  /** A remark below the value, such as its age or direction. */
  readonly caption?: string;
  readonly color?: ColorToken;
  /** Coordinates need `latin`. */
  readonly script?: Script;
  /** An `IconButton` at the end of the row. */
  readonly trailing?: ReactNode;
}

/**
 * A row of a `ListGroup` that shows a fact: a muted label and a prominent value. The value moves
 * below the label when both do not fit on one line. A setting is a `ListRow` instead.
 */
export function ReadingRow({
  label,
  value,
  caption,
  color,
  script,
  trailing,
}: ReadingRowProps): ReactElement {
  const { t } = useLocalization();
  const quantity = typeof value === 'string' ? { value, unit: '', spokenText: value } : value;
  const spokenParts = [label, quantity?.spokenText ?? t('common.unknownValue'), caption];
  return (
    <View style={[styles.row, Boolean(trailing) && styles.rowWithTrailing]}>
      <View
        accessible
        role="group"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        style={styles.texts}
      >
        <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.valueColumn}>
          <AppText
            variant="reading"
            align="end"
            script={script}
            color={quantity === null ? 'onSurfaceVariant' : color}
          >
            {quantity?.value ?? UNKNOWN_VALUE}
            {quantity !== null && quantity.unit !== '' && (
              <AppText variant="bodyMedium" color="onSurfaceVariant">
                {`\u00A0${quantity.unit}`}
              </AppText>
            )}
          </AppText>
          {caption !== undefined && (
            <AppText variant="bodyMedium" color="onSurfaceVariant" align="end">
              {caption}
            </AppText>
          )}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center' },
  rowWithTrailing: { paddingEnd: 4 },
  texts: {
    flex: 1,
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
  },
  label: { maxWidth: '100%' },
  valueColumn: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end' },
});
