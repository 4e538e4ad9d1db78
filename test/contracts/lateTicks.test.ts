import { RtcmStream } from '../../src/features/gnss/model/streams/RtcmStream';
import { createTicker } from '../../src/native/system/time';
import { createNativeModule } from '../support/native/createNativeEvent';
import { getGroup, startLinkScenario } from '../support/scenarios/linkScenario';
import { flushPromises, startRuntime } from '../support/startRuntime';

/** Puts the phone's ticker into `services`. Returns the function that queues a native tick. */
function installNativeTicker(services) {
  const nativeModule = createNativeModule('startTicks', 'stopTicks', 'onTick');
  Object.assign(services.ticker, createTicker(nativeModule));
  return nativeModule.onTick.queueEvent;
}

test('a late tick does not restart the receiver or the sensors of PositionTracker', async () => {
  const { simulator, runtime } = await startRuntime();
  const queueTick = installNativeTicker(runtime.services);
  const expectedResources = simulator.getActiveResources();
  const releaseSource = runtime.position.state.retainSource();
  await flushPromises();

  queueTick();
  releaseSource();
  await flushPromises();

  expect(simulator.getActiveResources()).toEqual(expectedResources);
});

test('a late tick does not reopen the socket of a LinkGroup that the user has left', async () => {
  const scenario = await startLinkScenario();
  const { services } = scenario.runtime;
  const queueTick = installNativeTicker(services);
  await scenario.hostSession();
  const startListening = jest.spyOn(services.tcpServer, 'startListening');

  // The group checks its socket at every fifth tick.
  for (let tickIndex = 0; tickIndex < 5; tickIndex++) {
    queueTick();
  }
  await getGroup(scenario).leaveGroup();
  await flushPromises();

  expect(startListening).not.toHaveBeenCalled();
});

test('a late tick does not reconnect a stopped RtcmStream', async () => {
  const { simulator, runtime } = await startRuntime();
  const queueTick = installNativeTicker(runtime.services);
  const openTransport = jest.fn(() => jest.fn());
  const stream = new RtcmStream({
    services: runtime.services,
    openTransport,
    glonassChannels: new Map(),
    onStateChange: jest.fn(),
  });
  stream.startStream();
  openTransport.mock.lastCall[0].onFailure('unreachable');
  simulator.skipTime(60_000);

  queueTick();
  stream.stopStream();
  await flushPromises();

  expect(openTransport).toHaveBeenCalledTimes(1);
});
