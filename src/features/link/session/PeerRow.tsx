import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Peer } from '../../../core/link-protocol/Peer';
import { computeLeg } from '../../../runtime/destinations/Leg';
import { AppText } from '../../../ui/components/AppText';
import { DestinationBadge } from '../../../ui/components/DestinationBadge';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { useBearingFormat } from '../../../ui/hooks/useBearingFormat';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { DistanceAndArrow, type Viewpoint } from '../../../ui/instruments/DistanceAndArrow';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { createPeerDestination } from '../model/linkDestinations';

interface PeerRowProps {
  readonly peer: Peer;
  readonly viewpoint: Viewpoint;
}

interface PeerStatusTextProps extends PeerRowProps {
  readonly warnings?: readonly string[];
}

function PeerStatusText({ peer, viewpoint, warnings = [] }: PeerStatusTextProps): ReactElement {
  const { t, formatter } = useLocalization();
  const formatBearing = useBearingFormat();
  const { fontScale } = useWindowDimensions();
  const leg = peer.fix && computeLeg(viewpoint.positionState, peer.fix);
  const direction =
    peer.fix === null ? t('link.peers.noFix') : leg && formatBearing(leg.trueBearingDeg).text;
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
  const destination = createPeerDestination(peer, useLocalization());
  return (
    <ListRow
      leading={<DestinationBadge destination={destination} />}
      title={peer.name}
      subtitle={
        <PeerStatusText peer={peer} viewpoint={viewpoint} warnings={destination.warnings} />
      }
      trailing={peer.fix && <DistanceAndArrow {...viewpoint} destination={peer.fix} />}
      stacksTrailing
      maximumLineCount={4}
      onPress={() => navigation.navigate('Navigate', { destinationId: destination.id })}
    />
  );
}

const styles = StyleSheet.create({
  // An inline view sits on the baseline.
  warningIcon: { transform: [{ translateY: 2 }] },
});
