import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnnouncedText, AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { TYPE_SCALE } from '../theme/typography';

export interface FieldProps {
  readonly label: string;
  readonly helperText?: string;
  /** Replaces `helperText` and marks the field as invalid. */
  readonly errorText?: string;
  /** The colour behind the field, which the label needs to interrupt the outline. */
  readonly surroundingColor?: ColorToken;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
  readonly isFocused?: boolean;
}

/** The outline, label and message that text fields and select fields share. */
export function FieldFrame({
  label,
  helperText,
  errorText,
  surroundingColor = 'background',
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const labelOverlap = (TYPE_SCALE.labelMedium.lineHeight * fontScale) / 2;
  const focusColor = isFocused ? 'primary' : undefined;
  const accentColor = errorText === undefined ? focusColor : 'error';
  return (
    <View>
      <AppText
        aria-hidden
        variant="labelMedium"
        color={accentColor ?? 'onSurfaceVariant'}
        style={[
          styles.label,
          { backgroundColor: colors[surroundingColor], marginBottom: -labelOverlap },
        ]}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.outline,
          accentColor && styles.accentOutline,
          { borderColor: colors[accentColor ?? 'outline'] },
        ]}
      >
        {children}
      </View>
      {errorText !== undefined && (
        <View style={[styles.message, styles.errorRow]}>
          {/* The night theme has one colour for errors and helper text. */}
          <View
            style={[styles.errorIcon, { height: TYPE_SCALE.bodyMedium.lineHeight * fontScale }]}
          >
            <Icon name="alert-circle" size={16} color="error" />
          </View>
          <AnnouncedText variant="bodyMedium" color="error" style={styles.errorText}>
            {errorText}
          </AnnouncedText>
        </View>
      )}
      {errorText === undefined && helperText !== undefined && (
        <AppText variant="bodyMedium" color="onSurfaceVariant" style={styles.message}>
          {helperText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-start', zIndex: 1, marginHorizontal: 13, paddingHorizontal: 4 },
  outline: {
    minHeight: 56,
    borderRadius: RADII.field,
    borderWidth: 1,
    padding: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  accentOutline: { borderWidth: 2, padding: 0 },
  message: { marginTop: 6, marginHorizontal: 16 },
  errorRow: { flexDirection: 'row', gap: 6 },
  errorIcon: { justifyContent: 'center' },
  errorText: { flex: 1 },
});
