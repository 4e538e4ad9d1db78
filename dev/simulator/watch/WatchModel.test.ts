import { messages, scenarios } from '../../../test/fixtures/watch-scenarios.json';
import { WatchModel } from './WatchModel';

function createFakeHost() {
  const host = {
    nowMs: 1_000_000,
    hasNearbyPhone: true,
    canSave: true,
    compass: { magneticHeadingDeg: 0, isReliable: true },
    savedList: null,
    statuses: [],
    haptics: [],
    getTimeMs: () => host.nowMs,
    isPhoneNearby: () => host.hasNearbyPhone,
    readCompass: () => host.compass,
    loadList: () => host.savedList,
    saveList(list) {
      host.savedList = host.canSave ? list : host.savedList;
      return host.canSave;
    },
    sendStatus: (status) => host.statuses.push(status),
    playHaptic: (pattern) => host.haptics.push(pattern),
  };
  return host;
}

function readOutcome(model, host) {
  const face = model.getFace();
  return {
    ...face,
    distance: face?.distance?.value ?? null,
    rowIds: model.listRows().map(({ entry }) => entry.id),
    rowDistances: model.listRows().map(({ distance }) => distance?.value ?? null),
    hasOtherVersion: model.hasOtherVersion,
    haptics: host.haptics,
    statusCount: host.statuses.length,
    lastStatus: host.statuses.at(-1),
  };
}

function runSteps(steps) {
  const host = createFakeHost();
  let model = new WatchModel(host);
  const actions = {
    receive: (name, changes) => model.handleMessage({ ...messages[name], ...changes }),
    select: (id) => model.selectDestination(id),
    setActive: (isActive) => model.setActive(isActive),
    setCompass: (compass) => (host.compass = compass),
    setPhoneNearby: (isNearby) => (host.hasNearbyPhone = isNearby),
    setStorageWritable: (isWritable) => (host.canSave = isWritable),
    restart: () => (model = new WatchModel(host)),
    turnTo(magneticHeadingDeg) {
      host.compass = { magneticHeadingDeg, isReliable: true };
      model.handleTick();
    },
    advanceMs(durationMs) {
      host.nowMs += durationMs;
      model.handleTick();
    },
  };
  steps.forEach(([action, ...parameters]) => actions[action](...parameters));
  return readOutcome(model, host);
}

test.each(scenarios)('$name', ({ steps, expected }) => {
  expect(runSteps(steps)).toMatchObject(expected);
});
