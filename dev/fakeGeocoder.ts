import { selectNearest } from '../src/core/geodesy/selectNearest';
import { type GeocodedPlace, type Geocoder, GeocoderError } from '../src/services/network/Geocoder';
import type { Simulator } from './simulator/Simulator';

const PLACES: readonly GeocodedPlace[] = [
  { lat: 51.5007, lon: -0.1246, label: 'Clock Tower, Westminster, London' },
  { lat: 51.5055, lon: -0.0754, label: 'Tower Bridge, Southwark, London' },
  { lat: 48.8584, lon: 2.2945, label: 'Eiffel Tower, Paris, France' },
  { lat: 48.8571, lon: 2.3062, label: 'Rue Cler, Paris, France' },
  { lat: 48.8443, lon: 2.3744, label: 'Gare de Lyon, Paris, France' },
  { lat: 48.8809, lon: 2.3553, label: 'Gare du Nord, Paris, France' },
  { lat: 40.4169, lon: -3.7035, label: 'Puerta del Sol, Madrid, Spain' },
  { lat: 30.0444, lon: 31.2357, label: 'ميدان التحرير, القاهرة, مصر' },
  { lat: -33.8568, lon: 151.2153, label: 'Opera House, Sydney, Australia' },
];

/** Answers from a fixed list. A place matches when its label contains every word of the text. */
export function createFakeGeocoder(simulator: Simulator): Geocoder {
  function sendRequest(description: string): void {
    simulator.recordEvent('geocoderRequest', description);
    const { isOnline } = simulator.getNetworkState();
    const outcome = isOnline ? simulator.getState().geocoderOutcome : 'unreachable';
    if (outcome !== 'success') {
      throw new GeocoderError(outcome, `Simulated geocoder failure: ${outcome}`);
    }
  }

  return {
    async search(text, limit) {
      sendRequest(text);
      const words = text.toLowerCase().split(/[\s,]+/);
      const matches = PLACES.filter(({ label }) =>
        words.every((word) => label.toLowerCase().includes(word)),
      );
      return matches.slice(0, limit);
    },

    async reverse(lat, lon) {
      sendRequest(`${lat}, ${lon}`);
      return selectNearest({ lat, lon }, PLACES, 1)[0].item;
    },
  };
}
