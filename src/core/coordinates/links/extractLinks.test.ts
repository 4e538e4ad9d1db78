import { parseLocation } from '../parseLocation';

// The links are model-written from each site's URL scheme. None is ever requested.

const EXPECTED = { location: { lat: expect.closeTo(48.8575, 4), lon: expect.closeTo(-2.2925, 4) } };

test.each([
  'geo:48,8575,-2,2925',
  'geo:٤٨٫٨٥٧٥,-٢٫٢٩٢٥',
  'geo:48.8575%2C-2.2925',
  'GEO:48.8575;-2.2925',
  'google.navigation:q=48.8575,-2.2925&mode=w',
  'comgooglemaps://?center=48.8575,-2.2925',
  'maps.google.co.uk/maps?q=loc:48.8575+-2.2925',
  'https://maps.google.com/maps?z=12&amp;q=48.8575,-2.2925',
  'https://www.google.com/maps?q=48.8575, -2.2925',
  'https://www.google.com/maps/search/48.8575,+-2.2925?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=8CWVVP55%2B222',
  'https://maps.google.com/?q=8CWVVP55+222',
  'https://www.bing.com/maps?cp=48.8575%7E-2.2925&lvl=16',
  'https://waze.com/ul?ll=48.8575%2C-2.2925&navigate=yes',
  'https://share.here.com/l/48.8575,-2.2925,Harbour',
  'https://omaps.app/48.8575,-2.2925/Harbour',
  'https://geohack.toolforge.org/geohack.php?params=48_51_27_N_2_17_33_W_type:landmark',
  'https://opentopomap.org/#map=15/48.8575/-2.2925',
  'https://opentopomap.org/#marker=15/48.8575/-2.2925',
  'https://www.geocaching.com/map/#?ll=48.8575,-2.2925&z=14',
  'https://example.com/viewer#14.5/48.8575/-2.2925',
  'https://example.com/?lng=-2.2925&lat=48.8575',
  'https://yandex.com/maps/?ll=-2.2925%2C48.8575&z=12',
  'https://mapy.com/en/turisticka?x=-2.2925&y=48.8575&z=15',
])('reads the position of %s', (text) => {
  expect(parseLocation(text)).toMatchObject(EXPECTED);
});

test.each([
  "https://www.google.com/maps/place/48%C2%B051'27.0%22N+2%C2%B017'33.0%22W/@48.1,-2.1,17z",
  'https://www.google.com/maps/place/Port/@48.1,-2.1,9z/data=!8m2!3d40.1!4d3.1!8m2!3d48.8575!4d-2.2925',
  'https://consent.google.com/m?continue=https://www.google.com/maps/place/X/@48.1,2.1,9z/data%3D!3d48.8575!4d-2.2925',
  'https://maps.google.com/?ll=48.1,-2.1&q=48.8575,-2.2925',
  'https://www.bing.com/maps?cp=48.1~-2.1&sp=point.48.8575_-2.2925_Port',
  'https://yandex.ru/maps/?ll=-2.1,48.1&whatshere%5Bpoint%5D=-2.2925%2C48.8575',
  'https://mapy.cz/zakladni?source=coor&id=-2.2925%2C48.8575&x=-2.1&y=48.1',
])('prefers the pin to the viewport of %s', (text) => {
  expect(parseLocation(text)).toMatchObject(EXPECTED);
});

test.each([
  'https://www.google.com/maps/dir/40.4,-3.7/48.8575,-2.2925/@44.1,-3.1,6z',
  'https://www.google.com/maps/dir/A/B/@44.1,-3.1,6z/data=!2m2!1d-3.7!2d40.4!2m2!1d-2.2925!2d48.8575',
  'https://maps.google.com/maps?saddr=40.4,-3.7&daddr=44.1,-1.1+to:48.8575,-2.2925',
  'https://maps.apple.com/?saddr=40.4,-3.7&daddr=48.8575,-2.2925',
  'https://www.openstreetmap.org/directions?route=40.4%2C-3.7%3B48.8575%2C-2.2925#map=6/44.1/-3.1',
  'https://osmand.net/map/?start=40.4,-3.7&finish=48.8575,-2.2925#6/44.1/-3.1',
  'https://www.bing.com/maps?rtp=pos.40.4_-3.7~pos.44.1_-1.1~pos.48.8575_-2.2925&cp=44.1~-3.1',
  'https://www.waze.com/live-map/directions?from=ll.40.4%2C-3.7&to=ll.48.8575%2C-2.2925',
  'https://share.here.com/r/40.4,-3.7/48.8575,-2.2925',
  'https://yandex.com/maps/?ll=-3.1,44.1&rtext=40.4,-3.7~48.8575,-2.2925',
])('reads the destination of the route %s', (text) => {
  expect(parseLocation(text)).toMatchObject(EXPECTED);
});

test.each([
  'See https://maps.google.com/?q=48.8575,-2.2925.',
  '[Harbour](https://maps.google.com/?q=48.8575,-2.2925)',
  '(here: geo:48.8575,-2.2925), thanks',
  '<geo:48.8575,-2.2925>',
  '“geo:48.8575,-2.2925”',
])('ignores the punctuation around the link in %j', (text) => {
  expect(parseLocation(text)).toEqual(EXPECTED);
});

test.each([
  ['geo:0,0?q=48.8575,-2.2925(Old port)', 'Old port'],
  ['geo:0,0?q=Old+port@48.8575,-2.2925', 'Old port'],
  ['geo:0,0?q=48.8575,-2.2925(100%+fun%E9)', '100% fun%E9'],
])('reads the label of %s', (text, name) => {
  expect(parseLocation(text)).toEqual({ location: { ...EXPECTED.location, name } });
});

test.each([
  'geo:0,0?q=Old+port',
  'https://www.google.com/maps/place/Old+port',
  'https://www.google.com/maps/dir/40.4,-3.7/Old+port/@44.1,-3.1,6z',
  'https://www.google.com/maps/dir/Home/Old+port/data=!2m2!1d-3.7!2d40.4',
  'https://www.google.com/maps/dir/?api=1&origin=40.4,-3.7&destination=Old+port',
  'https://maps.apple.com/?q=Old%20port&sll=40.4,-3.7',
])('returns the text to geocode for %s', (text) => {
  expect(parseLocation(text)).toEqual({ error: 'needs_geocoding', query: 'Old port' });
});

test.each([
  'maps.app.goo.gl/Example',
  'https://maps.google.com/?cid=1234567890',
  'https://maps.apple/p/Example',
  'https://caltopo.com/m/ABC12',
  'https://coord.info/GC12345',
  'https://w3w.co/one.two.three',
  'https://uri.amap.com/marker?position=116.4735,39.9932',
])('reports that %s needs the network', (text) => {
  expect(parseLocation(text)).toEqual({ error: 'needs_network' });
});

test('does not return the origin of a route that has no destination', () => {
  expect(parseLocation('https://www.google.com/maps/dir/40.4,-3.7//').error).toBe('no_location');
});

test('offers both axis orders for a pair on an unknown site', () => {
  expect(parseLocation('https://example.com/map?center=48.8575,-2.2925').candidates).toEqual([
    { lat: 48.8575, lon: -2.2925 },
    { lat: -2.2925, lon: 48.8575 },
  ]);
});

test('does not fall back to the viewport when the pin is out of range', () => {
  expect(parseLocation('https://osm.org/?mlat=95&mlon=7#map=12/46.01/7.72').error).toBe(
    'out_of_range',
  );
});

test.each([
  ['geo:48.8575,-2.2925?q=bakery', 'needs_geocoding'],
  ['https://www.google.com/maps/place/Old+port/@48.8575,-2.2925,9z', 'needs_geocoding'],
  ['https://maps.google.com/?q=Old+port&ll=48.8575,-2.2925', 'needs_geocoding'],
  ['https://www.bing.com/maps?q=Old+port&cp=48.8575~-2.2925', 'needs_geocoding'],
  ['https://wego.here.com/search/port?map=48.8575,-2.2925,9', 'needs_geocoding'],
  ['https://yandex.com/maps/?text=port&ll=-2.2925,48.8575', 'needs_geocoding'],
  ['https://maps.google.com/?cid=123&ll=48.8575,-2.2925', 'needs_network'],
  ['https://www.openstreetmap.org/way/5013364#map=19/48.8575/-2.2925', 'needs_network'],
  ['https://mapy.com/en/zakladni?source=osm&id=123&x=-2.2925&y=48.8575', 'needs_network'],
  ['https://www.gaiagps.com/map/?loc=9/-2.2925/48.8575&waypointId=a1', 'needs_network'],
])('only suggests the viewport of the search or object %s', (text, error) => {
  expect(parseLocation(text)).toMatchObject({
    error,
    suggestion: { ...EXPECTED.location, isMapCenter: true },
  });
});

test.each([
  'https://www.google.com/maps/@48.8575,-2.2925,14z/data=!3m1!1e3',
  'https://www.openstreetmap.org/#map=15/48.8575/-2.2925',
  'https://osm.org/go/0EEQjE--',
  'https://caltopo.com/map.html#ll=48.8575,-2.2925&z=14',
])('marks the position of %s as a map centre', (text) => {
  expect(parseLocation(text).location.isMapCenter).toBe(true);
});

test('does not mark a map centre that the text also gives as coordinates', () => {
  expect(parseLocation('48.8575, -2.2925 https://osm.org/#map=15/48.8575/-2.2925')).toEqual(
    EXPECTED,
  );
});

test.each(['https://comaps.at/', 'http://ge0.me/', 'om://', 'ge0://'])(
  'reads the code and the name after %s',
  (prefix) => {
    expect(parseLocation(`${prefix}wn_Xfw9rD3/Mountain_hut`).location).toEqual({
      lat: expect.closeTo(42.69761, 4),
      lon: expect.closeTo(-0.03412, 4),
      name: 'Mountain hut',
    });
  },
);
