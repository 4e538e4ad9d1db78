import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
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
  const message = errorText ?? helperText;
  useAnnouncement(errorText);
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
      {message !== undefined && (
        <View style={styles.messageRow}>
          {/* The night theme has one colour for errors and helper text. */}
          {errorText !== undefined && (
            <View
              style={[styles.errorIcon, { height: TYPE_SCALE.bodyMedium.lineHeight * fontScale }]}
            >
              <Icon name="alert-circle" size={16} color="error" />
            </View>
          )}
          <AppText
            role={errorText === undefined ? undefined : 'alert'}
            variant="bodyMedium"
            color={errorText === undefined ? 'onSurfaceVariant' : 'error'}
            style={styles.message}
          >
            {message}
          </AppText>
        </View>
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
  messageRow: { marginTop: 6, marginHorizontal: 16, flexDirection: 'row', gap: 6 },
  errorIcon: { justifyContent: 'center' },
  message: { flex: 1 },
});
