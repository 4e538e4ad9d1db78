import { createNativeEvent } from '../../../test/support/native/createNativeEvent';
import { createTicker } from './time';

function subscribeTwice() {
  const nativeModule = { startTicks: jest.fn(), stopTicks: jest.fn(), onTick: createNativeEvent() };
  const ticker = createTicker(nativeModule);
  const listener = jest.fn();
  return {
    nativeModule,
    listener,
    unsubscribeFirst: ticker.subscribeToTicks(listener),
    unsubscribeSecond: ticker.subscribeToTicks(listener),
  };
}

test('starts one 1 Hz timer for two subscriptions', () => {
  expect(subscribeTwice().nativeModule.startTicks.mock.calls).toEqual([[1000]]);
});

test('delivers a tick to each subscription', () => {
  const { nativeModule, listener } = subscribeTwice();
  nativeModule.onTick.emitEvent();
  expect(listener).toHaveBeenCalledTimes(2);
});

test('keeps the timer running when one subscription ends twice', async () => {
  const { nativeModule, unsubscribeFirst } = subscribeTwice();
  unsubscribeFirst();
  unsubscribeFirst();
  await Promise.resolve();
  expect(nativeModule.stopTicks).not.toHaveBeenCalled();
});

test('stops the timer when the last subscription ends', async () => {
  const { nativeModule, unsubscribeFirst, unsubscribeSecond } = subscribeTwice();
  unsubscribeFirst();
  unsubscribeSecond();
  await Promise.resolve();
  expect(nativeModule.stopTicks).toHaveBeenCalledTimes(1);
});
