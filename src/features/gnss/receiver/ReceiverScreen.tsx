import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { STREAM_OFF } from '../model/streams/StreamState';
import { AssumedAccuracyBanner } from '../status/fixDisplay';
import { useGnssReceiver, useSelectedRover } from '../useGnssReceiver';
import { BluetoothSection } from './BluetoothSection';
import { ReceiverBanner } from './ReceiverBanner';
import { ReceiverCard } from './ReceiverCard';
import { RoverRow } from './RoverRow';

/** Selects the rover. A tap connects at once, so that the card shows whether the choice works. */
export function ReceiverScreen({ navigation }: StackScreenProps<'Receiver'>): ReactElement {
  const gnss = useGnssReceiver();
  const { t } = useLocalization();
  const rover = useSelectedRover();
  const tcpReceiver = useObservable(useRuntime().store.externalReceiver);
  const { fix, receiverStream } = useLiveValue(gnss.state);
  return (
    <Screen footer={<Button label={t('common.actions.done')} onPress={navigation.goBack} />}>
      <AppBar title={t('gnss.receiver.title')} />
      <ScreenContent style={styles.content}>
        <ReceiverCard />
        {receiverStream.status === 'failed' && <ReceiverBanner stream={receiverStream} />}
        {fix?.isAccuracyAssumed && <AssumedAccuracyBanner />}
        <View>
          <BluetoothSection stream={receiverStream} />
          <SectionHeader title={t('gnss.receiver.wifi')} />
          <ListGroup>
            {tcpReceiver && (
              <RoverRow
                icon="wifi"
                title={tcpReceiver.host}
                subtitle={`${t('gnss.form.port')} ${tcpReceiver.port}`}
                stream={rover === tcpReceiver ? receiverStream : null}
                onSelect={() => gnss.saveExternalReceiver({ ...tcpReceiver, enabled: true })}
              />
            )}
            <ListRow
              leading={<IconTile icon="plus" tone="neutral" />}
              title={t('gnss.receiver.enterAddress')}
              subtitle={t('gnss.receiver.addressDescription')}
              hasChevron
              onPress={() => navigation.navigate('ExternalReceiver')}
            />
          </ListGroup>
        </View>
        <ListGroup style={styles.phone}>
          <RoverRow
            icon="cellphone"
            title={t('gnss.receiver.phone')}
            subtitle={t('gnss.receiver.phoneDescription')}
            stream={rover === 'phone' ? STREAM_OFF : null}
            onSelect={() => gnss.selectBluetoothReceiver(null)}
          />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, gap: 12 },
  phone: { marginTop: 12 },
});
