import { computeViewAngles } from '../../../core/projection/viewRotation';
import { SkyView } from './SkyView';

const FRAME_INTERVAL_MS = 17;

beforeAll(() => {
  jest.useFakeTimers();
});

function createReducedMotionView(): SkyView {
  const view = new SkyView(true);
  view.centerOn({ azimuthDeg: 90, altitudeDeg: 0 });
  return view;
}

function getAzimuthDeg({ rotation }: SkyView): number | undefined {
  const value = rotation.getValue();
  return value ? computeViewAngles(value).azimuthDeg : undefined;
}

test('with reduced motion, centres on a direction in one frame', () => {
  const view = createReducedMotionView();

  view.centerOn({ azimuthDeg: 150, altitudeDeg: 0 });
  jest.advanceTimersByTime(FRAME_INTERVAL_MS);

  expect(getAzimuthDeg(view)).toBeCloseTo(150);
});

test('with reduced motion, does not continue a drag after its release', () => {
  const view = createReducedMotionView();

  view.endDrag({ rightRad: 2, downRad: 0 });
  jest.advanceTimersByTime(FRAME_INTERVAL_MS);

  expect(getAzimuthDeg(view)).toBeCloseTo(90);
});

test('zooms out to the default when it follows the phone again', () => {
  const view = new SkyView(false);
  view.zoomBy(5);

  view.followPhone();

  expect(view.fieldOfViewDeg.getValue()).toBe(50);
});
