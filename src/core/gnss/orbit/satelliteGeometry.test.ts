import { ZERO_VECTOR } from '../../math/vector3';
import { EARTH_ROTATION_RATE_RAD_PER_S, SPEED_OF_LIGHT_MPS } from '../model/constants';
import { computeSatelliteGeometry, createReceiverSite } from './satelliteGeometry';

const RADIUS_M = 6_378_137;
const SITE = createReceiverSite({ x: RADIUS_M, y: 0, z: 0 });
const SATELLITE = { positionM: { x: RADIUS_M + 15e6, y: 15e6, z: 0 }, velocityMps: ZERO_VECTOR };

test('a satellite equally far east and up has azimuth 90° and elevation 45°', () => {
  expect(computeSatelliteGeometry(SATELLITE, SITE)).toMatchObject({
    azimuthRad: expect.closeTo(Math.PI / 2, 9),
    elevationRad: expect.closeTo(Math.PI / 4, 9),
  });
});

test('the range ends where the Earth has carried the receiver during the travel time', () => {
  const { rangeM } = computeSatelliteGeometry(SATELLITE, SITE);
  const rotationRad = (EARTH_ROTATION_RATE_RAD_PER_S * rangeM) / SPEED_OF_LIGHT_MPS;
  const { x, y } = SATELLITE.positionM;
  const expectedM = Math.hypot(
    x - RADIUS_M * Math.cos(rotationRad),
    y - RADIUS_M * Math.sin(rotationRad),
  );
  expect(rangeM).toBeCloseTo(expectedM, 3);
});
