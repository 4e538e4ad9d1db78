import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../hooks/useLocalization';
import { MINIMUM_TOUCH_SIZE, RADII } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TechnicalDetailsProps {
  readonly text: string;
  readonly align?: 'start' | 'center';
}

/** A "Details" disclosure for `text` that only a bug report needs, such as an exception's message. */
export function TechnicalDetails({ text, align = 'center' }: TechnicalDetailsProps): ReactElement {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.toggle, align === 'start' && styles.startToggle]}
      >
        <AppText variant="labelLarge" color="onSurfaceVariant">
          {t('common.actions.details')}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="onSurfaceVariant"
        />
      </Touchable>
      {isExpanded && (
        <Card style={styles.card}>
          <AppText selectable variant="bodyMedium" color="onSurfaceVariant">
            {text}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  toggle: {
    alignSelf: 'center',
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  startToggle: { alignSelf: 'flex-start', paddingStart: 0 },
  card: { padding: 12, borderRadius: RADII.field },
});
