import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import { getFontFamily, type Script, TYPE_SCALE } from '../theme/typography';

export interface PlainTextInputProps extends TextInputProps {
  /** `latin` also makes the text left-to-right, as coordinates and host names need. */
  readonly script?: Script;
  readonly ref?: Ref<TextInputInstance>;
}

/** A themed text input with no frame. */
export function PlainTextInput({
  script,
  style,
  ...inputProps
}: PlainTextInputProps): ReactElement {
  const theme = useAppTheme();
  const { isRightToLeft } = useLocalization();
  return (
    <TextInput
      cursorColor={theme.colors.primary}
      selectionColor={`${theme.colors.primary}88`}
      placeholderTextColor={theme.colors.onSurfaceVariant}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[
        styles.input,
        script === 'latin' && styles.leftToRight,
        {
          color: theme.colors.onSurface,
          fontFamily: getFontFamily(script ?? theme.script, 400),
          // Unlike Text, TextInput treats `left` and `right` as physical sides.
          textAlign: isRightToLeft ? 'right' : 'left',
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', fontSize: TYPE_SCALE.bodyLarge.fontSize },
  leftToRight: { writingDirection: 'ltr' },
});
