import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReferenceObject } from '../../../core/measure/rulerScale';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import { ZERO_OFFSET_DP } from './Caliper';

interface ReferenceOutlineProps {
  readonly reference: ReferenceObject;
  readonly heightDp: number;
  readonly hint?: string;
}

/** Shows where the object lies. A card is wider than most phones, so it continues past one edge. */
export function ReferenceOutline({
  reference,
  heightDp,
  hint,
}: ReferenceOutlineProps): ReactElement {
  const { colors } = useAppTheme();
  const isCard = reference === 'card';
  return (
    <View
      style={[
        styles.outline,
        { height: heightDp, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
        isCard ? styles.card : styles.coin,
      ]}
    >
      <Icon
        name={isCard ? 'credit-card-chip-outline' : 'circle-double'}
        size={56}
        color="primary"
      />
      {hint !== undefined && (
        <AppText
          variant="bodyMedium"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.hint}
        >
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    marginTop: ZERO_OFFSET_DP,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { padding: 12 },
  card: {
    marginStart: 96,
    marginEnd: -RADII.card,
    paddingEnd: RADII.card,
    borderRadius: RADII.card,
  },
  coin: { alignSelf: 'center', aspectRatio: 1, borderRadius: RADII.full },
});
