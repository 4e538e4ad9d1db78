import { formatTargetMessage } from './exportTargets';
import { resolveLocationText } from './resolveLocationText';

const SYDNEY = { lat: -33.87, lon: 151.21 };
const EIFFEL_TOWER = { lat: expect.closeTo(48.8583, 3), lon: expect.closeTo(2.2944, 3) };

test.each(['Paris', '75007 Paris, France', 'París, Francia', 'باريس، فرنسا'])(
  'resolves a short Plus Code in %s far from the user',
  (locality) => {
    expect(resolveLocationText(`V75V+8Q ${locality}`, SYDNEY, 'en')).toMatchObject({
      location: { ...EIFFEL_TOWER, locality: { name: 'Paris' } },
    });
  },
);

test.each(['Paris, Texas', 'Portland, ME, United States', 'Giverny, Paris', 'London'])(
  'offers candidates instead of guessing the locality %s',
  (locality) => {
    const result = resolveLocationText(`V75V+8Q ${locality}`, SYDNEY, 'en');

    expect(result.error).toBe('needs_geocoding');
    expect(result.candidates.length).toBeGreaterThan(0);
  },
);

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
