import { createSkyScene } from '../../../core/projection/sky/SkyScene';
import { computeResolvingFieldOfViewDeg } from './computeResolvingFieldOfViewDeg';

const PARIS = { lat: 48.853, lon: 2.3055 };

test.each([
  {
    name: 'a planet 1.7° from the Moon',
    objectId: 'jupiter',
    time: '2027-01-23T22:00Z',
    expected: 14,
  },
  { name: 'an isolated planet', objectId: 'uranus', time: '2027-01-23T22:00Z', expected: 50 },
  { name: 'a satellite', objectId: 'satellite:25544', time: '2027-01-23T22:00Z', expected: 50 },
  { name: 'the eclipsed Sun', objectId: 'sun', time: '2027-08-02T09:01Z', expected: 10 },
])('the field of view for $name is $expected degrees', ({ objectId, time, expected }) => {
  const scene = createSkyScene(PARIS, Date.parse(time));

  expect(computeResolvingFieldOfViewDeg(scene, objectId)).toBeCloseTo(expected, 0);
});
