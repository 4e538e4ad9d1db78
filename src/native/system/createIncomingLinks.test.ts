import { flushPromises } from '../../../test/support/startRuntime';
import { createIncomingLinks } from './createIncomingLinks';

function subscribeToLinks(initialUrl, { wasReloaded = false } = {}) {
  const linking = {
    getInitialURL: async () => initialUrl,
    addEventListener: () => ({ remove: () => {} }),
  };
  const urls = [];
  const unsubscribe = createIncomingLinks(linking, async () => wasReloaded).subscribeToLinks(
    (url) => urls.push(url),
  );
  return { urls, unsubscribe };
}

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
