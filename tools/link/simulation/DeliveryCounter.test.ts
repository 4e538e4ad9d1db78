import { DeliveryCounter } from './DeliveryCounter';

const ROUTE = { senderName: 'A', recipientName: 'B', kind: 'come_to_me', isForAll: true };

test.each([
  ['never shown', [], { lostCount: 1, surplusCount: 0 }],
  ['shown once', [3000], { lostCount: 0, surplusCount: 0 }],
  ['shown twice', [3000, 9000], { lostCount: 0, surplusCount: 1 }],
])('counts a signal that is %s', (_description, displayTimesMs, expected) => {
  const deliveryCounter = new DeliveryCounter();
  deliveryCounter.recordSending(ROUTE, 0);
  displayTimesMs.forEach((timeMs) =>
    deliveryCounter.recordDisplay(ROUTE, { ageMs: timeMs }, timeMs),
  );
  expect(deliveryCounter.countSignals()).toMatchObject(expected);
});
