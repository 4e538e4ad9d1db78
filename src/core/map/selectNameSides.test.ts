import { selectNameSides } from './selectNameSides';

const FRAME = { view: { left: -200, top: -200, right: 200, bottom: 200 }, controlAreas: [] };
const HUT = { x: 0, y: 0, name: 'Hut' };

test('puts a name above its marker where there is room', () => {
  expect(selectNameSides([HUT], [], FRAME)).toEqual(['top']);
});

test('puts a name beside a vertical line through its marker', () => {
  const line = [
    { x: 0, y: -1000 },
    { x: 0, y: 1000 },
  ];
  expect(selectNameSides([HUT], [line], FRAME)).toEqual(['right']);
});

test('ignores a line whose bounding box alone overlaps the name', () => {
  const line = [
    { x: -200, y: -100 },
    { x: 200, y: 200 },
  ];
  expect(selectNameSides([HUT], [line], FRAME)).toEqual(['top']);
});

test('keeps a name in a corner in view', () => {
  expect(selectNameSides([{ ...HUT, x: 180, y: -180 }], [], FRAME)).toEqual(['left']);
});

test('moves a name that would cover another marker', () => {
  const user = { x: 0, y: -36, name: null };
  expect(selectNameSides([HUT, user], [], FRAME)).toEqual(['right', null]);
});

test('gives markers at one position different sides', () => {
  expect(selectNameSides([HUT, { ...HUT, name: 'Spring' }], [], FRAME)).toEqual(['top', 'right']);
});

test('names a place once when it has two markers', () => {
  expect(selectNameSides([HUT, HUT], [], FRAME)).toEqual(['top', null]);
});

test('omits a name when each side is occupied', () => {
  const markers = ['A', 'B', 'C', 'D', 'E'].map((name) => ({ ...HUT, name }));
  expect(selectNameSides(markers, [], FRAME).at(-1)).toBeNull();
});

test('keeps a name clear of a control', () => {
  const controlAreas = [{ left: -100, top: -80, right: 100, bottom: -30 }];
  expect(selectNameSides([HUT], [], { ...FRAME, controlAreas })).toEqual(['right']);
});

test('omits the name of a marker that is out of view', () => {
  expect(selectNameSides([{ ...HUT, y: 210 }], [], FRAME)).toEqual([null]);
});
