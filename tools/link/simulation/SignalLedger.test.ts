import { SignalLedger } from './SignalLedger';

const ROUTE = { senderName: 'A', recipientName: 'B', kind: 'come_to_me', isForAll: true };

test.each([
  ['never shown', [], { lostCount: 1, surplusCount: 0 }],
  ['shown once', [3000], { lostCount: 0, surplusCount: 0 }],
  ['shown twice', [3000, 9000], { lostCount: 0, surplusCount: 1 }],
])('counts a signal that is %s', (_description, displayTimesMs, expected) => {
  const ledger = new SignalLedger();
  ledger.recordSending(ROUTE, 0);
  displayTimesMs.forEach((timeMs) => ledger.recordDisplay(ROUTE, { ageMs: timeMs }, timeMs));
  expect(ledger.countSignals()).toMatchObject(expected);
});
