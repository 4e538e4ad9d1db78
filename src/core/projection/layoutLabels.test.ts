import fc from 'fast-check';

import { listOverlappingLabels } from '../../../test/support/browser/listOverlappingLabels';
import { layoutLabels, listCandidatesAround } from './layoutLabels';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const BOUNDS = { left: 0, top: 0, right: 390, bottom: 600 };
const CONSTRAINTS = { bounds: BOUNDS, obstacles: [], previousLabels: [] };
const OBSTACLE_ON_THE_RIGHT = { left: 230, top: 295, right: 240, bottom: 305 };

function createRequest(id: string, x = 200, y = 300, width = 60) {
  const size = { width, height: 16 };
  return { id, size, candidates: listCandidatesAround({ x, y }, 8, size) };
}

const requestsArbitrary = fc
  .array(
    fc.tuple(
      fc.integer({ min: -50, max: 440 }),
      fc.integer({ min: -50, max: 650 }),
      fc.integer({ min: 10, max: 200 }),
    ),
    { minLength: 20, maxLength: 80 },
  )
  .map((rows) => rows.map((row, index) => createRequest(String(index), ...row)));

test('labels never overlap, whatever the previous frame was', () => {
  fc.assert(
    fc.property(requestsArbitrary, requestsArbitrary, (previousRequests, requests) => {
      const previousLabels = layoutLabels(previousRequests, CONSTRAINTS);
      expect(
        listOverlappingLabels(layoutLabels(requests, { ...CONSTRAINTS, previousLabels })),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('labels never leave the bounds', () => {
  fc.assert(
    fc.property(requestsArbitrary, (requests) =>
      layoutLabels(requests, CONSTRAINTS).every(
        ({ rectangle: { left, top, right, bottom } }) =>
          left >= 0 && top >= 0 && right <= 390 && bottom <= 600,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('omits the later of two requests for the same position', () => {
  const requests = ['first', 'second'].map((id) => ({
    ...createRequest(id),
    candidates: [{ x: 200, y: 300 }],
  }));

  expect(layoutLabels(requests, CONSTRAINTS).map(({ request }) => request.id)).toEqual(['first']);
});

test('moves a label to the left of its anchor when the right is blocked', () => {
  const [label] = layoutLabels([createRequest('star')], {
    ...CONSTRAINTS,
    obstacles: [OBSTACLE_ON_THE_RIGHT],
  });

  expect(label.rectangle).toEqual({ left: 132, top: 292, right: 192, bottom: 308 });
});

test('keeps a label on its side after the obstacle has gone', () => {
  const requests = [createRequest('star')];
  const previousLabels = layoutLabels(requests, {
    ...CONSTRAINTS,
    obstacles: [OBSTACLE_ON_THE_RIGHT],
  });

  expect(layoutLabels(requests, { ...CONSTRAINTS, previousLabels })).toEqual(previousLabels);
});
