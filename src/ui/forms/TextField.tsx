import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useLocalization } from '../hooks/useLocalization';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PlainTextInput, type PlainTextInputProps } from './PlainTextInput';

/** At the default text size. */
const MINIMUM_MULTILINE_HEIGHT = 80;

/** For text that a keyboard must not capitalize or correct. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} as const;

export interface TextFieldProps extends FieldProps, Omit<PlainTextInputProps, 'style'> {
  readonly value: string;
  /** Shows a counter. Longer text is kept, so that validation can report it. */
  readonly characterLimit?: number;
  readonly trailing?: ReactNode;
}

/** With `secureTextEntry`, the field has a button that reveals its text. */
export function TextField({
  label,
  helperText,
  errorText,
  surroundingColor,
  characterLimit,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useLocalization();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const multilineStyle = [
    styles.multilineInput,
    { minHeight: MINIMUM_MULTILINE_HEIGHT * fontScale },
  ];
  return (
    <FieldFrame
      label={label}
      helperText={helperText}
      errorText={errorText}
      surroundingColor={surroundingColor}
      isFocused={isFocused}
    >
      <PlainTextInput
        aria-label={label}
        accessibilityHint={errorText ?? helperText}
        {...(secureTextEntry && VERBATIM_INPUT_PROPS)}
        {...inputProps}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && multilineStyle]}
      />
      {characterLimit !== undefined && (
        <AppText aria-hidden variant="labelMedium" color="onSurfaceVariant" style={styles.counter}>
          {`${inputProps.value.length}/${characterLimit}`}
        </AppText>
      )}
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="onSurfaceVariant"
          label={t(isRevealed ? 'common.actions.hideText' : 'common.actions.showText')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 15, paddingVertical: 14 },
  multilineInput: { maxHeight: 200, textAlignVertical: 'top' },
  counter: { marginEnd: 14 },
});
