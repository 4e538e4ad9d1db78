import { bytesToNumberLE } from '@noble/curves/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

import {
  computeGenerator,
  computeIntermediateKey,
  computeShare,
  computeSharedPoint,
  sampleScalar,
} from './cpace';

// "G_Coffee25519" and "G_Coffee25519_points" of testvectors.json in the repository
// cfrg/draft-irtf-cfrg-cpace, commit 45270cc. The keys are the draft's symbols.
const VECTOR = {
  PRS: 'UGFzc3dvcmQ=',
  CI: 'b2MLQl9yZXNwb25kZXILQV9pbml0aWF0b3I=',
  sid: 'fktHkdao7wGbk2x5+38sVw==',
  g: 'pvyCw7iWj7suBv7oHKhYWG3qUNJI8MfKahiwkCows2s=',
  ya: '2j0jcAqeVpkliu+U3AYN/aXrth8Cpep3+tU/T/CXbQg=',
  ADa: 'QURh',
  Ya: '1A+yZaer6u55OdkaWF/ln3BT+YLCluxBPGJMZpMI+Ho=',
  yb: '0jFrRUcYw1Ni2D1p32Mg84V47VmEZRQ14pSXYtkAuA0=',
  ADb: 'QURi',
  Yb: 'CLz26Xd6nDE6PbbapRDy05hAMxnCNBvVBqkuZy634wc=',
  K: '4ise93iPZhR4883dTGAHdPwPQea3EVaRkP+I+g5gfgk=',
  ISK_IR:
    'TFRpoWsjZMS5ROvBp55R0WdK1H2ybocYFU9Z+uv6pS2DRvMKpYN3EX6yDVJ/LLxcdjgff9Ny6J34I5+H8uAu0Q==',
  invalidY1: 'KzxrjE84AOeu9oZAJbTteb1ZkRfkJ8Qb1H2T1lS0pRw=',
  invalidY2: 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=',
};

const getBytes = (symbol) => toByteArray(VECTOR[symbol]);
const getScalar = (symbol) => bytesToNumberLE(getBytes(symbol));
const INPUT = { password: getBytes('PRS'), channelId: getBytes('CI'), runId: getBytes('sid') };

test('computes the generator of the CFRG test vector', () => {
  expect(fromByteArray(computeGenerator(INPUT).toBytes())).toBe(VECTOR.g);
});

test.each([
  ['Ya', 'ya'],
  ['Yb', 'yb'],
])('computes the share %s of the CFRG test vector', (share, scalar) => {
  expect(fromByteArray(computeShare(INPUT, getScalar(scalar)))).toBe(VECTOR[share]);
});

test.each([
  ['ya', 'Yb'],
  ['yb', 'Ya'],
])('computes the shared point of the CFRG test vector from %s and %s', (scalar, share) => {
  expect(fromByteArray(computeSharedPoint(getScalar(scalar), getBytes(share)))).toBe(VECTOR.K);
});

test('computes the intermediate key of the CFRG test vector', () => {
  const key = computeIntermediateKey(getBytes('K'), {
    runId: INPUT.runId,
    initiator: { share: getBytes('Ya'), associatedData: getBytes('ADa') },
    responder: { share: getBytes('Yb'), associatedData: getBytes('ADb') },
  });
  expect(fromByteArray(key)).toBe(VECTOR.ISK_IR);
});

test.each([
  ['that is not a point', 'invalidY1', /invalid ristretto255 encoding/],
  ['that is the identity element', 'invalidY2', /identity/],
])('rejects a share %s', (_description, share, expectedMessage) => {
  expect(() => computeSharedPoint(getScalar('ya'), getBytes(share))).toThrow(expectedMessage);
});

test('limits a scalar to 252 bits', () => {
  expect(sampleScalar((byteCount) => new Uint8Array(byteCount).fill(255)).toString(2)).toBe(
    '1'.repeat(252),
  );
});
