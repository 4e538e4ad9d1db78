import { createConnectivity } from '../../src/native/network/createConnectivity';
import { createIncomingLinks } from '../../src/native/system/createIncomingLinks';
import { createScreenReader, createScreenWakeLock } from '../../src/native/system/screen';
import { createNativeEvent, createNativeModule } from '../support/native/createNativeEvent';
import { describeContract } from '../support/native/describeContract';
import {
  defineReleaseTests,
  defineSubscriptionTests,
  isStarted,
} from '../support/native/subscriptionContract';
import { flushPromises } from '../support/startRuntime';

const LINK = 'geo:40,-3';
const ONLINE_STATE = { isOnline: true, isWifiEnabled: true, isWifiConnected: true };
const OFFLINE_STATE = { isOnline: false, isWifiEnabled: false, isWifiConnected: false };

/** The events that a new subscription receives with no trigger. */
async function collectInitialEvents(subscribe) {
  const events = [];
  subscribe((event) => events.push(event));
  await flushPromises();
  return events;
}

describeContract(
  'Connectivity',
  {
    fake: ({ connectivity }, simulator) => ({
      subscribe: connectivity.subscribeToState,
      triggerEvent() {
        simulator.setState({ isAirplaneMode: false });
        simulator.setState({ isAirplaneMode: true });
      },
    }),
    adapter() {
      const onChange = createNativeEvent();
      const netInfo = {
        configure: jest.fn(),
        addEventListener(listener) {
          const { remove } = onChange(listener);
          onChange.queueEvent({ type: 'wifi', isConnected: true, isWifiEnabled: true });
          return remove;
        },
      };
      return {
        subscribe: createConnectivity(netInfo, 'android').subscribeToState,
        triggerEvent: () =>
          onChange.queueEvent({ type: 'none', isConnected: false, isWifiEnabled: false }),
      };
    },
  },
  (createFixture) => {
    defineSubscriptionTests(createFixture, OFFLINE_STATE);

    test('delivers the current state', async () => {
      expect(await collectInitialEvents(createFixture().subscribe)).toEqual([ONLINE_STATE]);
    });
  },
);

describeContract(
  'IncomingLinks',
  {
    fake({ incomingLinks }, simulator) {
      const openLink = () => simulator.setState({ incomingLink: LINK });
      return {
        subscribe: incomingLinks.subscribeToLinks,
        triggerEvent: openLink,
        setLaunchLink: openLink,
      };
    },
    adapter() {
      const onUrl = createNativeEvent();
      const linking = {
        getInitialURL: jest.fn().mockResolvedValue(null),
        addEventListener: (_eventName, listener) => onUrl(listener),
      };
      return {
        subscribe: createIncomingLinks(linking, async () => false).subscribeToLinks,
        triggerEvent: () => onUrl.queueEvent({ url: LINK }),
        setLaunchLink: () => linking.getInitialURL.mockResolvedValue(LINK),
      };
    },
  },
  (createFixture) => {
    defineSubscriptionTests(createFixture, LINK);

    test('delivers the link that launched the app', async () => {
      const { subscribe, setLaunchLink } = createFixture();
      setLaunchLink();
      expect(await collectInitialEvents(subscribe)).toEqual([LINK]);
    });

    test('delivers nothing after a launch without a link', async () => {
      expect(await collectInitialEvents(createFixture().subscribe)).toEqual([]);
    });
  },
);

describeContract(
  'ScreenReader',
  {
    fake: ({ screenReader }, simulator) => ({
      screenReader,
      setRunning: (isScreenReaderRunning) => simulator.setState({ isScreenReaderRunning }),
    }),
    adapter() {
      const onChange = createNativeEvent();
      const screenReader = createScreenReader({
        isScreenReaderEnabled: async () => false,
        addEventListener: (_eventName, listener) => onChange(listener),
      });
      return { screenReader, setRunning: onChange.queueEvent };
    },
  },
  (createFixture) => {
    test.each([true, false])('follows a change of the system setting to %s', async (isRunning) => {
      const { screenReader, setRunning } = createFixture();
      setRunning(!isRunning);
      setRunning(isRunning);
      await flushPromises();
      expect(screenReader.isRunning()).toBe(isRunning);
    });
  },
);

describeContract(
  'ScreenWakeLock',
  {
    fake: ({ screenWakeLock }, simulator) => ({
      subscribe: screenWakeLock.acquireLock,
      isRunning: () => simulator.resources.hasResource('screenWakeLock'),
    }),
    adapter() {
      const library = createNativeModule('activateKeepAwake', 'deactivateKeepAwake');
      return {
        subscribe: createScreenWakeLock(library).acquireLock,
        isRunning: () => isStarted(library.activateKeepAwake, library.deactivateKeepAwake),
      };
    },
  },
  (createFixture) => {
    defineReleaseTests(createFixture);

    test('keeps the screen on when one of two locks is released', () => {
      const { subscribe: acquireLock, isRunning } = createFixture();
      const releaseLock = acquireLock();
      acquireLock();
      releaseLock();
      expect(isRunning()).toBe(true);
    });
  },
);
