import { parseBasePosition } from './parseBasePosition';

test('accepts spaces after the commas', () => {
  expect(parseBasePosition('-3959400.6, 3385704.5, 3667523.1')).toEqual({
    x: -3959400.6,
    y: 3385704.5,
    z: 3667523.1,
  });
});

test.each(['35.13,136.97,104.8', '6378137,0', '6378137,0,0,0', 'x,y,z', ''])(
  'rejects "%s"',
  (text) => {
    expect(() => parseBasePosition(text)).toThrow('--base-ecef must be X,Y,Z in metres');
  },
);
