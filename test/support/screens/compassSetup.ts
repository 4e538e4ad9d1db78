import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import type { MagnetometerCalibration } from '../../../src/core/orientation/MagnetometerCalibration';
import type { Phone } from '../browser/Phone';

/** Sets `showOnCompass` of every target. */
export async function setShowOnCompass(phone: Phone, isShown: boolean): Promise<void> {
  await phone.evaluate(({ runtime: { store } }, showOnCompass) => {
    store.targets.getValue().forEach(({ id }) => store.targets.updateEntity(id, { showOnCompass }));
  }, isShown);
}

/** A calibration whose offset is 30 µT from that of the simulated magnetometer. */
export function createOutdatedCalibration({
  hardIronOffsetUt: { x, y, z },
}: SimulatorState): MagnetometerCalibration {
  return { offsetUt: [x, y, z + 30], softIronMatrix: [1, 0, 0, 0, 1, 0, 0, 0, 1] };
}
