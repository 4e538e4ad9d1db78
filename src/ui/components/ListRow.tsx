import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View, type ViewProps } from 'react-native';

import { useIsLargeText } from '../hooks/layoutHooks';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends AccessibilityProps, Pick<ViewProps, 'onAccessibilityAction'> {
  readonly title: ReactNode;
  readonly subtitle?: ReactNode;
  /** A small icon after `subtitle`, which stays visible when that is truncated. */
  readonly subtitleMark?: ReactNode;
  readonly icon?: IconName;
  /** A badge or tile in place of `icon`. */
  readonly leading?: ReactNode;
  /** The current value of a setting. */
  readonly value?: string;
  readonly trailing?: ReactNode;
  /** Moves a wide `trailing` below the texts at a large text size. */
  readonly stacksTrailing?: boolean;
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
  /** Limits `title` and `subtitle`, which otherwise wrap without limit. */
  readonly maximumLineCount?: number;
  readonly onPress?: () => void;
  readonly onLongPress?: TouchableProps['onLongPress'];
}

export function ListRow({
  title,
  subtitle,
  subtitleMark,
  icon,
  leading,
  value,
  trailing,
  stacksTrailing = false,
  hasChevron = false,
  isDestructive = false,
  maximumLineCount,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isTrailingStacked = isLargeText && stacksTrailing;
  const valueText = value !== undefined && (
    <AppText variant="bodyMedium" color="onSurfaceVariant" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
      <View style={[styles.texts, value !== undefined && styles.textsBesideValue]}>
        <AppText
          variant="titleMedium"
          color={isDestructive ? 'error' : 'onSurface'}
          numberOfLines={maximumLineCount}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View style={Boolean(subtitleMark) && styles.markedSubtitle}>
            <AppText
              variant="bodyMedium"
              color="onSurfaceVariant"
              numberOfLines={maximumLineCount}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
            {subtitleMark}
          </View>
        )}
        {isLargeText && valueText}
        {isTrailingStacked && trailing}
      </View>
      {!isLargeText && valueText}
      {!isTrailingStacked && trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
        </View>
      )}
    </>
  );

  if (onPress === undefined) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  texts: { flex: 1, gap: 1, paddingVertical: 12 },
  // A long value wraps before a word of the title breaks.
  textsBesideValue: { minWidth: '39%' },
  markedSubtitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
  value: { flexShrink: 1, maxWidth: '42%', textAlign: 'end' },
  chevron: { marginStart: -8, marginEnd: -4 },
});
