import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../components/AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PlainTextInput, type PlainTextInputProps } from './PlainTextInput';

/** At the default text size. */
const MINIMUM_MULTILINE_HEIGHT = 80;

export interface TextFieldProps extends FieldProps, Omit<PlainTextInputProps, 'style'> {
  readonly value: string;
  /** Shows a counter. Longer text is kept, so that validation can report it. */
  readonly characterLimit?: number;
  readonly trailing?: ReactNode;
}

export function TextField({
  label,
  helperText,
  errorText,
  surroundingColor,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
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
        {...inputProps}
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
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 15, paddingVertical: 14 },
  multilineInput: { maxHeight: 200, textAlignVertical: 'top' },
  counter: { marginEnd: 14 },
});
