import { createNfcLibrary } from '../../../test/support/native/nfcLibrary';
import { flushPromises } from '../../../test/support/startRuntime';
import { createNfc } from './createNfc';

function startReading(library, platform) {
  const events = [];
  const stopReading = createNfc(library, null, platform).startReading('Tap', {
    onText: (text) => events.push(text),
    onError: () => events.push('error'),
  });
  return { events, stopReading };
}

test('Android reports an empty text for a tag without NDEF', () => {
  const { library, manager } = createNfcLibrary();
  const { events } = startReading(library, 'android');
  manager.setEventListener.mock.calls[0][1]({});
  expect(events).toEqual(['']);
});

test.each([
  ['nothing when the user closes the sheet', ({ NfcError }) => new NfcError.UserCancel(), []],
  ['a lost tag as an error', () => new Error('Tag connection lost'), ['error']],
])('iOS reports %s', async (_description, createError, expected) => {
  const { library, manager } = createNfcLibrary();
  manager.requestTechnology.mockRejectedValue(createError(library));
  const { events } = startReading(library, 'ios');
  await flushPromises();
  expect(events).toEqual(expected);
});
