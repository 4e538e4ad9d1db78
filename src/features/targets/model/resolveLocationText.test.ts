import { formatTargetMessage } from './exportTargets';
import { resolveLocationText } from './resolveLocationText';

const SYDNEY = { lat: -33.87, lon: 151.21 };
const PARIS = { lat: 48.85, lon: 2.3 };
const EIFFEL_TOWER = { lat: expect.closeTo(48.8583, 3), lon: expect.closeTo(2.2944, 3) };

test.each(['75007 Paris, France', 'París, Francia', 'باريس، فرنسا'])(
  'resolves a short Plus Code in %s far from the user',
  (locality) => {
    expect(resolveLocationText(`V75V+8Q ${locality}`, SYDNEY, 'en')).toMatchObject({
      location: { ...EIFFEL_TOWER, locality: { name: 'Paris' } },
    });
  },
);

test.each(['Paris', 'Paris, Idaho', 'Portland, United States', 'Giverny, Paris', 'London'])(
  'offers candidates instead of guessing the locality %s',
  (locality) => {
    const result = resolveLocationText(`V75V+8Q ${locality}`, SYDNEY, 'en');

    expect(result.error).toBe('needs_geocoding');
    expect(result.candidates.length).toBeGreaterThan(0);
  },
);

test('resolves a short Plus Code by the abbreviation of a state', () => {
  const { location } = resolveLocationText('MP5V+8Q Portland, ME, USA', SYDNEY, 'en');

  expect(location.locality.regionName).toBe('Maine');
});

test('names the length as the cause for over-long text', () => {
  expect(resolveLocationText('48.85, 2.29'.padEnd(10_001), null, 'en')).toEqual({
    error: 'too_long',
  });
});

test.each(['A&B (north)', 'مخيم 2', 'Gate 12, 14', 'Km 12.5'])(
  'reads back the message for %s',
  (name) => {
    const target = { name, lat: -13.1631234, lon: -72.5451234, alt: 2430 };

    expect(resolveLocationText(formatTargetMessage(target), null, 'en')).toEqual({
      location: target,
    });
  },
);

test('resolves a short Plus Code whose town agrees with the position of the user', () => {
  expect(resolveLocationText('V75V+8Q Paris', PARIS, 'en')).toMatchObject({
    location: EIFFEL_TOWER,
  });
});

test('chooses the town near the user over its larger namesake', () => {
  const { location } = resolveLocationText('W9P5+6W Saint-Denis', PARIS, 'en');

  expect(location).toMatchObject({
    lat: expect.closeTo(48.9356, 3),
    lon: expect.closeTo(2.3598, 3),
  });
});

test('offers the position near the user first when the library has only a distant namesake', () => {
  const { candidates } = resolveLocationText('W9P5+6W Dakar', PARIS, 'en');

  expect(candidates[0]).toMatchObject({
    lat: expect.closeTo(48.9356, 3),
    lon: expect.closeTo(2.3598, 3),
  });
});

test('reports that the position of the user completed a short Plus Code', () => {
  expect(resolveLocationText('V75V+8Q', PARIS, 'en').location.isCompletedByReference).toBe(true);
});
