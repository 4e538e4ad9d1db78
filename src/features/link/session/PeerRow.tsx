import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { computeInitialBearingDeg } from '../../../core/geodesy/bearing';
import type { Peer } from '../../../core/link-protocol/Peer';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { DistanceAndArrow } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { describeOutdatedPeer } from '../describeOutdatedPeer';
import { PeerBadge } from '../PeerBadge';
import type { Viewpoint } from './Viewpoint';

interface PeerRowProps {
  readonly peer: Peer;
  readonly viewpoint: Viewpoint;
}

function PeerStatusText({ peer, viewpoint }: PeerRowProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const formatBearing = useBearingFormat();
  const { fontScale } = useWindowDimensions();
  const warnings = describeOutdatedPeer(peer, localization);
  const { position } = viewpoint.positionState;
  const direction =
    peer.fix === null
      ? t('link.peers.noFix')
      : position && formatBearing(computeInitialBearingDeg(position, peer.fix)).text;
  const age = formatter.formatAge(peer.lastSeenAgeMs);
  const isLive = peer.status === 'live';
  return (
    <>
      {isLive && (direction === null ? age : `${direction} · ${age}`)}
      {warnings.length > 0 && (
        <AppText variant="bodyMedium" color="warning">
          {isLive && '\n'}
          <View style={styles.warningIcon}>
            <Icon name="clock-alert-outline" size={15 * fontScale} color="warning" />
          </View>
          {`\u00a0${warnings.join('\n')}`}
        </AppText>
      )}
    </>
  );
}

export function PeerRow({ peer, viewpoint }: PeerRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<PeerBadge peer={peer} />}
      title={peer.name}
      subtitle={<PeerStatusText peer={peer} viewpoint={viewpoint} />}
      trailing={
        peer.fix && (
          <DistanceAndArrow
            {...viewpoint}
            destination={peer.fix}
            isDestinationStale={!peer.fix.isCurrent}
          />
        )
      }
      stacksTrailing
      maximumLineCount={4}
      onPress={() => navigation.navigate('Navigate', { peerId: peer.id })}
    />
  );
}

const styles = StyleSheet.create({
  // An inline view sits on the baseline.
  warningIcon: { transform: [{ translateY: 2 }] },
});
