import { isExternalUrl } from './monitorBrowser';

test.each([
  ['https://tiles.example/1/2/3.pbf', true],
  ['ws://127.0.0.1.example/', true],
  ['http://127.0.0.1:5173/phone.html', false],
  ['blob:http://127.0.0.1:5173/1f', false],
  ['data:,', false],
])('classifies %s as external: %s', (url, expected) => {
  expect(isExternalUrl(url)).toBe(expected);
});
