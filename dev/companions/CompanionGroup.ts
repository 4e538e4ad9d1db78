import { computeDestination } from '../../src/core/geodesy/bearing';
import { parseInvitation } from '../../src/core/link-protocol/Invitation';
import type { LinkSession } from '../../src/features/link/model/LinkSession';
import type { Simulator } from '../simulator/Simulator';
import type { SimulatorState } from '../simulator/SimulatorState';
import { Companion } from './Companion';

const FIRST_PLACEMENTS = [
  { name: 'Lina', bearingDeg: 202, distanceM: 85 },
  { name: 'Omar', bearingDeg: 338, distanceM: 140 },
  { name: 'Chloé', bearingDeg: 45, distanceM: 105 },
  { name: 'Diego', bearingDeg: 110, distanceM: 100 },
];

/** The golden angle, which spreads any number of bearings evenly. */
const BEARING_STEP_DEG = 137.5;

/** The simulated companions around the phone of `simulator`, whose app runs `link`. */
export class CompanionGroup {
  private companions: readonly Companion[] = [];
  private createdCount = 0;

  constructor(
    private readonly simulator: Simulator,
    private readonly link: LinkSession,
  ) {}

  listCompanions(): readonly Companion[] {
    return this.companions;
  }

  /** The invitation of the app's session, or else of a companion's. */
  findInvitationText(): string | undefined {
    const states = [
      this.link.group.getValue()?.state.getValue(),
      ...this.companions.map((companion) => companion.getGroupState()),
    ];
    return states.flatMap((state) => state?.invitationText ?? [])[0];
  }

  addHost(state: Partial<SimulatorState> = {}): Companion {
    const companion = this.createCompanion(state);
    companion.startSession({ type: 'host', createsNetwork: false });
    return companion;
  }

  addMember(state: Partial<SimulatorState> = {}): Companion {
    const invitation = parseInvitation(this.findInvitationText() ?? '');
    if (typeof invitation === 'string') {
      throw new Error('Neither the app nor a companion has an invitation');
    }
    const companion = this.createCompanion(state);
    companion.startSession({ type: 'invitation', invitation });
    return companion;
  }

  switchOff(companion: Companion): void {
    companion.switchOff();
    this.companions = this.companions.filter((other) => other !== companion);
  }

  private createCompanion(state: Partial<SimulatorState>): Companion {
    const index = this.createdCount++;
    const { name, bearingDeg, distanceM } = FIRST_PLACEMENTS[index] ?? {
      name: `Guest ${index + 1}`,
      bearingDeg: (index * BEARING_STEP_DEG) % 360,
      distanceM: 7 * index,
    };
    const { position, accessPoint } = this.simulator.getState();
    const companion = new Companion(name, this.simulator, {
      position: computeDestination(position, bearingDeg, distanceM),
      accessPoint,
      ...state,
    });
    this.companions = [...this.companions, companion];
    return companion;
  }
}
