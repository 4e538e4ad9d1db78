import { flushPromises } from '../../../../test/support/startRuntime';
import { createLoopbackSession } from '../../../../tools/link/createLoopbackSession';
import { LoopbackNetwork } from '../../../../tools/link/LoopbackNetwork';
import { createEventEmitter } from '../../../core/state/EventStream';

const IDLE_ITERATION_COUNT = 5;

/** Phones on real TCP sockets. Their time passes only through `advanceSeconds`. */
class LoopbackGroup {
  network = new LoopbackNetwork();
  ticks = createEventEmitter();
  timeMs = 1_000_000;
  members = [];

  async waitForIdleSockets() {
    for (let idleCount = 0; idleCount < IDLE_ITERATION_COUNT; idleCount++) {
      const { eventCount } = this.network;
      await flushPromises();
      idleCount = this.network.eventCount === eventCount ? idleCount : 0;
    }
  }

  async advanceSeconds(secondCount) {
    for (let index = 0; index < secondCount; index++) {
      this.timeMs += 1000;
      this.ticks.emitEvent();
      await this.waitForIdleSockets();
    }
  }

  /** Hosts, or joins with the code of `inviter`. */
  async addMember(inviter, clockOffsetMs = 0) {
    const getTimeMs = () => this.timeMs + clockOffsetMs;
    const name = `Member ${this.members.length}`;
    const position = { lat: 48.8584 + this.members.length / 1024, lon: 2.2945 };
    const clock = { getMonotonicTimeMs: getTimeMs, getUnixTimeMs: getTimeMs };
    const link = createLoopbackSession(
      this.network,
      { clock, ticker: { subscribeToTicks: this.ticks.subscribe } },
      position,
    );
    const invitingGroup = inviter?.link.group.getValue();
    invitingGroup?.setCodeOnScreen(true);
    const method = invitingGroup
      ? { type: 'code', digits: invitingGroup.state.getValue().code.digits }
      : { type: 'host', createsNetwork: false };
    link.startSession({ name, method });
    this.members.push({ name, position, link });
    await this.waitForIdleSockets();
    await this.advanceSeconds(1);
    invitingGroup?.setCodeOnScreen(false);
    return this.members.at(-1);
  }

  async addMembers(memberCount) {
    while (this.members.length < memberCount) {
      await this.addMember(this.members[0]);
    }
    return this.members.slice();
  }

  async endSessions() {
    this.members.forEach(({ link }) => link.endSession());
    await this.advanceSeconds(3);
  }
}

/** The peers whose last update is within one broadcast interval. */
function listRecentPeers({ link }) {
  return link.peers.getValue().filter(({ lastSeenAgeMs }) => lastSeenAgeMs <= 2000);
}

function expectConvergence(members) {
  const describePeer = (name, { lat }) => `${name} at ${lat.toFixed(5)}`;
  for (const member of members) {
    const expected = members
      .filter((other) => other !== member)
      .map(({ name, position }) => describePeer(name, position));
    expect(
      listRecentPeers(member)
        .map(({ name, fix }) => describePeer(name, fix))
        .sort(),
    ).toEqual(expected.sort());
  }
}

// The 210 handshakes take seconds, so these tests share one group and run in order.
describe('a host and 20 peers', () => {
  const group = new LoopbackGroup();
  let members;
  beforeAll(async () => {
    members = await group.addMembers(21);
    await group.advanceSeconds(12);
  });
  afterAll(() => group.endSessions());

  test('converge', () => {
    expectConvergence(members);
  });

  test('have one connection per pair', () => {
    expect(group.network.sockets.size / 2).toBe((21 * 20) / 2);
  });

  test('refuse one more', async () => {
    const { link } = await group.addMember(members[5]);
    expect(link.actor.getValue().getSnapshot().context.failure).toBe('full');
  });

  test('survive dropped connections', async () => {
    Array.from(group.network.sockets)
      .slice(0, 40)
      .forEach((socket) => socket.resetAndDestroy());
    await group.advanceSeconds(10);
    expectConvergence(members);
  });

  test('survive the host leaving', async () => {
    members[0].link.endSession();
    await group.advanceSeconds(12);
    expectConvergence(members.slice(1));
  });

  test('admit a successor of the host through any member', async () => {
    const successor = await group.addMember(members[5]);
    await group.advanceSeconds(8);
    expectConvergence([...members.slice(1), successor]);
  });
});

describe('a small group', () => {
  let group;
  beforeEach(() => {
    group = new LoopbackGroup();
  });
  afterEach(() => group.endSessions());

  /** Passes the next chunk that any socket receives through `transform`. */
  function transformNextChunk(transform) {
    group.network.transformChunk = (chunk) => {
      group.network.transformChunk = (laterChunk) => [laterChunk];
      return transform(chunk);
    };
  }

  test('survives frames that arrive one byte at a time', async () => {
    group.network.transformChunk = (chunk) => Array.from(chunk, (byte) => Uint8Array.of(byte));
    const members = await group.addMembers(3);
    await group.advanceSeconds(4);
    expectConvergence(members);
  });

  test.each([
    ['a year ahead', 365 * 86_400_000],
    ['15 minutes behind', -900_000],
  ])('survives a peer whose clocks are %s', async (_description, clockOffsetMs) => {
    const [host] = await group.addMembers(2);
    await group.addMember(host, clockOffsetMs);
    await group.advanceSeconds(40);
    expectConvergence(group.members);
  });

  test('reconnects after all connections drop at once', async () => {
    const members = await group.addMembers(4);
    group.network.sockets.forEach((socket) => socket.resetAndDestroy());
    await group.advanceSeconds(8);
    expectConvergence(members);
  });

  test.each([
    ['an altered frame', (chunk) => [chunk.map((byte, index) => byte ^ Number(index === 10))]],
    ['a replayed frame', (chunk) => [chunk, chunk]],
    ['an oversized frame', () => [Uint8Array.of(255, 255)]],
  ])('closes only the connection that carries %s', async (_description, transform) => {
    const [host] = await group.addMembers(3);
    transformNextChunk(transform);
    host.link.group.getValue().sendMeetingPoint({ name: 'Gate', lat: 1, lon: 2, altitudeM: null });
    await group.waitForIdleSockets();
    expect(group.network.sockets.size / 2).toBe(2);
  });

  test('sends no name, coordinate, code or secret in the clear', async () => {
    const chunks = [];
    group.network.transformChunk = (chunk) => [chunks[chunks.push(chunk) - 1]];
    const members = await group.addMembers(3);
    const hostGroup = members[0].link.group.getValue();
    hostGroup.sendMeetingPoint({ ...members[0].position, name: 'Main stage', altitudeM: null });
    await group.advanceSeconds(4);
    expectConvergence(members);

    const { code, invitationText } = hostGroup.state.getValue();
    const plaintexts = [
      ...['Member', 'Main stage', '48.858', '2.2945', code.digits].map((text) => Buffer.from(text)),
      ...[488_584_000, 22_945_000].map((units) =>
        Buffer.from(units.toString(16).padStart(8, '0'), 'hex'),
      ),
      Buffer.from(invitationText.split(';')[3], 'base64'),
    ];
    const traffic = Buffer.concat(chunks);
    expect(plaintexts.filter((plaintext) => traffic.includes(plaintext))).toEqual([]);
  });

  test('closes every socket when the sessions end', async () => {
    await group.addMembers(3);
    await group.endSessions();
    expect(group.network.sockets.size).toBe(0);
  });
});
