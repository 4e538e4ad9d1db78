import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NaturalObject } from '../../../../core/astronomy/ephemeris';
import type { HorizontalPosition } from '../../../../core/astronomy/frames';
import { findRiseAndSet } from '../../../../core/astronomy/riseAndSet';
import type { SkyObject } from '../../../../core/astronomy/SkyObject';
import { AppText } from '../../../../ui/components/AppText';
import { useIsLargeText } from '../../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import type { SkyViewProps } from '../../ObserverGate';
import { describeRiseAndSet, formatSetTime } from '../../riseAndSetText';
import { describeElementAge } from '../../satellites/describeElementAge';
import { useSkyFormatter } from '../../useSkyFormatter';

interface LabelledValueProps {
  readonly label: string;
  readonly text: string;
  readonly spokenText?: string;
}

function LabelledValue({ label, text, spokenText = text }: LabelledValueProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${spokenText}`}
      style={isLargeText ? styles.halfRow : styles.cell}
    >
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="titleMedium">{text}</AppText>
    </View>
  );
}

function Note({ text }: { readonly text: string }): ReactElement {
  return (
    <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.halfRow}>
      {text}
    </AppText>
  );
}

function RiseAndSetTimes({
  object,
  observer,
  nowMs,
}: SkyViewProps & { readonly object: NaturalObject }): ReactElement {
  const { t } = useLocalization();
  const skyFormatter = useSkyFormatter(observer);
  const riseAndSet = useMemo(
    () => findRiseAndSet(object, observer, nowMs),
    [object, observer, nowMs],
  );
  const { isUp, riseTimeMs, setTimeMs } = riseAndSet;
  if (riseTimeMs === null || setTimeMs === null) {
    return <Note text={describeRiseAndSet(object, riseAndSet, nowMs, t, skyFormatter)} />;
  }
  return (
    <>
      <LabelledValue
        label={t(`skyObjects.position.${isUp ? 'rose' : 'rises'}`)}
        text={skyFormatter.formatNearTime(riseTimeMs, nowMs)}
      />
      <LabelledValue
        label={t('skyObjects.position.sets')}
        text={formatSetTime(setTimeMs, isUp, nowMs, skyFormatter)}
      />
    </>
  );
}

interface ObjectReadingsProps extends SkyViewProps {
  readonly object: SkyObject;
  readonly position: HorizontalPosition;
}

export const ObjectReadings = memo(function ObjectReadings({
  object,
  position,
  observer,
  nowMs,
}: ObjectReadingsProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { formatAltitude, formatAzimuth } = useSkyFormatter(observer);
  return (
    <View style={styles.row}>
      <LabelledValue
        label={t('skyObjects.position.height')}
        {...formatAltitude(position.altitudeDeg)}
      />
      <LabelledValue
        label={t('skyObjects.position.direction')}
        {...formatAzimuth(position.azimuthDeg)}
      />
      {object.kind === 'satellite' ? (
        <Note text={describeElementAge(object.epochTimeMs, nowMs, localization)} />
      ) : (
        <RiseAndSetTimes object={object} observer={observer} nowMs={nowMs} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 8,
    paddingHorizontal: 4,
  },
  cell: { flexGrow: 1 },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
});
