import { createFakeWatchTransport } from '../../dev/fakes/watch/fakeWatchTransport';
import { createAppleWatchTransport } from '../../src/native/watch/createAppleWatchTransport';
import { createWearTransport } from '../../src/native/watch/createWearTransport';
import { createNativeEvent, createNativeModule } from '../support/native/createNativeEvent';
import { describeContract } from '../support/native/describeContract';
import { defineSubscriptionTests } from '../support/native/subscriptionContract';

const DISCONNECTED_STATES = ['noWatch', 'notInstalled', 'outOfRange'];
const WEAR_NODE = { id: 'a', isNearby: true };

function createFakeFixture(simulator, watchPlatform) {
  simulator.setState({ watchPlatform, watchAppState: 'active' });
  return {
    transport: createFakeWatchTransport(simulator),
    setConnection: (watchConnection) => simulator.setState({ watchConnection }),
    receiveMessage: (text) => simulator.watch.textsToPhone.emitEvent(text),
  };
}

function createWearFixture() {
  let connection = 'connected';
  const listNodesWhile = (states) => (states.includes(connection) ? [WEAR_NODE] : []);
  const dataLayer = {
    ...createNativeModule('startListening', 'sendMessage', 'onMessage', 'onCapabilityChange'),
    hasPlayServices: () => true,
    listConnectedNodes: async () => listNodesWhile(['connected', 'notInstalled']),
    listAppNodes: async () => listNodesWhile(['connected', 'outOfRange']),
  };
  return {
    transport: createWearTransport(dataLayer),
    setConnection(newConnection) {
      connection = newConnection;
      dataLayer.onCapabilityChange.queueEvent();
    },
    receiveMessage: (text) => dataLayer.onMessage.queueEvent({ nodeId: WEAR_NODE.id, text }),
  };
}

function createAppleWatchFixture() {
  let connection = 'connected';
  const events = {
    installed: createNativeEvent(),
    message: createNativeEvent(),
    paired: createNativeEvent(),
    reachability: createNativeEvent(),
  };
  return {
    transport: createAppleWatchTransport({
      getIsPaired: async () => connection !== 'noWatch',
      getIsWatchAppInstalled: async () => ['connected', 'outOfRange'].includes(connection),
      getReachability: async () => connection === 'connected',
      sendMessage: (_message, onReply, onError) =>
        connection === 'connected' ? onReply({}) : onError(new Error('Not reachable')),
      watchEvents: { addListener: (name, listener) => events[name](listener).remove },
    }),
    setConnection(newConnection) {
      connection = newConnection;
      events.reachability.queueEvent(connection === 'connected');
    },
    receiveMessage: (text) => events.message.queueEvent({ text }),
  };
}

describeContract(
  'WatchTransport',
  {
    'Wear OS fake': (_services, simulator) => createFakeFixture(simulator, 'wearOs'),
    'watchOS fake': (_services, simulator) => createFakeFixture(simulator, 'watchOs'),
    'Wear OS adapter': createWearFixture,
    'watchOS adapter': createAppleWatchFixture,
  },
  (createFixture) => {
    describe('subscribeToMessages', () => {
      defineSubscriptionTests(() => {
        const { transport, receiveMessage } = createFixture();
        return {
          subscribe: transport.subscribeToMessages,
          triggerEvent: () => receiveMessage('status'),
        };
      }, 'status');
    });

    describe('subscribeToConnectionChanges', () => {
      defineSubscriptionTests(() => {
        const { transport, setConnection } = createFixture();
        return {
          subscribe: (listener) => transport.subscribeToConnectionChanges(() => listener('change')),
          triggerEvent() {
            setConnection('outOfRange');
            setConnection('connected');
          },
        };
      }, 'change');
    });

    test.each([...DISCONNECTED_STATES, 'connected'])('reports %s', async (connection) => {
      const { transport, setConnection } = createFixture();
      setConnection(connection);
      expect(await transport.getConnection()).toBe(connection);
    });

    test('accepts a message for a connected watch', async () => {
      await expect(createFixture().transport.sendMessage('{}')).resolves.toBeUndefined();
    });

    test.each(DISCONNECTED_STATES)('rejects a message in the state %s', async (connection) => {
      const { transport, setConnection } = createFixture();
      setConnection(connection);
      await expect(transport.sendMessage('{}')).rejects.toThrow();
    });
  },
);
