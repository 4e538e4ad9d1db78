import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { Reading } from '../../../ui/components/Reading';
import { Touchable } from '../../../ui/components/Touchable';
import { GuidanceOutputSettings } from '../../../ui/guidance/GuidanceOutputSettings';
import { InstructionLine, SteeringInstruction } from '../../../ui/guidance/InstructionLine';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { dismissAndRun } from '../../../ui/overlays/overlayState';
import { useOpenOnWatch } from '../../watch/OpenOnWatchButton';
import {
  formatOffset,
  formatWalkedDistance,
  isOffLine,
  type LineProgress,
} from '../model/BearingGuidance';
import { BEARING_DESTINATION_ID } from '../model/BearingLock';
import { useBearingLock } from '../useBearingLock';
import { BearingDialog } from './BearingDialog';

export function BearingInstruction(): ReactElement {
  const { t } = useLocalization();
  const { guidance } = useBearingLock();
  const isCorrecting = useLiveReading(guidance, (value) => value?.correctionDeg !== 0);
  const steering = useLiveReading(guidance, (value) =>
    value?.steering ? { ...value.steering, turnDeg: Math.round(value.steering.turnDeg) } : null,
  );
  if (steering === null) {
    return <InstructionLine icon="walk" text={t('compass.bearing.walk')} variant="muted" />;
  }
  if (isCorrecting && steering.alignment === 'onCourse') {
    return <InstructionLine icon="call-merge" text={t('compass.bearing.rejoining')} />;
  }
  return <SteeringInstruction steering={steering} turnVariant="warning" />;
}

function formatOffsetReading(progress: LineProgress, localization: Localization): Quantity {
  const { side, ...offset } = formatOffset(progress, localization);
  if (!isOffLine(progress)) {
    return offset;
  }
  const sideText = localization.t(`compass.bearing.sides.${side}`);
  return {
    ...offset,
    unit: `${offset.unit} ${sideText}`,
    spokenText: `${offset.spokenText} ${sideText}`,
  };
}

/** The locked bearing, the distance walked and the offset. A tap opens the options. */
export function BearingCard(): ReactElement {
  const bearingLock = useBearingLock();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const watchAction = useOpenOnWatch(BEARING_DESTINATION_ID);
  const [overlay, setOverlay] = useState<'options' | 'dialog' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const readings = useLiveReading(bearingLock.guidance, (guidance) => {
    const progress = guidance?.progress ?? null;
    const { offsetDeg } = bearingLock.getDialReference();
    return [
      {
        label: t('compass.bearing.locked'),
        quantity: guidance && formatter.formatBearing(guidance.magneticBearingDeg + offsetDeg),
      },
      {
        label: t('compass.bearing.walked'),
        quantity: progress && formatWalkedDistance(progress, localization),
      },
      {
        label: t('compass.bearing.offset'),
        quantity: progress && formatOffsetReading(progress, localization),
      },
    ];
  });
  return (
    <Card>
      <Touchable
        testID="bearing-card"
        accessibilityHint={t('compass.bearing.optionsHint')}
        onPress={() => setOverlay('options')}
        style={styles.card}
      >
        <View style={styles.readings}>
          {readings.map((reading) => (
            <Reading key={reading.label} {...reading} size="small" align="center" />
          ))}
        </View>
        <Icon name="tune-variant" size={20} color="onSurfaceVariant" />
      </Touchable>
      {overlay === 'options' && (
        <BottomSheet title={t('compass.bearing.title')} onDismiss={closeOverlay}>
          <ListGroup>
            <ListRow
              hasChevron
              icon="pencil-outline"
              title={t('compass.bearing.type')}
              onPress={() => setOverlay('dialog')}
            />
            {watchAction && (
              <ListRow
                hasChevron
                icon={watchAction.icon}
                title={watchAction.label}
                onPress={() => dismissAndRun(closeOverlay, watchAction.onPress)}
              />
            )}
          </ListGroup>
          <GuidanceOutputSettings />
        </BottomSheet>
      )}
      {overlay === 'dialog' && <BearingDialog onDismiss={closeOverlay} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 74, padding: 12, flexDirection: 'row', alignItems: 'center', gap: 4 },
  readings: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 8,
  },
});
