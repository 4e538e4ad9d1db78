import { computeViewAngles, createViewRotation } from '../../core/projection/viewRotation';
import { RotationAnimator } from './RotationAnimator';

beforeAll(() => {
  jest.useFakeTimers();
});

function startAnimator() {
  const animator = new RotationAnimator();
  const azimuthsDeg: number[] = [];
  const followAzimuth = (azimuthDeg: number) =>
    animator.followSensor(createViewRotation({ azimuthDeg, altitudeDeg: 0 }));
  followAzimuth(100);
  animator.rotation.subscribe(
    (rotation) => rotation && azimuthsDeg.push(computeViewAngles(rotation).azimuthDeg),
  );
  return { azimuthsDeg, followAzimuth };
}

test('reaches the destination within 600 ms', () => {
  const { azimuthsDeg, followAzimuth } = startAnimator();

  followAzimuth(130);
  jest.advanceTimersByTime(600);

  expect(azimuthsDeg.at(-1)).toBeCloseTo(130, 1);
});

test('requests no frame after it has arrived', () => {
  const { followAzimuth } = startAnimator();

  followAzimuth(130);
  jest.advanceTimersByTime(600);

  expect(jest.getTimerCount()).toBe(0);
});

test('emits no frame for sensor noise', () => {
  const { azimuthsDeg, followAzimuth } = startAnimator();

  followAzimuth(100.05);
  jest.advanceTimersByTime(600);

  expect(azimuthsDeg).toEqual([]);
});
