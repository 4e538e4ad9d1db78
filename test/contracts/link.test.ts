import * as base64 from 'base64-js';

import { createFakeServices } from '../../dev/createFakeServices';
import { Simulator } from '../../dev/simulator/Simulator';
import { createHeadlessHost } from '../../dev/simulator/SimulatorHost';
import { createNfc } from '../../src/native/link/createNfc';
import { createPeerDiscovery } from '../../src/native/link/createPeerDiscovery';
import { createTcpServer } from '../../src/native/link/createTcpServer';
import { createWifi } from '../../src/native/link/createWifi';
import { createNativeEvent, createNativeModule } from '../support/native/createNativeEvent';
import { describeContract } from '../support/native/describeContract';
import { createNfcLibrary, createTextTag } from '../support/native/nfcLibrary';
import {
  defineReleaseTests,
  defineSourceTests,
  isStarted,
} from '../support/native/subscriptionContract';
import { flushPromises } from '../support/startRuntime';

const PORT = 41_847;
const ADVERTISEMENT = { sessionId: 'a1', peerId: 'b2', port: PORT };
const OWNER = { peerId: '0123456789abcdef', memberCount: 12 };
const ANY_IPV4_ADDRESS = expect.stringMatching(/^\d+(\.\d+){3}$/);

/** A second simulated phone in range of `simulator`. `advanceTime` runs both phones. */
function createPeer(simulator) {
  const host = { ...createHeadlessHost(), medium: simulator.host.medium };
  const peerSimulator = new Simulator({ host });
  return {
    peer: createFakeServices(peerSimulator),
    advanceTime(durationMs) {
      simulator.advanceTime(durationMs);
      peerSimulator.advanceTime(durationMs);
    },
  };
}

function createFakeReaderFixture(nfc, simulator, linkPlatform) {
  simulator.setState({ linkPlatform });
  const { peer, advanceTime } = createPeer(simulator);
  peer.nfc.startEmulating('invitation');
  return {
    nfc,
    triggerEvent() {
      simulator.host.medium.tapPhones();
      advanceTime(100);
    },
    isRunning: () => simulator.resources.hasResource('nfcReader'),
  };
}

describeContract(
  'Nfc reading',
  {
    'Android fake': ({ nfc }, simulator) => createFakeReaderFixture(nfc, simulator, 'android'),
    'iOS fake': ({ nfc }, simulator) => createFakeReaderFixture(nfc, simulator, 'ios'),
    'Android adapter'() {
      const { library, manager } = createNfcLibrary();
      return {
        nfc: createNfc(library, null, 'android'),
        // The library has one listener, which it reads when it delivers the event.
        triggerEvent: () =>
          setImmediate(() => {
            const [, listener] = manager.setEventListener.mock.lastCall;
            listener?.(createTextTag('invitation'));
          }),
        isRunning: () => isStarted(manager.registerTagEvent, manager.unregisterTagEvent),
      };
    },
    'iOS adapter'() {
      const { library, manager } = createNfcLibrary();
      const onTag = createNativeEvent();
      manager.requestTechnology.mockImplementation(() => new Promise(onTag));
      manager.ndefHandler.getNdefMessage.mockResolvedValue(createTextTag('invitation'));
      return {
        nfc: createNfc(library, null, 'ios'),
        triggerEvent: onTag.queueEvent,
        isRunning: () => isStarted(manager.requestTechnology, manager.cancelTechnologyRequest),
      };
    },
  },
  (createFixture) => {
    function createReader() {
      const fixture = createFixture();
      const subscribe = (onText) => fixture.nfc.startReading('Tap', { onText, onError: jest.fn() });
      return { ...fixture, subscribe };
    }

    defineSourceTests(createReader, 'invitation');

    test('reads a second tag only without a system sheet', async () => {
      const { nfc, subscribe, triggerEvent } = createReader();
      const onText = jest.fn();
      subscribe(onText);
      triggerEvent();
      triggerEvent();
      await flushPromises();
      expect(onText).toHaveBeenCalledTimes(nfc.readsInSystemSheet() ? 1 : 2);
    });
  },
);

describeContract(
  'Nfc emulation',
  {
    fake: ({ nfc }, simulator) => ({
      subscribe: () => nfc.startEmulating('invitation'),
      isRunning: () => simulator.resources.hasResource('nfcTag'),
    }),
    adapter() {
      const nativeModule = createNativeModule('startEmulation', 'stopEmulation');
      const nfc = createNfc(createNfcLibrary().library, nativeModule, 'android');
      return {
        subscribe: () => nfc.startEmulating('invitation'),
        isRunning: () => isStarted(nativeModule.startEmulation, nativeModule.stopEmulation),
      };
    },
  },
  defineReleaseTests,
);

describeContract(
  'PeerDiscovery browsing',
  {
    fake({ peerDiscovery }, simulator) {
      const { peer, advanceTime } = createPeer(simulator);
      return {
        subscribe: peerDiscovery.startBrowsing,
        triggerEvent() {
          peer.peerDiscovery.startAdvertising(ADVERTISEMENT, jest.fn());
          advanceTime(100);
        },
        isRunning: () => simulator.resources.hasResource('peerBrowser'),
      };
    },
    adapter() {
      const onResolved = createNativeEvent();
      const zeroconf = {
        ...createNativeModule('scan', 'stop'),
        subscribe: (_eventName, listener) => onResolved(listener).remove,
      };
      const txt = { session: ADVERTISEMENT.sessionId, peer: ADVERTISEMENT.peerId };
      return {
        subscribe: createPeerDiscovery(() => zeroconf).startBrowsing,
        triggerEvent: () => onResolved.queueEvent({ ipv4: ['192.0.2.1'], port: PORT, txt }),
        isRunning: () => isStarted(zeroconf.scan, zeroconf.stop),
      };
    },
  },
  (createFixture) =>
    defineSourceTests(createFixture, { ...ADVERTISEMENT, address: ANY_IPV4_ADDRESS }),
);

describeContract(
  'PeerDiscovery advertising',
  {
    fake: ({ peerDiscovery }, simulator) => ({
      subscribe: (onFailure) => peerDiscovery.startAdvertising(ADVERTISEMENT, onFailure),
      isRunning: () => simulator.resources.hasResource('advertisement'),
    }),
    adapter() {
      const zeroconf = createNativeModule('publishService', 'unpublishService');
      zeroconf.publishService.mockImplementation(async (service) => service);
      const discovery = createPeerDiscovery(() => zeroconf);
      return {
        subscribe: (onFailure) => discovery.startAdvertising(ADVERTISEMENT, onFailure),
        isRunning: () => isStarted(zeroconf.publishService, zeroconf.unpublishService),
      };
    },
  },
  defineReleaseTests,
);

describeContract(
  'Wifi owner discovery',
  {
    fake({ wifi }, simulator) {
      const { peer, advanceTime } = createPeer(simulator);
      peer.wifi.startOwnerDiscovery(OWNER, jest.fn());
      return {
        subscribe: (listener) => wifi.startOwnerDiscovery({ ...OWNER, memberCount: 0 }, listener),
        triggerEvent: () => advanceTime(5000),
        isRunning: () => simulator.resources.hasResource('ownerDiscovery'),
      };
    },
    adapter() {
      const nativeModule = createNativeModule('startDiscovery', 'stopDiscovery', 'onServiceFound');
      const wifi = createWifi({}, nativeModule, {}, 'android');
      return {
        subscribe: (listener) => wifi.startOwnerDiscovery(OWNER, listener),
        triggerEvent() {
          const [instanceName] = nativeModule.startDiscovery.mock.lastCall;
          nativeModule.onServiceFound.queueEvent({ instanceName });
        },
        isRunning: () => isStarted(nativeModule.startDiscovery, nativeModule.stopDiscovery),
      };
    },
  },
  (createFixture) => defineSourceTests(createFixture, OWNER),
);

describeContract(
  'TcpServer',
  {
    async fake({ tcpServer, wifi }, simulator) {
      const { peer, advanceTime } = createPeer(simulator);
      const [{ address }] = (await wifi.readState()).addresses;
      let client;
      return {
        server: tcpServer,
        connectClient() {
          client = peer.tcpClient.openConnection({ host: address, port: PORT });
          advanceTime(100);
        },
        sendBytes(bytes) {
          client.writeBytes(bytes);
          advanceTime(100);
        },
        isRunning: () => simulator.resources.hasResource('tcpListener'),
      };
    },
    adapter() {
      const nativeModule = createNativeModule(
        'startListening',
        'stopListening',
        'acceptConnection',
        'onIncomingConnection',
        'onListenerFailure',
        'onData',
        'onClose',
      );
      nativeModule.startListening.mockImplementation(async (port) => port);
      const client = { connectionId: -1, remoteAddress: '192.0.2.1' };
      return {
        server: createTcpServer(nativeModule, base64),
        connectClient: () => nativeModule.onIncomingConnection.queueEvent(client),
        sendBytes: (bytes) =>
          nativeModule.onData.queueEvent({ ...client, base64: base64.fromByteArray(bytes) }),
        isRunning: () => isStarted(nativeModule.startListening, nativeModule.stopListening),
      };
    },
  },
  (createFixture) => {
    const startListening = (server, listener) =>
      server.startListening(PORT, {
        onListening: jest.fn(),
        onConnection: jest.fn(),
        onFailure: jest.fn(),
        ...listener,
      });

    defineSourceTests(async () => {
      const { server, connectClient, isRunning } = await createFixture();
      const subscribe = (listener) =>
        startListening(server, { onConnection: (_connection, address) => listener(address) });
      return { subscribe, triggerEvent: connectClient, isRunning };
    }, ANY_IPV4_ADDRESS);

    test('reports its port after startListening has returned', async () => {
      const { server, connectClient } = await createFixture();
      const events = [];
      startListening(server, { onListening: (port) => events.push(port) });
      events.push('returned');
      connectClient();
      await flushPromises();
      expect(events).toEqual(['returned', PORT]);
    });

    test('keeps an accepted connection open after the listener has stopped', async () => {
      const { server, connectClient, sendBytes } = await createFixture();
      const onData = jest.fn();
      const stopListening = startListening(server, {
        onConnection: (connection) => connection.subscribeToData(onData),
      });
      connectClient();
      await flushPromises();
      stopListening();
      sendBytes(Uint8Array.of(1, 2));
      await flushPromises();
      expect(onData.mock.calls).toEqual([[Uint8Array.of(1, 2)]]);
    });
  },
);
