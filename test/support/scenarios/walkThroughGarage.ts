import { walkSteps } from './startTrack';

/** 15 m north, 30 m east and 15 m north to the elevator, and 9 m up. */
export function walkOutOfGarage({ simulator }, { hasStreetSignal = true } = {}) {
  walkSteps(simulator, 20, 0);
  walkSteps(simulator, 40, 90);
  walkSteps(simulator, 20, 0);
  simulator.rideElevator(9);
  simulator.setState({ hasSatelliteSignal: hasStreetSignal });
  simulator.advanceTime(4000);
}

export function rideDown({ simulator }) {
  simulator.setState({ hasSatelliteSignal: false });
  simulator.rideElevator(-9);
  simulator.advanceTime(4000);
}

export function walkToCar({ simulator }) {
  walkSteps(simulator, 20, 180);
  walkSteps(simulator, 40, 270);
  walkSteps(simulator, 20, 180);
}
