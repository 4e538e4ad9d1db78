import { flushPromises } from '../../../test/support/startRuntime';
import { createNfc } from './createNfc';

const NfcError = { UserCancel: class extends Error {}, Timeout: class extends Error {} };
const TEXT_TAG = {
  ndefMessage: [
    { type: 'U', payload: [] },
    { type: 'T', payload: [104, 105] },
  ],
};

function startReading(platform, overrides = {}) {
  const manager = {
    setEventListener: jest.fn(),
    registerTagEvent: async () => undefined,
    requestTechnology: async () => 'Ndef',
    ndefHandler: { getNdefMessage: async () => TEXT_TAG },
    cancelTechnologyRequest: jest.fn(async () => undefined),
    ...overrides,
  };
  const Ndef = {
    RTD_TEXT: 'T',
    isType: (record, _format, type) => record.type === type,
    text: { decodePayload: (bytes) => String.fromCharCode(...bytes) },
  };
  const library = { default: manager, Ndef, NfcError, NfcAdapter: {}, NfcEvents: {}, NfcTech: {} };
  const events = [];
  const stopReading = createNfc(library, null, platform).startReading('Tap', {
    onText: (text) => events.push(text),
    onError: () => events.push('error'),
  });
  return { manager, events, stopReading };
}

test.each([
  ['the text record of a tag', TEXT_TAG, 'hi'],
  ['an empty text for a tag without NDEF', {}, ''],
])('Android reports %s', (_description, tag, expected) => {
  const { manager, events } = startReading('android');
  manager.setEventListener.mock.calls[0][1](tag);
  expect(events).toEqual([expected]);
});

test.each([
  ['the text record of a tag', async () => 'Ndef', ['hi']],
  ['nothing when the user closes the sheet', () => Promise.reject(new NfcError.UserCancel()), []],
  ['a lost tag as an error', () => Promise.reject(new Error('Tag connection lost')), ['error']],
])('iOS reports %s', async (_description, requestTechnology, expected) => {
  const { events } = startReading('ios', { requestTechnology });
  await flushPromises();
  expect(events).toEqual(expected);
});

test('iOS closes the sheet once, so that a later sheet stays open', async () => {
  const { manager, stopReading } = startReading('ios');
  await flushPromises();
  stopReading();
  expect(manager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});
