import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SurveyFix } from '../../../core/survey/SurveyFix';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Formatter } from '../../../i18n/Localization';
import { isLocationOff } from '../../../runtime/position/PositionState';
import { Banner } from '../../../ui/components/Banner';
import { Chip } from '../../../ui/components/Chip';
import { LocationBanner } from '../../../ui/components/LocationBanner';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { ReceiverBanner } from '../receiver/ReceiverBanner';
import { useGnssReceiver } from '../useGnssReceiver';

/** "±1.4 cm", or "~3.0 cm" for a value that the receiver did not report. */
export function formatFixAccuracy(
  { accuracyM, isAccuracyAssumed }: Pick<SurveyFix, 'accuracyM' | 'isAccuracyAssumed'>,
  formatter: Formatter,
): Quantity {
  return formatter.formatPreciseAccuracy(accuracyM, isAccuracyAssumed ? '~' : '±');
}

interface FixChipProps {
  readonly fix: SurveyFix | null;
  readonly showsAccuracy?: boolean;
}

export function FixChip({ fix, showsAccuracy = false }: FixChipProps): ReactElement {
  const { t, formatter } = useLocalization();
  const fixName = fix === null ? 'missing' : (fix.fixType ?? 'standard');
  const accuracy = showsAccuracy && fix ? ` · ${formatFixAccuracy(fix, formatter).text}` : '';
  const label = t(`gnss.fix.${fixName}`) + accuracy;
  return (
    <View style={styles.chip}>
      {fixName === 'fixed' ? (
        <Chip tone="primary" icon="check" label={label} />
      ) : (
        <Chip tone={fix === null ? 'warning' : 'neutral'} label={label} />
      )}
    </View>
  );
}

export function AssumedAccuracyBanner(): ReactElement {
  const { t } = useLocalization();
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('gnss.noAccuracy.title')}
      message={t('gnss.noAccuracy.message')}
    />
  );
}

/** Says why there is no `SurveyFix`. */
export function NoFixBanner(): ReactElement {
  const { t } = useLocalization();
  const { receiverStream } = useLiveValue(useGnssReceiver().state);
  const positionState = usePositionState();
  const { status } = positionState;
  if (receiverStream.status === 'connecting' || receiverStream.status === 'failed') {
    return <ReceiverBanner stream={receiverStream} />;
  }
  if (receiverStream.status === 'off' && (isLocationOff(status) || status === 'approximate')) {
    return <LocationBanner state={positionState} message={t('gnss.needsLocation')} />;
  }
  return (
    <Banner
      icon="pending"
      title={t('gnss.noSolution.too_few_satellites.title')}
      message={t('gnss.noSolution.too_few_satellites.message')}
    />
  );
}

const styles = StyleSheet.create({
  chip: { marginEnd: 12, flexShrink: 1 },
});
