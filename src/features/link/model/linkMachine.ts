import { type ActorRefFrom, assign, fromCallback, fromPromise, setup } from 'xstate';

import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import type { Observable } from '../../../core/state/Observable';
import type { PositionState } from '../../../runtime/position/PositionState';
import { type GroupOptions, LinkGroup } from './group/LinkGroup';
import { JoinAttempt, type JoinOutcome } from './JoinAttempt';
import type { LinkDependencies } from './LinkDependencies';
import { LinkError, type LinkFailure } from './LinkFailure';
import type { LinkRequest } from './LinkRequest';
import { LocalMember } from './LocalMember';
import { createHostMembership } from './Membership';
import { SessionNetwork } from './SessionNetwork';

interface LinkContext extends GroupOptions {
  readonly request: LinkRequest;
  readonly positionState: Observable<PositionState>;
  readonly network: SessionNetwork;
  /** Set in the states `active` and `leaving`. */
  readonly group: LinkGroup | null;
  /** Set in the state `ended` if the session did not start. */
  readonly failure: LinkFailure | null;
  /** The technical cause of the failure `unexpected`. */
  readonly errorMessage: string;
}

interface LinkInput {
  readonly dependencies: LinkDependencies;
  readonly request: LinkRequest;
}

type LinkEvent =
  | JoinOutcome
  | { readonly type: 'peersChanged'; readonly hasPeers: boolean }
  | { readonly type: 'end' };

const trackPosition = fromCallback<LinkEvent, LinkContext>(({ input }) =>
  input.positionState.retainSource(),
);

const prepareNetwork = fromPromise(({ input }: { input: LinkContext }) =>
  input.network.prepareNetwork(input.request.method),
);

const requestAdmission = fromCallback<LinkEvent, LinkContext>(({ input, sendBack }) => {
  const { method } = input.request;
  if (method.type === 'host') {
    throw new Error('method.type must be code or invitation, received host');
  }
  const attempt = new JoinAttempt(input, method, sendBack);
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
  actors: { trackPosition, prepareNetwork, requestAdmission, watchPeers, leaveGroup },
}).createMachine({
  id: 'link',
  context: ({ input: { dependencies, request } }) => ({
    request,
    services: dependencies.services,
    positionState: dependencies.positionState,
    member: new LocalMember(request.name, dependencies),
    network: new SessionNetwork(dependencies),
    group: null,
    failure: null,
    errorMessage: '',
  }),
  invoke: { src: 'trackPosition', input: selectContext },
  initial: 'preparing',
  states: {
    preparing: {
      invoke: {
        src: 'prepareNetwork',
        input: selectContext,
        onDone: [
          {
            guard: ({ context }) => context.request.method.type === 'host',
            target: 'active',
            actions: assign(({ context, event }) => {
              const { getRandomBytes } = context.services.randomSource;
              const { peerId } = context.member;
              const membership = createHostMembership(peerId, event.output, getRandomBytes);
              return { group: new LinkGroup(context, membership) };
            }),
          },
          { target: 'joining' },
        ],
        onError: {
          target: 'ended',
          actions: assign(({ event: { error } }) => ({
            failure: error instanceof LinkError ? error.code : 'unexpected',
            errorMessage: getErrorMessage(error),
          })),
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
