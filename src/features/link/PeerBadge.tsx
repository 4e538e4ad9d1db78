import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Peer } from '../../core/link-protocol/Peer';
import { AppText } from '../../ui/components/AppText';
import { getInitial } from '../../ui/components/TargetBadge';
import { useAppTheme } from '../../ui/theme/AppTheme';

const OUTLINE_WIDTH = 1.5;

interface PeerBadgeProps {
  readonly peer: Pick<Peer, 'name' | 'status'>;
  readonly size?: number;
}

/** A peer's rounded square, with its initial. The outline is dashed unless the peer is live. */
export function PeerBadge({ peer, size = 40 }: PeerBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const isLive = peer.status === 'live';
  const color = isLive ? 'onSurface' : 'onSurfaceVariant';
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Rect
          x={OUTLINE_WIDTH / 2}
          y={OUTLINE_WIDTH / 2}
          width={size - OUTLINE_WIDTH}
          height={size - OUTLINE_WIDTH}
          rx={size * 0.3}
          fill={colors.background}
          stroke={colors[color]}
          strokeWidth={OUTLINE_WIDTH}
          strokeDasharray={isLive ? undefined : '3.5 3'}
        />
      </Svg>
      <AppText
        weight={600}
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.7 }}
      >
        {getInitial(peer.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
