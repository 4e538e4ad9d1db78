import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeSearchRadiusM } from '../../core/guidance/arrival';
import { formatLegDistance } from '../../runtime/destinations/Leg';
import { AppText } from '../../ui/components/AppText';
import { Reading } from '../../ui/components/Reading';
import { getLegColor } from '../../ui/guidance/Guidance';
import { InstructionLine, SteeringInstruction } from '../../ui/guidance/InstructionLine';
import { useBearingFormat } from '../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { GuidanceRing } from './GuidanceRing';
import { selectSteering } from './model/Guidance';
import type { DisplayedGuidance } from './useGuidance';

interface GuidanceProps {
  readonly guidance: DisplayedGuidance;
}

function GuidanceInstruction({ guidance }: GuidanceProps): ReactElement {
  const { leg, turnCertainty } = guidance;
  const steering = selectSteering(guidance);
  const { t } = useLocalization();
  const formatBearing = useBearingFormat();
  if (leg === null) {
    return <InstructionLine text={t('guidance.noPosition')} variant="muted" />;
  }
  if (steering === null) {
    const variant = leg.bearingCertainty === 'exact' ? 'default' : 'muted';
    const bearing = formatBearing(leg.trueBearingDeg).text;
    return <InstructionLine text={t('guidance.head', { bearing })} variant={variant} />;
  }
  return (
    <SteeringInstruction
      steering={steering}
      turnVariant={turnCertainty === 'exact' ? 'default' : 'muted'}
    />
  );
}

function GuidanceReadout({ guidance }: GuidanceProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const formatBearing = useBearingFormat();
  const { phase, destination, leg } = guidance;
  if (leg !== null && (phase === 'arrived' || phase === 'nearby' || phase === 'noSignal')) {
    const distance = formatter.formatDistance(computeSearchRadiusM(leg)).text;
    return (
      <>
        <AppText role="heading" variant="displayMedium" align="center">
          {t(`guidance.${phase}.title`)}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t(`guidance.${phase}.message`, { name: destination.name, distance })}
        </AppText>
        {phase === 'noSignal' && !leg.isHere && (
          <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
            {t('guidance.lastLeg', {
              distance: formatLegDistance(leg, localization).text,
              bearing: formatBearing(leg.trueBearingDeg).text,
            })}
          </AppText>
        )}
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
