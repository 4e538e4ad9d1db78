import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SkyObject } from '../../../../core/astronomy/SkyObject';
import type { Aim, AimInstruction } from '../../../../core/projection/aim';
import { Icon } from '../../../../ui/components/Icon';
import { GuidanceArrow } from '../../../../ui/guidance/GuidanceArrow';
import { getFilledDiscContentColor, GuidanceDisc } from '../../../../ui/guidance/GuidanceDisc';
import { useSpokenGuidance } from '../../../../ui/guidance/useSpokenGuidance';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../../ui/hooks/useRuntime';
import { useAppTheme } from '../../../../ui/theme/AppTheme';
import { RADII } from '../../../../ui/theme/metrics';
import { formatSkyObjectName } from '../../model/skyNames';
import { EMBLEM_SIZE, PanelHeading } from './PanelHeading';

const ARROW_ROTATIONS = { higher: '0deg', right: '90deg', lower: '180deg', left: '270deg' };

function AimEmblem({
  instruction,
}: {
  readonly instruction: AimInstruction | 'near';
}): ReactElement {
  const theme = useAppTheme();
  if (instruction === 'near') {
    return (
      <GuidanceDisc size={EMBLEM_SIZE} isFilled={false}>
        <Icon name="crosshairs-question" size={28} color="onSurfaceVariant" />
      </GuidanceDisc>
    );
  }
  if (instruction === 'found') {
    return (
      <GuidanceDisc size={EMBLEM_SIZE} isFilled>
        <Icon name="check" size={28} color={getFilledDiscContentColor(theme)} />
      </GuidanceDisc>
    );
  }
  const transform = [{ rotate: ARROW_ROTATIONS[instruction] }];
  return (
    <View
      aria-hidden
      style={[styles.arrow, { backgroundColor: theme.colors.primaryContainer, transform }]}
    >
      <GuidanceArrow size={28} color="primary" />
    </View>
  );
}

interface GuidanceHeadingProps {
  readonly object: SkyObject;
  readonly aim: Aim;
  /** Shown once the object is found. */
  readonly description: string;
  readonly isBelowHorizon: boolean;
  readonly isCompassUnreliable: boolean;
}

/** Indicates where to point the phone: on screen, to a screen reader, and with a pulse on arrival. */
export function GuidanceHeading({
  object,
  aim,
  description,
  isBelowHorizon,
  isCompassUnreliable,
}: GuidanceHeadingProps): ReactElement {
  const { feedback } = useRuntime();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { separationDeg } = aim;
  const isAligned = aim.instruction === 'found';
  const instruction = isAligned && isCompassUnreliable ? 'near' : aim.instruction;
  const isFound = instruction === 'found';
  const name = formatSkyObjectName(object, localization);
  const separation = formatter.formatAngle(separationDeg);
  const title = t(`skyMap.aim.${instruction}`, { name });

  function formatSubtitle(angle: string): string {
    if (isAligned) {
      return isBelowHorizon ? t('sky.tonight.belowHorizon') : description;
    }
    return t(isBelowHorizon ? 'skyMap.awayBelowHorizon' : 'skyMap.away', { name, angle });
  }

  useSpokenGuidance(
    {
      stateKey: instruction,
      turnDeg: isAligned ? 0 : separationDeg,
      formatText: () => `${title}. ${formatSubtitle(separation.spokenText)}`,
    },
    isAligned ? 'onCourse' : null,
  );
  useEffect(() => {
    if (isFound) {
      feedback.playHaptic('pulse');
    }
  }, [feedback, isFound]);

  return (
    <PanelHeading objectId={object.id} title={title} subtitle={formatSubtitle(separation.text)}>
      <AimEmblem instruction={instruction} />
    </PanelHeading>
  );
}

const styles = StyleSheet.create({
  arrow: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
