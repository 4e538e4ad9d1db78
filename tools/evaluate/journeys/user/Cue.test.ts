import { parseSentence } from './Cue';

test.each([
  ['Parked car, 240 metres, turn right 48 degrees', { kind: 'turn', turnDeg: 48, distanceM: 240 }],
  [
    'Parked car 2, about 1.2 kilometres, turn left 1 degree',
    { kind: 'turn', turnDeg: -1, distanceM: 1200 },
  ],
  ['Parked car, 30 metres, on course', { kind: 'turn', turnDeg: 0, distanceM: 30 }],
  ['Turn around', { kind: 'turn', turnDeg: 180, distanceM: null }],
  ['You’re here. Parked car is within about 11 metres.', { kind: 'arrived', statedRadiusM: 11 }],
  ['In this area. Parked car should be within 90 metres.', { kind: 'wait' }],
  ['No signal. Move under open sky to find Parked car.', { kind: 'wait' }],
  ['Parked car, 80 metres, no direction yet', { kind: 'walk' }],
  ['Turn left. 40 metres to Start', { kind: 'turn', turnDeg: -90, distanceM: 40 }],
  ['Turn around in 9 metres. 40 metres to End', { kind: 'turn', turnDeg: 0, distanceM: 9 }],
  [
    'Go down 3 floors in 9 metres. 9 metres to Entrance',
    { kind: 'turn', turnDeg: 0, distanceM: 9 },
  ],
  ['Go down 3 floors. 2 metres to Entrance', { kind: 'change_floor', floorCount: -3 }],
  ['Go in and find your floor. Floors are unknown', { kind: 'find_floor' }],
  ['Recording paused', null],
])('reads "%s"', (text, expected) => {
  expect(parseSentence(text)).toEqual(expected);
});
