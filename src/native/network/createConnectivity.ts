import type * as NetInfo from '@react-native-community/netinfo';

import type { Connectivity, NetworkState } from '../../services/network/Connectivity';
import type { PhonePlatform } from '../PhonePlatform';
import { subscribeToLibraryEvent } from '../subscribeToEvent';

function convertState(state: NetInfo.NetInfoState, platform: PhonePlatform): NetworkState {
  const isConnected = state.isConnected === true;
  // Android validates each network itself. On iOS the value is false without netinfo's request.
  const isUnreachable = platform === 'android' && state.isInternetReachable === false;
  return {
    isOnline: isConnected && !isUnreachable,
    // iOS does not report the Wi-Fi switch.
    isWifiEnabled: state.isWifiEnabled ?? true,
    // `type` describes the default network, which can be cellular beside Wi-Fi without internet.
    isWifiConnected: isConnected && state.type === 'wifi',
  };
}

export function createConnectivity(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure'>,
  platform: PhonePlatform,
): Connectivity {
  // By default netinfo polls a Google URL wherever the system does not report reachability.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToState: (listener) =>
      subscribeToLibraryEvent(netInfo.addEventListener, (state) =>
        listener(convertState(state, platform)),
      ),
  };
}
