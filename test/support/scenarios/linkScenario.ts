import { CompanionGroup } from '../../../dev/companions/CompanionGroup';
import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import { parseInvitation } from '../../../src/core/link-protocol/Invitation';
import { flushPromises, launchRuntime, startRuntime } from '../startRuntime';

const STEP_MS = 250;

/** The app's runtime, whose user is Sam, and simulated companions. */
export async function startLinkScenario(state: Partial<SimulatorState> = {}) {
  const { simulator, runtime } = await startRuntime({ hasInternet: false, ...state });
  const { link } = runtime;
  runtime.store.hasCompletedOnboarding.setValue(true);
  const companions = new CompanionGroup(simulator, link);

  async function advanceTime(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await flushPromises();
      simulator.advanceTime(STEP_MS);
    }
    await flushPromises();
  }

  async function startSession(method, durationMs = 4000) {
    link.startSession({ name: 'Sam', method });
    await advanceTime(durationMs);
  }

  async function waitForCompanion(companion) {
    await advanceTime(4000);
    return companion;
  }

  return {
    simulator,
    runtime,
    link,
    companions,
    advanceTime,
    /** Returns the runtime of the new process. */
    async restartApp(downtimeMs = 0) {
      simulator.terminateApp();
      simulator.skipTime(downtimeMs);
      return launchRuntime(simulator);
    },
    hostSession: (createsNetwork = false) => startSession({ type: 'host', createsNetwork }),
    joinByCode: (digits: string, durationMs?: number) =>
      startSession({ type: 'code', digits }, durationMs),
    joinByInvitation: (text: string, durationMs?: number) =>
      startSession({ type: 'invitation', invitation: parseInvitation(text) }, durationMs),
    addHost: (companionState?: Partial<SimulatorState>) =>
      waitForCompanion(companions.addHost(companionState)),
    addMember: (companionState?: Partial<SimulatorState>) =>
      waitForCompanion(companions.addMember(companionState)),
    getSnapshot: () => link.actor.getValue()?.getSnapshot(),
    getFailure: () => link.actor.getValue()?.getSnapshot().context.failure,
    getGroupState: () => link.group.getValue()?.state.getValue(),
  };
}

/** For example `['Lina: live']`. */
export function describePeers({ link }) {
  return link.peers.getValue().map(({ name, status }) => `${name}: ${status}`);
}

/** Sam hosts, and Lina has joined as `member`. */
export async function hostWithMember(
  state?: Partial<SimulatorState>,
  memberState?: Partial<SimulatorState>,
) {
  const scenario = await startLinkScenario(state);
  await scenario.hostSession();
  return { ...scenario, member: await scenario.addMember(memberState) };
}

export function getGroup({ link }) {
  return link.group.getValue();
}

export function getGroupState(phone) {
  return getGroup(phone).state.getValue();
}

export function setPhoneStates(phones, state: Partial<SimulatorState>) {
  phones.forEach(({ simulator }) => simulator.setState(state));
}
