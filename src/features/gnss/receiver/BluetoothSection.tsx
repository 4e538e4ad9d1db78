import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BluetoothDevice } from '../../../services/network/Bluetooth';
import { Banner } from '../../../ui/components/Banner';
import { ListGroup } from '../../../ui/components/ListGroup';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { isSameDevice, observeBluetoothScan } from '../model/observeBluetoothScan';
import type { StreamState } from '../model/streams/StreamState';
import { useGnssReceiver } from '../useGnssReceiver';
import { BluetoothPermissionBanner } from './ReceiverBanner';
import { RoverRow } from './RoverRow';

/** Scans while it is visible. `stream` is that of the selected rover. */
export function BluetoothSection({ stream }: { readonly stream: StreamState }): ReactElement {
  const runtime = useRuntime();
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const [scanSource, setScanSource] = useState(() => observeBluetoothScan(runtime));
  const scan = useLiveValue(scanSource);
  const permission = useLiveValue(runtime.permissions.observeStatus('bluetooth'));
  const selectedDevice = useObservable(runtime.store.bluetoothReceiver);
  const status = permission === 'unavailable' ? 'unsupported' : scan.status;
  // A connected receiver stops advertising, so the scan can lack it.
  const devices =
    selectedDevice === null || scan.devices.some((device) => isSameDevice(device, selectedDevice))
      ? scan.devices
      : [selectedDevice, ...scan.devices];
  const retryAction = {
    label: t('gnss.retry'),
    onPress: () => setScanSource(observeBluetoothScan(runtime)),
  };

  function renderDevice(device: BluetoothDevice): ReactElement {
    const isSelected = isSameDevice(device, selectedDevice);
    return (
      <RoverRow
        key={`${device.transport} ${device.id}`}
        icon={isSelected ? 'bluetooth-connect' : 'bluetooth'}
        title={device.name}
        subtitle={t(`gnss.bluetooth.${device.transport}`)}
        stream={isSelected ? stream : null}
        onSelect={() => gnss.selectBluetoothReceiver(device)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('gnss.bluetooth.title')}
        detail={status === 'scanning' ? t('gnss.bluetooth.searching') : undefined}
      />
      <View style={styles.content}>
        {devices.length > 0 && <ListGroup>{devices.map(renderDevice)}</ListGroup>}
        {(permission === 'denied' || permission === 'blocked') && <BluetoothPermissionBanner />}
        {status !== null && (status !== 'scanning' || devices.length === 0) && (
          <Banner
            icon={status === 'scanning' ? 'pending' : 'bluetooth-off'}
            title={t(`gnss.bluetooth.${status}.title`)}
            message={t(`gnss.bluetooth.${status}.message`)}
            action={status === 'failed' ? retryAction : undefined}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
