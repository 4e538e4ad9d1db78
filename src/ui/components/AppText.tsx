import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import {
  type FontWeight,
  getFontFamily,
  getTextMetrics,
  type Script,
  type TextVariant,
  TYPE_SCALE,
} from '../theme/typography';

/** Large variants scale less than body text, as they do in the system's own type ramps. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  displayLarge: 1.1,
  displayMedium: 1.2,
  headlineLarge: 1.2,
  headlineMedium: 1.4,
  titleLarge: 1.5,
};

export interface AppTextProps extends TextProps {
  readonly children: ReactNode;
  readonly variant?: TextVariant;
  readonly color?: ColorToken;
  readonly weight?: FontWeight;
  readonly align?: 'start' | 'center' | 'end';
  /** Coordinates need `latin`, because the Arabic font lacks ′ and ″. */
  readonly script?: Script;
}

export function AppText({
  variant = 'bodyLarge',
  color = 'onSurface',
  align = 'start',
  weight,
  script,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useAppTheme();
  const variantWeight = TYPE_SCALE[variant].weight;
  // Weight 300 has too little contrast outside the dark theme.
  const defaultWeight = variantWeight === 300 && theme.name !== 'dark' ? 400 : variantWeight;
  const textScript = script ?? theme.script;
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        {
          color: theme.colors[color],
          fontFamily: getFontFamily(textScript, weight ?? defaultWeight),
          ...getTextMetrics(variant, textScript),
          textAlign: align,
        },
        style,
      ]}
    />
  );
}

/** Text that a screen reader speaks when it appears or changes. */
export function AnnouncedText(props: AppTextProps & { readonly children: string }): ReactElement {
  useAnnouncement(props.children);
  return <AppText role="alert" {...props} />;
}
