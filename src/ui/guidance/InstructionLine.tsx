import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Steering } from '../../core/guidance/onCourse';
import { describeTurn } from '../../runtime/destinations/describeTurn';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { useLocalization } from '../hooks/useLocalization';

const INSTRUCTION_COLORS = {
  default: { icon: 'primary', text: 'onSurface' },
  confirmed: { icon: 'primary', text: 'primary' },
  warning: { icon: 'warning', text: 'onSurface' },
  muted: { icon: 'onSurfaceVariant', text: 'onSurfaceVariant' },
} as const;

interface InstructionLineProps {
  readonly text: string;
  readonly icon?: IconName;
  readonly variant?: keyof typeof INSTRUCTION_COLORS;
}

/** The large line under an instrument that says what to do. */
export function InstructionLine({
  text,
  icon,
  variant = 'default',
}: InstructionLineProps): ReactElement {
  const colors = INSTRUCTION_COLORS[variant];
  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} size={28} color={colors.icon} />}
      <AppText variant="headlineMedium" color={colors.text} align="center" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TURN_ICONS = { left: 'arrow-left-top', right: 'arrow-right-top', ahead: 'arrow-up' } as const;

interface TurnInstructionProps extends Pick<InstructionLineProps, 'variant'> {
  readonly turnDeg: number;
}

export function TurnInstruction({ turnDeg, variant }: TurnInstructionProps): ReactElement {
  const { direction, text } = describeTurn(turnDeg, useLocalization());
  return <InstructionLine icon={TURN_ICONS[direction]} text={text} variant={variant} />;
}

interface SteeringInstructionProps {
  readonly steering: Steering;
  readonly turnVariant: InstructionLineProps['variant'];
}

export function SteeringInstruction({
  steering,
  turnVariant,
}: SteeringInstructionProps): ReactElement {
  const { t } = useLocalization();
  switch (steering.alignment) {
    case 'onCourse':
      return (
        <InstructionLine icon="check-circle" text={t('guidance.onCourse')} variant="confirmed" />
      );
    case 'roughlyOnCourse':
      return <InstructionLine text={t('guidance.roughlyOnCourse')} variant="muted" />;
    case 'turn':
      return <TurnInstruction turnDeg={steering.turnDeg} variant={turnVariant} />;
  }
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  text: { flexShrink: 1 },
});
