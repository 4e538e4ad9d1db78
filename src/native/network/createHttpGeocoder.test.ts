import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpGeocoder } from './createHttpGeocoder';

const PLACE = { lat: 51.5007, lon: -0.1246, label: 'Clock Tower, Westminster, London' };

let server;
let requestUrls;

async function startServer(handleResponse) {
  requestUrls = [];
  server = createServer((request, response) => {
    requestUrls.push(request.url);
    handleResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}/`;
}

async function createGeocoder(status, body) {
  return createHttpGeocoder(await startServer((response) => response.writeHead(status).end(body)));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the search text as one encoded parameter', async () => {
  const geocoder = await createGeocoder(200, '[]');

  await geocoder.search('A&limit=9 #é', 5);

  expect(requestUrls).toEqual(['/geocode/search?q=A%26limit%3D9%20%23%C3%A9&limit=5']);
});

test('sends the language of the labels', async () => {
  const geocoder = await createGeocoder(200, '[]');

  await geocoder.search('Londres', 5, 'fr');

  expect(requestUrls).toEqual(['/geocode/search?q=Londres&limit=5&lang=fr']);
});

test('sends a tiny coordinate without an exponent', async () => {
  const geocoder = await createGeocoder(200, JSON.stringify(PLACE));

  await geocoder.reverse(1e-7, -0.1246);

  expect(requestUrls).toEqual(['/geocode/reverse?lat=0.000000&lon=-0.124600']);
});

test('returns null when reverse geocoding finds no place', async () => {
  const geocoder = await createGeocoder(404, '{}');

  expect(await geocoder.reverse(0, 0)).toBeNull();
});

test.each([
  [200, '<html>Sign in to Wi-Fi</html>', 'invalid_response'],
  [200, JSON.stringify(PLACE), 'invalid_response'],
  [200, '[null]', 'invalid_response'],
  [200, JSON.stringify([{ ...PLACE, lat: '51.5' }]), 'invalid_response'],
  [200, JSON.stringify([{ ...PLACE, lon: 181 }]), 'invalid_response'],
])('reports HTTP %i with body %s as %s', async (status, body, code) => {
  const geocoder = await createGeocoder(status, body);

  await expect(geocoder.search('london', 5)).rejects.toMatchObject({ code });
});

test('times out when the body stalls after the headers', async () => {
  const baseUrl = await startServer((response) => response.writeHead(200).write('['));

  const search = createHttpGeocoder(baseUrl, 100).search('london', 5);

  await expect(search).rejects.toMatchObject({ code: 'timeout' });
});
