import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { Reading } from '../../../ui/components/Reading';
import { Touchable } from '../../../ui/components/Touchable';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { TextPromptDialog } from '../../../ui/overlays/TextPromptDialog';
import { formatStakeOutDistance } from '../model/describeStakeOut';
import type { StakeOut } from '../model/observeStakeOut';
import { usePoleHeight } from '../point/usePoleHeight';

/** The distance, the height of the point above the pole's tip, and the editable pole height. */
export function StakeOutCard({ stakeOut }: { readonly stakeOut: StakeOut | null }): ReactElement {
  const { store } = useRuntime();
  const { t, formatter } = useLocalization();
  const pole = usePoleHeight();
  const [isEditingPole, setIsEditingPole] = useState(false);
  const poleHeight = formatter.formatLength(pole.poleHeightM, { fractionDigitCount: 2 });
  const hasDistance = stakeOut !== null && (stakeOut.canConfirm || !stakeOut.isWithinError);
  const heightDifferenceM = stakeOut?.heightDifferenceM ?? null;

  function formatHeight(differenceM: number): Omit<Quantity, 'text'> {
    const lengthM = Math.abs(differenceM);
    const { value, unit, spokenText } =
      lengthM < 1
        ? formatter.formatShortLength(lengthM)
        : formatter.formatLength(lengthM, { fractionDigitCount: 2 });
    const direction =
      value === '0' ? '' : ` ${t(differenceM > 0 ? 'survey.stakeOut.up' : 'survey.stakeOut.down')}`;
    return { value, unit: unit + direction, spokenText: spokenText + direction };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.cell}>
        <Reading
          size="small"
          align="center"
          label={t('survey.stakeOut.distance')}
          quantity={hasDistance ? formatStakeOutDistance(stakeOut, formatter) : null}
        />
      </View>
      <View style={styles.cell}>
        <Reading
          size="small"
          align="center"
          label={t('survey.stakeOut.height')}
          quantity={heightDifferenceM === null ? null : formatHeight(heightDifferenceM)}
        />
      </View>
      <Touchable
        aria-label={`${t('survey.point.poleHeight')}, ${poleHeight.spokenText}`}
        onPress={() => setIsEditingPole(true)}
        style={styles.cell}
      >
        <Reading
          size="small"
          align="center"
          label={t('survey.point.poleHeight')}
          quantity={poleHeight}
        />
        <Icon name="pencil-outline" size={16} color="onSurfaceVariant" />
      </Touchable>
      {isEditingPole && (
        <TextPromptDialog
          title={t('survey.point.poleHeight')}
          label={`${t('survey.stakeOut.height')} (${pole.unit})`}
          initialText={pole.text}
          inputMode="decimal"
          schema={pole.schema}
          invalidMessage={pole.invalidMessage}
          onSubmit={store.poleHeightM.setValue}
          onDismiss={() => setIsEditingPole(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
