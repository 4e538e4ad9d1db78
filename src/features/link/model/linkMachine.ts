import { type ActorRefFrom, assign, fromCallback, fromPromise, setup } from 'xstate';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import type { WifiCredentials } from '../../../core/link-protocol/HostedNetwork';
import { createHostMembership, type Membership } from '../../../core/link-protocol/Membership';
import { type GroupOptions, LinkGroup } from './group/LinkGroup';
import { JoinAttempt, type JoinOutcome } from './JoinAttempt';
import type { LinkDependencies } from './LinkDependencies';
import { LinkError, type LinkFailure } from './LinkFailure';
import type { LinkRequest } from './LinkRequest';
import { createFirstRecord, type MemberProfile } from './LocalMember';
import type { MembershipStorage } from './MembershipStorage';
import { SessionNetwork } from './SessionNetwork';

interface LinkContext extends GroupOptions {
  readonly request: LinkRequest;
  readonly network: SessionNetwork;
  readonly storage: MembershipStorage;
  /** Set after the state `preparing`. */
  readonly profile: MemberProfile | null;
  /** Set in the states `active` and `leaving`. */
  readonly group: LinkGroup | null;
  /** Set in the state `ended` if the session did not start. */
  readonly failure: LinkFailure | null;
  /** The technical cause of the failure `unexpected`. */
  readonly errorMessage: string | undefined;
}

interface LinkInput {
  readonly dependencies: LinkDependencies;
  readonly storage: MembershipStorage;
  readonly request: LinkRequest;
}

type LinkEvent =
  | JoinOutcome
  | { readonly type: 'peersChanged'; readonly hasPeers: boolean }
  | { readonly type: 'end' };

const trackPosition = fromCallback<LinkEvent, LinkContext>(({ input }) =>
  input.positionState.retainSource(),
);

interface Preparation {
  readonly profile: MemberProfile;
  /** Null for a phone that has yet to be admitted. */
  readonly membership: Membership | null;
}

function selectMembership(
  context: LinkContext,
  profile: MemberProfile,
  createdNetwork: WifiCredentials | null,
): Membership | null {
  const { method } = context.request;
  if (method.type === 'host') {
    return createHostMembership(
      (sessionId) => createFirstRecord(profile, sessionId, context),
      createdNetwork,
      context.services.randomSource.getRandomBytes,
    );
  }
  return method.type === 'resume' ? method.membership : null;
}

const prepareSession = fromPromise<Preparation, LinkContext>(async ({ input }) => {
  const { name, method } = input.request;
  const [createdNetwork, deviceKey] = await Promise.all([
    input.network.prepareNetwork(method),
    input.storage.loadDeviceKey(),
  ]);
  const profile = { name, deviceKey };
  return { profile, membership: selectMembership(input, profile, createdNetwork) };
});

const requestAdmission = fromCallback<LinkEvent, LinkContext>(({ input, sendBack }) => {
  const {
    profile,
    request: { method },
  } = input;
  if (profile === null || method.type === 'host' || method.type === 'resume') {
    throw new Error(`Admission needs a profile and a join method, received ${method.type}`);
  }
  const attempt = new JoinAttempt(input, profile, method, sendBack);
  return () => attempt.cancelAttempt();
});

const watchPeers = fromCallback<LinkEvent, LinkContext>(({ input, sendBack }) =>
  input.group?.state.subscribe(({ peers }) =>
    sendBack({ type: 'peersChanged', hasPeers: peers.some(({ status }) => status !== 'lost') }),
  ),
);

const leaveGroup = fromPromise(async ({ input }: { input: LinkContext }) =>
  input.group?.leaveGroup(),
);

function selectContext({ context }: { context: LinkContext }): LinkContext {
  return context;
}

/** One link session. It has no delayed transition, because those need JavaScript timers. */
export const linkMachine = setup({
  types: { context: {} as LinkContext, events: {} as LinkEvent, input: {} as LinkInput },
  actors: { trackPosition, prepareSession, requestAdmission, watchPeers, leaveGroup },
}).createMachine({
  id: 'link',
  context: ({ input: { dependencies, storage, request } }) => ({
    request,
    services: dependencies.services,
    positionState: dependencies.positionState,
    storage,
    profile: null,
    network: new SessionNetwork(dependencies),
    group: null,
    failure: null,
    errorMessage: undefined,
  }),
  invoke: { src: 'trackPosition', input: selectContext },
  initial: 'preparing',
  states: {
    preparing: {
      invoke: {
        src: 'prepareSession',
        input: selectContext,
        onDone: [
          {
            guard: ({ event }) => event.output.membership !== null,
            target: 'active',
            actions: assign({
              group: ({ context, event: { output } }) =>
                output.membership && new LinkGroup(context, output.membership),
            }),
          },
          { target: 'joining', actions: assign({ profile: ({ event }) => event.output.profile }) },
        ],
        onError: {
          target: 'ended',
          actions: assign(({ event: { error } }) =>
            error instanceof LinkError
              ? { failure: error.code }
              : { failure: 'unexpected', errorMessage: getErrorMessage(error) },
          ),
        },
      },
      on: { end: 'ended' },
    },
    joining: {
      invoke: { src: 'requestAdmission', input: selectContext },
      on: {
        admitted: {
          target: 'active',
          actions: assign({
            group: ({ context, event }) => new LinkGroup(context, event.membership),
          }),
        },
        failed: { target: 'ended', actions: assign({ failure: ({ event }) => event.failure }) },
        end: 'ended',
      },
    },
    active: {
      invoke: { src: 'watchPeers', input: selectContext },
      initial: 'advertising',
      states: {
        advertising: {
          on: { peersChanged: { guard: ({ event }) => event.hasPeers, target: 'connected' } },
        },
        connected: {
          on: { peersChanged: { guard: ({ event }) => !event.hasPeers, target: 'advertising' } },
        },
      },
      on: { end: 'leaving' },
    },
    leaving: {
      invoke: { src: 'leaveGroup', input: selectContext, onDone: 'ended', onError: 'ended' },
    },
    ended: {
      type: 'final',
      entry: [({ context }) => context.network.releaseNetwork(), assign({ group: null })],
    },
  },
});

export type LinkActor = ActorRefFrom<typeof linkMachine>;
