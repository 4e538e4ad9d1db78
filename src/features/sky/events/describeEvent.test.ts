import { createLocalization } from '../../../i18n/Localization';
import { formatEventExtent, formatEventSummary, formatEventTitle } from './describeEvent';

const localization = createLocalization({ language: 'en', units: 'metric' }, {});
const DEEP_PARTIAL_ECLIPSE = {
  kind: 'solarEclipse',
  type: 'total',
  viewing: { type: 'partial', obscuration: 0.998 },
};

test('names a solar eclipse by its local type', () => {
  expect(formatEventTitle(DEEP_PARTIAL_ECLIPSE, localization.t)).toBe('Partial eclipse of the Sun');
});

test('never rounds a partial eclipse to 100%', () => {
  expect(formatEventExtent(DEEP_PARTIAL_ECLIPSE, localization)).toBe('99% covered');
});

test('recommends the viewing time of an opposition, not its instant', () => {
  const opposition = { kind: 'planet', type: 'opposition', timeMs: 1, viewing: { timeMs: 2 } };

  expect(formatEventSummary(opposition, localization, String)).toBe('Best about 2');
});
