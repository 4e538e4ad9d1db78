import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_DIGIT_COUNT, extractCodeDigits } from '../../../core/link-protocol/JoinCode';
import { AnnouncedText, AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';

const DIGIT_INDICES = Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => index);

interface CodeFieldProps {
  readonly digits: string;
  readonly errorText: string | undefined;
  readonly onChangeDigits: (digits: string) => void;
}

/** One invisible input covers the six cells, so pasting and screen readers work as in any field. */
export function CodeField({ digits, errorText, onChangeDigits }: CodeFieldProps): ReactElement {
  const { t } = useLocalization();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(digits.length, CODE_DIGIT_COUNT - 1) : null;

  function renderCell(index: number): ReactElement {
    const isActive = index === activeIndex;
    const validColor = isActive ? colors.primary : colors.outline;
    return (
      <View
        key={index}
        aria-hidden
        style={[
          styles.cell,
          index === CODE_DIGIT_COUNT / 2 && styles.groupStart,
          {
            borderColor: errorText === undefined ? validColor : colors.error,
            borderWidth: isActive || errorText !== undefined ? 2 : 1,
          },
        ]}
      >
        {index < digits.length ? (
          <AppText variant="headlineMedium" script="latin">
            {digits[index]}
          </AppText>
        ) : (
          isActive && <View style={[styles.caret, { backgroundColor: colors.primary }]} />
        )}
      </View>
    );
  }

  return (
    <View>
      <View style={styles.cells}>
        {DIGIT_INDICES.map(renderCell)}
        <TextInput
          aria-label={t('link.join.codeLabel')}
          accessibilityHint={errorText}
          value={digits}
          onChangeText={(text) => onChangeDigits(extractCodeDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={dark ? 'dark' : 'light'}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorText !== undefined && (
        <AnnouncedText variant="bodyMedium" color="error" align="center" style={styles.error}>
          {errorText}
        </AnnouncedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', direction: 'ltr', gap: 8 },
  cell: {
    flex: 1,
    height: 64,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  groupStart: { marginStart: 10 },
  caret: { width: 2, height: 28 },
  // iOS sends no touch to a view with an opacity below 0.01. The tiny font keeps the caret at the end.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1, padding: 0 },
  error: { marginTop: 8 },
});
