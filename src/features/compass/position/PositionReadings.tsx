import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MagneticField } from '../../../core/geodesy/magneticField';
import type { Localization } from '../../../i18n/Localization';
import type { PositionState } from '../../../runtime/position/PositionState';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { UNKNOWN_VALUE } from '../../../ui/components/Reading';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';

function describeDeclination(declinationDeg: number, { t, formatter }: Localization): string {
  const angle = formatter.formatAngle(Math.abs(declinationDeg), 1).text;
  return t(declinationDeg < 0 ? 'compass.readings.west' : 'compass.readings.east', { angle });
}

interface CornerReadingProps {
  readonly label: string;
  readonly value: string | null;
  readonly align: 'start' | 'end';
  readonly isStale?: boolean;
  /** Replaces `label` on the screen. */
  readonly warning?: string;
}

function CornerReading({
  label,
  value,
  align,
  isStale = false,
  warning,
}: CornerReadingProps): ReactElement {
  const { t } = useLocalization();
  const spokenParts = [label, value ?? t('common.unknownValue'), warning];
  return (
    <View
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={styles.corner}
    >
      <AppText variant="labelMedium" align={align} color={warning ? 'warning' : 'onSurfaceVariant'}>
        {warning ?? label}
      </AppText>
      <AppText
        variant="titleMedium"
        align={align}
        color={isStale || value === null ? 'onSurfaceVariant' : 'onSurface'}
      >
        {value ?? UNKNOWN_VALUE}
      </AppText>
    </View>
  );
}

interface PositionReadingsProps {
  readonly positionState: PositionState;
  readonly magneticField: MagneticField | null;
  readonly onShowPosition: () => void;
}

/** The declination and the altitude below the dial, and the position button. */
export function PositionReadings({
  positionState: { status, position },
  magneticField,
  onShowPosition,
}: PositionReadingsProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const isLargeText = useIsLargeText();
  const altitudeM = position?.altitudeM ?? null;
  const positionButton = position && (
    <Touchable onPress={onShowPosition} style={styles.button}>
      <View style={styles.buttonContent}>
        <Icon name="crosshairs-gps" size={16} color="primary" />
        <AppText variant="labelLarge" color="primary">
          {t('compass.position.title')}
        </AppText>
      </View>
    </Touchable>
  );
  return (
    <View style={isLargeText ? styles.largeTextContainer : styles.container}>
      <View style={styles.row}>
        <CornerReading
          align="start"
          label={t('compass.north.magnetic')}
          value={magneticField && describeDeclination(magneticField.declinationDeg, localization)}
          warning={magneticField?.isModelOutdated ? t('compass.readings.modelOutdated') : undefined}
        />
        {!isLargeText && positionButton}
        <CornerReading
          align="end"
          label={t('compass.readings.altitude')}
          value={altitudeM === null ? null : formatter.formatLength(altitudeM).text}
          isStale={status !== 'active'}
        />
      </View>
      {isLargeText && positionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 4 },
  largeTextContainer: { marginBottom: 12 },
  row: { minHeight: MINIMUM_TOUCH_SIZE, flexDirection: 'row', paddingHorizontal: 4 },
  corner: { flex: 1 },
  button: {
    alignSelf: 'center',
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADII.field,
    justifyContent: 'center',
  },
  buttonContent: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
