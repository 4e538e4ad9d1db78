import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { Icon } from '../../../ui/components/Icon';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { ColorToken } from '../../../ui/theme/colors';
import { RADII } from '../../../ui/theme/metrics';
import { CAR_APPEARANCE } from '../model/parkedCar';
import type { TrailMarker } from './TrailScene';

export const MARKER_SIZE = 26;

const SYMBOL_ICONS = { start: 'flag', end: 'flag-checkered', entrance: 'door-open' } as const;

type MarkerLook = Pick<TrailMarker, 'state' | 'isUnconfirmed'>;

/** The colour of the marker's name, of its border, and of the next marker's fill. */
export function getMarkerColor({ state, isUnconfirmed }: MarkerLook): ColorToken {
  if (state === 'passed') {
    return 'onSurfaceVariant';
  }
  return state === 'next' && !isUnconfirmed ? 'primary' : 'onSurface';
}

function getBadgeColors(
  marker: MarkerLook,
  isNight: boolean,
): Record<'fill' | 'border' | 'content', ColorToken> {
  const color = getMarkerColor(marker);
  switch (marker.state) {
    case 'upcoming':
      return { fill: 'background', border: color, content: color };
    case 'passed':
      return { fill: 'surfaceVariant', border: 'outline', content: color };
    case 'next':
      return isNight
        ? { fill: 'outlineVariant', border: color, content: color }
        : { fill: color, border: color, content: 'background' };
  }
}

export function MarkerBadge(marker: MarkerLook & Pick<TrailMarker, 'symbol'>): ReactElement {
  const { symbol, state } = marker;
  const { colors, isNight } = useAppTheme();
  const { fill, border, content } = getBadgeColors(marker, isNight);
  if (symbol === 'car') {
    return <DestinationBadge destination={CAR_APPEARANCE} size={MARKER_SIZE} />;
  }
  const icon = typeof symbol === 'number' ? null : SYMBOL_ICONS[symbol];

  function renderSymbol(): ReactElement {
    if (icon !== null) {
      return <Icon name={icon} size={15} color={content} />;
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
