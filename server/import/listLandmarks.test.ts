import { listLandmarks } from './listLandmarks';

const landmarks = listLandmarks();
const getLandmark = (name) => landmarks.find(({ primaryNames }) => primaryNames.includes(name));

test.each([
  ['Eiffel Tower', 'Paris'],
  ['Big Ben', 'Londres'],
  ['Kaaba', 'مكة المكرمة'],
  ['Mount Rushmore', 'South Dakota'],
  ['Everest', 'Nepal'],
])('qualifies %s by %s', (name, expected) => {
  expect(getLandmark(name).qualifiers).toContain(expected);
});

test.each(['Mont Blanc', 'Western Wall'])('labels %s with no country', (name) => {
  expect(getLandmark(name).countryCode).toBeNull();
});
