import type { NoiseGenerator } from '../../../dev/simulator/NoiseGenerator';
import type { Journey, JourneySetup } from './Journey';
import type { UserTraits } from './user/UserTraits';

export interface Scenario extends JourneySetup {
  readonly user: UserTraits;
  /** The conditions that a failure is printed with, such as `multipath`. */
  readonly tags: readonly string[];
  /** False leaves the scenario out of the success rate. Its confirmations are still scored. */
  readonly isArrivalExpected: boolean;
}

/** `families/NAME/family.ts` exports one as `family`. The directory's name is the family's. */
export interface Family<FamilyScenario extends Scenario = Scenario> {
  readonly minimumSuccessPercent: number;
  /** The limit of the median ratio of the walked distance to the needed one. */
  readonly maximumDistanceRatio?: number;
  /** The share of a run's scenario count that a family with long scenarios plays. Defaults to 1. */
  readonly scenarioFraction?: number;
  /** Draws every condition before the app runs, so a change of the app changes no scenario. */
  generateScenario(random: NoiseGenerator): FamilyScenario;
  /** Reports the destination and each confirmation to `journey.scorer`. */
  playScenario(scenario: FamilyScenario, journey: Journey): Promise<void>;
}
