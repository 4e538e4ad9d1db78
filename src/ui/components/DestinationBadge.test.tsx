import { getInitial } from './DestinationBadge';

test.each([
  [' hotel', 'H'],
  ['🏕 Camp', '🏕'],
  ['🇫🇷 Embassy', '🇫🇷'],
  ['\u200fمنزل', 'م'],
  ['27.7 km from Paderborn', 'P'],
  ['2025-01-09', '2'],
])('the initial of "%s" is %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
