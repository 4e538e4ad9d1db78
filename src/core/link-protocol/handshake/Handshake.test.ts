import fc from 'fast-check';

import { createPeerId, getRandomBytes } from '../../../../test/support/data/linkFixtures';
import { encodeCodePassword, JoinCode } from '../JoinCode';
import { ClientHandshake } from './ClientHandshake';
import { ServerHandshake } from './ServerHandshake';

const SESSION_ID = createPeerId(99);
const SERVER_ID = createPeerId(1);
const CLIENT_ID = createPeerId(2);
const SECRET = getRandomBytes(32);
const VERSION_BYTE_INDEX = 4;

function showCode() {
  const code = new JoinCode(getRandomBytes);
  code.isOnScreen = true;
  return code;
}

function createServer(code = showCode(), takeRateLimitToken = () => true) {
  return new ServerHandshake({
    sessionId: SESSION_ID,
    peerId: SERVER_ID,
    secret: SECRET,
    code,
    takeRateLimitToken,
    getRandomBytes,
  });
}

function createClient(purpose, password) {
  return new ClientHandshake({
    purpose,
    peerId: CLIENT_ID,
    takePassword: () => password,
    getRandomBytes,
  });
}

/** Returns the last step of each side. `alterFrame` receives each frame and its index. */
function runHandshake(client, server, alterFrame = (frame) => frame) {
  const steps = { client: {}, server: {} };
  let frame = client.firstFrame;
  for (let frameIndex = 0; frame !== undefined; frameIndex++) {
    const receiver = frameIndex % 2 === 0 ? 'server' : 'client';
    steps[receiver] = { client, server }[receiver].receiveFrame(alterFrame(frame, frameIndex));
    frame = steps[receiver].reply;
  }
  return steps;
}

function enterCode(code, digits) {
  return runHandshake(createClient('code', encodeCodePassword(digits)), createServer(code)).client;
}

function getWrongDigits({ digits }) {
  return digits === '000000' ? '000001' : '000000';
}

/** Runs a handshake up to the client's response, and returns the function that delivers it. */
function startCodeHandshake(code, digits) {
  const client = createClient('code', encodeCodePassword(digits));
  const server = createServer(code);
  const { reply } = client.receiveFrame(server.receiveFrame(client.firstFrame).reply);
  return () => server.receiveFrame(reply);
}

test('returns the session and the remote peer to each side', () => {
  expect(runHandshake(createClient('member', SECRET), createServer())).toMatchObject({
    client: { result: { sessionId: SESSION_ID, remotePeerId: SERVER_ID } },
    server: { result: { purpose: 'member', remotePeerId: CLIENT_ID } },
  });
});

test('gives both sides matching keys', () => {
  const { client, server } = runHandshake(createClient('member', SECRET), createServer());
  const frame = client.result.cipher.encryptFrame(Uint8Array.of(7));
  expect(server.result.cipher.decryptFrame(frame)).toEqual(Uint8Array.of(7));
});

test('derives other keys for each connection', () => {
  const first = runHandshake(createClient('member', SECRET), createServer());
  const second = runHandshake(createClient('member', SECRET), createServer());
  const frame = first.client.result.cipher.encryptFrame(Uint8Array.of(7));
  expect(() => second.server.result.cipher.decryptFrame(frame)).toThrow('invalid tag');
});

test('refuses a wrong code', () => {
  const code = showCode();
  expect(enterCode(code, getWrongDigits(code))).toEqual({ refusal: 'wrong_password' });
});

test('refuses the code as the password of a member', () => {
  const code = showCode();
  const { client } = runHandshake(
    createClient('member', encodeCodePassword(code.digits)),
    createServer(code),
  );
  expect(client).toEqual({ refusal: 'wrong_password' });
});

test('refuses a code that is not on screen', () => {
  const code = new JoinCode(getRandomBytes);
  expect(enterCode(code, code.digits)).toEqual({ refusal: 'not_inviting' });
});

test('refuses a replay of the frames of a successful client', () => {
  const frames = [];
  runHandshake(
    createClient('member', SECRET),
    createServer(),
    (frame) => frames[frames.push(frame) - 1],
  );
  const server = createServer();
  server.receiveFrame(frames[0]);
  expect(server.receiveFrame(frames[2]).refusal).toBe('wrong_password');
});

test('never succeeds for the client after one bit of any frame is flipped', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.nat(), (alteredIndex, bitNumber) => {
      const flipBit = (frame, frameIndex) =>
        frame.map((byte, index) =>
          frameIndex === alteredIndex && index === (bitNumber >> 3) % frame.length
            ? byte ^ (1 << (bitNumber % 8))
            : byte,
        );
      try {
        return !runHandshake(createClient('member', SECRET), createServer(), flipBit).client.result;
      } catch (error) {
        return !(error instanceof TypeError);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('reports another protocol version to the client', () => {
  const client = createClient('member', SECRET);
  client.firstFrame[VERSION_BYTE_INDEX] += 1;
  expect(runHandshake(client, createServer()).client).toEqual({ refusal: 'other_version' });
});

test('reports the rate limit as busy', () => {
  const server = createServer(showCode(), () => false);
  expect(runHandshake(createClient('member', SECRET), server).client).toEqual({ refusal: 'busy' });
});

describe('attempt limit', () => {
  test.each([
    [9, true],
    [10, false],
  ])('after %i wrong codes, accepts the correct one: %s', (failureCount, expected) => {
    const code = showCode();
    for (let index = 0; index < failureCount; index++) {
      enterCode(code, getWrongDigits(code));
    }
    expect('result' in enterCode(code, code.digits)).toBe(expected);
  });

  test('counts abandoned handshakes', () => {
    const code = showCode();
    for (let index = 0; index < 10; index++) {
      const server = createServer(code);
      server.receiveFrame(createClient('code', null).firstFrame);
      server.abortHandshake();
    }
    expect(code.isLocked()).toBe(true);
  });

  test('verifies at most ten of many concurrent attempts', () => {
    const code = showCode();
    const guesses = [...Array(10).fill(getWrongDigits(code)), code.digits];
    const responses = guesses.map((digits) => startCodeHandshake(code, digits));
    expect(responses.map((deliverResponse) => deliverResponse().refusal)).toEqual([
      ...Array(10).fill('wrong_password'),
      'not_inviting',
    ]);
  });

  test('does not count successful handshakes', () => {
    const code = showCode();
    for (let index = 0; index < 10; index++) {
      const server = createServer(code);
      runHandshake(createClient('code', encodeCodePassword(code.digits)), server);
      server.abortHandshake();
    }
    expect(code.isLocked()).toBe(false);
  });
});
