import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeSearchRadiusM } from '../../core/guidance/arrival';
import { formatLegDistance } from '../../runtime/destinations/Leg';
import { AppText } from '../../ui/components/AppText';
import { Reading } from '../../ui/components/Reading';
import { getLegColor, type Guidance } from '../../ui/guidance/Guidance';
import { InstructionLine, TurnInstruction } from '../../ui/guidance/InstructionLine';
import { useBearingFormat } from '../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { GuidanceRing } from './GuidanceRing';

interface GuidanceProps {
  readonly guidance: Guidance;
}

function GuidanceInstruction({ guidance: { leg, turn } }: GuidanceProps): ReactElement {
  const { t } = useLocalization();
  const formatBearing = useBearingFormat();
  if (leg === null) {
    return <InstructionLine text={t('guidance.noPosition')} variant="muted" />;
  }
  const variant = leg.quality === 'stale' ? 'muted' : 'default';
  if (turn === null) {
    const bearing = formatBearing(leg.trueBearingDeg).text;
    return <InstructionLine text={t('guidance.head', { bearing })} variant={variant} />;
  }
  if (turn.isOnCourse) {
    return (
      <InstructionLine icon="check-circle" text={t('guidance.onCourse')} variant="confirmed" />
    );
  }
  return <TurnInstruction turnDeg={turn.angleDeg} variant={variant} />;
}

function GuidanceReadout({ guidance }: GuidanceProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { destination, leg, hasArrived } = guidance;
  if (leg !== null && hasArrived) {
    const distance = formatter.formatDistance(computeSearchRadiusM(leg)).text;
    return (
      <>
        <AppText role="heading" variant="displayMedium" align="center">
          {t('guidance.arrival.title')}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('guidance.arrival.message', { name: destination.name, distance })}
        </AppText>
      </>
    );
  }
  return (
    <>
      <Reading
        size="hero"
        align="center"
        quantity={leg && formatLegDistance(leg, localization)}
        color={getLegColor(leg)}
      />
      <GuidanceInstruction guidance={guidance} />
    </>
  );
}

interface GuidanceViewProps extends GuidanceProps {
  /** From `useRingSize`. */
  readonly ringSize: number;
}

/** The ring above the distance and the instruction. It fills the free height of its parent. */
export function GuidanceView({ guidance, ringSize }: GuidanceViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <GuidanceRing guidance={guidance} size={ringSize} />
      <View style={styles.readout}>
        <GuidanceReadout guidance={guidance} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: 4,
    paddingBottom: 8,
  },
  // The height of the distance and the instruction, so that the ring does not move on arrival.
  readout: { minHeight: 124, alignSelf: 'stretch', justifyContent: 'center', gap: 8 },
});
