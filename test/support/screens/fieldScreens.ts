import {
  SIMULATED_CASTER,
  SIMULATED_CASTER_PASSWORD,
} from '../../../dev/simulator/gnss/simulatedServers';
import type { Phone } from '../browser/Phone';
import { advanceSeconds, openPrecisePosition, pressButton } from './gnssScreens';

const ORIGIN = { lat: 48.853, lon: 2.3055 };
/** On the WGS 84 ellipsoid at `ORIGIN`. */
const METRES_PER_DEGREE = { north: 111_206.9, east: 73_386.9 };

export function offsetPosition([eastM, northM]) {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE.north,
    lon: ORIGIN.lon + eastM / METRES_PER_DEGREE.east,
  };
}

/** `offsetM` is east and north of the field's first corner. */
export async function movePole(phone: Phone, offsetM) {
  await phone.simulator.setState({ position: offsetPosition(offsetM) });
  await advanceSeconds(phone, 2);
}

/** Opens Receiver on a phone that faces north, has no raw measurements and knows a caster. */
export async function openReceiverScreen(openApp, simulatorState = {}): Promise<Phone> {
  const phone = await openPrecisePosition(openApp, {
    rawGnssSupport: 'unsupported',
    trueHeadingDeg: 0,
    promptAnswers: { bluetooth: 'granted' },
    ...simulatorState,
  });
  await phone.evaluate(
    ({ runtime }, [source, password]) => runtime.gnss.saveCorrectionSource(source, password),
    [SIMULATED_CASTER, SIMULATED_CASTER_PASSWORD],
  );
  await pressButton(phone, 'gnss.receiver.enable');
  return phone;
}

/** Returns when the receiver has a fixed position. */
export async function connectBluetoothReceiver(phone: Phone) {
  await pressButton(phone, 'common.actions.allow');
  await phone.page.getByRole('radio', { name: 'Rover 4F2A' }).click();
  await advanceSeconds(phone, 7);
}

/** Stores "North field" as the current collection, with a measured corner at each of `offsetsM`. */
export function storeField(phone: Phone, offsetsM) {
  return phone.evaluate(({ runtime: { store } }, positions) => {
    const createdAt = store.createTimestamp();
    store.collections.putEntity({ id: 'field', name: 'North field', sortOrder: 0 });
    store.surveyCollectionId.setValue('field');
    store.poleHeightM.setValue(2);
    positions.forEach((position, index) =>
      store.targets.putEntity({
        ...position,
        id: `corner${index + 1}`,
        name: `Corner ${index + 1}`,
        alt: 32.97,
        source: 'gnss',
        collectionId: 'field',
        colour: 'orange',
        icon: 'flag',
        note: '',
        photoUri: null,
        accuracyM: 0.018,
        fixType: 'fixed',
        showOnCompass: true,
        showOnWatch: false,
        syncedToWatch: false,
        createdAt,
        updatedAt: createdAt,
      }),
    );
  }, offsetsM.map(offsetPosition));
}
