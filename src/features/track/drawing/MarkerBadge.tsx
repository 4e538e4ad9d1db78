import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import type { TrailMarker } from './TrailScene';

export const MARKER_SIZE = 26;

const ENDPOINT_ICONS = { start: 'flag', end: 'flag-checkered' } as const;

const STATE_COLORS = {
  upcoming: { fill: 'background', border: 'onSurface', content: 'onSurface' },
  next: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  passed: { fill: 'surfaceVariant', border: 'outline', content: 'onSurfaceVariant' },
} as const;

const NIGHT_NEXT_COLORS = {
  fill: 'outlineVariant',
  border: 'primary',
  content: 'primary',
} as const;

export const MARKER_NAME_COLORS = {
  upcoming: 'onSurface',
  next: 'primary',
  passed: 'onSurfaceVariant',
} as const;

export function MarkerBadge({
  symbol,
  state,
}: Pick<TrailMarker, 'symbol' | 'state'>): ReactElement {
  const { colors, isNight } = useAppTheme();
  const { fill, border, content } =
    isNight && state === 'next' ? NIGHT_NEXT_COLORS : STATE_COLORS[state];

  function renderSymbol(): ReactElement {
    if (typeof symbol !== 'number') {
      return <Icon name={ENDPOINT_ICONS[symbol]} size={15} color={content} />;
    }
    if (state === 'passed') {
      return <Icon name="check" size={16} color={content} />;
    }
    return (
      <AppText
        variant="labelLarge"
        weight={600}
        script="latin"
        color={content}
        allowFontScaling={false}
      >
        {symbol}
      </AppText>
    );
  }

  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      {renderSymbol()}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.full,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
