import { flushPromises } from '../../../test/support/startRuntime';
import { createIncomingLinks } from './createIncomingLinks';

function subscribeToLinks(initialUrl, { wasReloaded = false } = {}) {
  const linking = {
    getInitialURL: async () => initialUrl,
    addEventListener: jest.fn(() => ({ remove: () => {} })),
  };
  const urls = [];
  const unsubscribe = createIncomingLinks(linking, async () => wasReloaded).subscribeToLinks(
    (url) => urls.push(url),
  );
  return { urls, unsubscribe, emitEvent: linking.addEventListener.mock.calls[0][1] };
}

test('delivers the link that launched the app', async () => {
  const { urls } = subscribeToLinks('geo:40,-3');

  await flushPromises();

  expect(urls).toEqual(['geo:40,-3']);
});

test('delivers a link that arrives while the app runs', async () => {
  const { urls, emitEvent } = subscribeToLinks(null);
  await flushPromises();

  emitEvent({ url: 'geo:1,2' });

  expect(urls).toEqual(['geo:1,2']);
});

test('drops the launch link after the subscription has ended', async () => {
  const { urls, unsubscribe } = subscribeToLinks('geo:40,-3');

  unsubscribe();
  await flushPromises();

  expect(urls).toEqual([]);
});

test('does not repeat the launch link after a reload', async () => {
  const { urls } = subscribeToLinks('geo:40,-3', { wasReloaded: true });

  await flushPromises();

  expect(urls).toEqual([]);
});
