import { createFakeServices } from '../../../dev/createFakeServices';
import { Simulator } from '../../../dev/simulator/Simulator';
import { createLocalization } from '../../i18n/Localization';
import { describeTurn } from './describeTurn';

const localization = createLocalization(
  { language: 'en', units: 'metric' },
  createFakeServices(new Simulator()),
);

test.each([
  [48, 'Turn right 48°'],
  [-48, 'Turn left 48°'],
  [350, 'Turn left 10°'],
  [-0.4, 'Straight ahead'],
])('describes %d° as "%s"', (turnDeg, expected) => {
  expect(describeTurn(turnDeg, localization).text).toBe(expected);
});

test('spells out the unit for a screen reader', () => {
  expect(describeTurn(48, localization).spokenText).toBe('turn right 48 degrees');
});
