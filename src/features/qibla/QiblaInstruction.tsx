import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/components/AppText';
import { Banner } from '../../ui/components/Banner';
import { IconEmblem } from '../../ui/components/StateView';
import { InstructionLine, TurnInstruction } from '../../ui/guidance/InstructionLine';
import { useIsCompactLayout, useIsNarrowLayout } from '../../ui/hooks/layoutHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useSettings } from '../../ui/hooks/useSettings';
import { HeadingProblemBanner } from '../../ui/orientation/HeadingProblemBanner';
import { hasUnusableCompass, type QiblaGuidance } from './useQiblaGuidance';

interface QiblaInstructionProps {
  readonly guidance: QiblaGuidance;
}

function Instruction({ guidance }: QiblaInstructionProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { turn, alignment, isReliable } = guidance;
  if (turn === null) {
    const bearing = formatter.formatBearing(guidance.bearingDeg).text;
    return <InstructionLine text={t('qibla.face', { bearing })} />;
  }
  switch (alignment) {
    case 'confirmed':
      return (
        <InstructionLine
          icon="check-circle"
          text={t('qibla.confirmed.title')}
          variant="confirmed"
        />
      );
    case 'unconfirmed':
      return (
        <InstructionLine
          icon="help-circle-outline"
          text={t('qibla.unconfirmed.title')}
          variant="muted"
        />
      );
    case 'none':
      return <TurnInstruction turnDeg={turn.angleDeg} variant={isReliable ? 'default' : 'muted'} />;
  }
}

function Hint({ guidance }: QiblaInstructionProps): ReactElement | null {
  const { t } = useLocalization();
  const { haptics } = useSettings();
  const isNarrow = useIsNarrowLayout();
  const { turn, alignment, headingProblem, isUsingCourse } = guidance;
  if (headingProblem !== null) {
    return <HeadingProblemBanner problem={headingProblem} />;
  }
  if (turn === null) {
    return null;
  }
  if (isUsingCourse) {
    return (
      <Banner
        icon="navigation-variant-outline"
        title={t('guidance.course.title')}
        message={t('guidance.course.message')}
      />
    );
  }
  const turningHint = t(haptics ? 'qibla.pulseHint' : 'qibla.confirmed.message');
  return (
    <AppText
      variant={isNarrow ? 'bodyMedium' : 'bodyLarge'}
      color="onSurfaceVariant"
      align="center"
    >
      {alignment === 'none' ? turningHint : t(`qibla.${alignment}.message`)}
    </AppText>
  );
}

/** What to do, above a hint or the condition that limits the arrow. */
export function QiblaInstruction({ guidance }: QiblaInstructionProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.container}>
      {hasUnusableCompass(guidance) && !isCompact && (
        <View style={styles.illustration}>
          <IconEmblem icon="compass-off-outline" tone="neutral" />
        </View>
      )}
      <Instruction guidance={guidance} />
      <Hint guidance={guidance} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', marginTop: 12, marginBottom: 4 },
  container: { flexGrow: 1, minHeight: 76, justifyContent: 'center', gap: 8, paddingBottom: 8 },
});
