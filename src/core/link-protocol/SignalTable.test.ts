import fc from 'fast-check';

import { createPeerId, createSignal } from '../../../test/support/data/linkFixtures';
import { SESSION_TIMEOUT_MS } from './protocolConstants';
import { SignalTable } from './SignalTable';

function mergeSignals(signals, peerNumber = 0) {
  const table = new SignalTable(createPeerId(peerNumber));
  return { table, results: signals.map((signal) => table.mergeSignal(signal, 0)) };
}

test('receives a signal once, however many copies arrive', () => {
  expect(mergeSignals([createSignal(), createSignal()]).results).toEqual([true, false]);
});

test('receives the repetition of a signal', () => {
  expect(mergeSignals([createSignal(), createSignal({ sequenceNumber: 8 })]).results).toEqual([
    true,
    true,
  ]);
});

test('stores a signal for other members without receiving it', () => {
  const { table, results } = mergeSignals([createSignal()], 9);
  expect([results, table.listSignals(0)]).toEqual([[false], [createSignal()]]);
});

test('ignores an expired signal', () => {
  expect(mergeSignals([createSignal({ ageMs: SESSION_TIMEOUT_MS })]).results).toEqual([false]);
});

test('does not forward a copy that adds no receipt', () => {
  const { table } = mergeSignals([createSignal()]);
  table.mergeSignal(table.takeChangedSignals(0)[0], 0);
  expect(table.takeChangedSignals(0)).toEqual([]);
});

test('merges copies to the same result in either order', () => {
  const signalArbitrary = fc
    .tuple(fc.nat(2), fc.array(fc.boolean(), { minLength: 3, maxLength: 3 }))
    .map(([sequenceNumber, receipts]) =>
      createSignal({
        sequenceNumber,
        recipients: receipts.map((hasReceived, index) => ({
          peerId: createPeerId(2 * index),
          hasReceived,
        })),
      }),
    );
  const property = fc.property(fc.array(signalArbitrary), (signals) => {
    expect(mergeSignals([...signals].reverse()).table.listSignals(0)).toEqual(
      mergeSignals(signals).table.listSignals(0),
    );
  });
  fc.assert(property, { seed: 1 });
});
