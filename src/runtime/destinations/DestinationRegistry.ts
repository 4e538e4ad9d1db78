import { combineSubscriptions, createEventEmitter } from '../../core/state/EventStream';
import type { Observable } from '../../core/state/Observable';
import type { Localization } from '../../i18n/Localization';
import type { Destination } from './Destination';

/** The destinations of all sources, in registration order. It is current without a listener too. */
export interface DestinationRegistry extends Observable<readonly Destination[]> {
  /**
   * Must precede the first subscription. `listDestinations` runs at the first read after a change
   * of `source` or of the localization.
   */
  registerSource<Value>(
    source: Observable<Value>,
    listDestinations: (value: Value, localization: Localization) => Destination[],
  ): void;
  findDestination(id: string): Destination | undefined;
}

/** Repeats the previous result while each argument is identical to the previous one. */
function memoizeLastCall<Arguments extends unknown[], Result>(
  computeResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastCall: { args: Arguments; result: Result } | null = null;
  return (...args) => {
    if (lastCall === null || args.some((argument, index) => argument !== lastCall?.args[index])) {
      lastCall = { args, result: computeResult(...args) };
    }
    return lastCall.result;
  };
}

export function createDestinationRegistry(
  localization: Observable<Localization>,
): DestinationRegistry {
  const inputs: Observable<unknown>[] = [localization];
  const listGetters: (() => Destination[])[] = [];
  const concatenateLists = memoizeLastCall((...lists: Destination[][]) =>
    new Array<Destination>().concat(...lists),
  );
  const findInList = memoizeLastCall((destinations: Destination[], id: string) =>
    destinations.find((destination) => destination.id === id),
  );
  const { emitEvent, ...changes } = createEventEmitter<readonly Destination[]>(() =>
    combineSubscriptions(...inputs.map((input) => input.subscribe(() => emitEvent(getValue())))),
  );

  function getValue(): Destination[] {
    return concatenateLists(...listGetters.map((getList) => getList()));
  }

  return {
    ...changes,
    getValue,
    registerSource(source, listDestinations) {
      const getList = memoizeLastCall(listDestinations);
      inputs.push(source);
      listGetters.push(() => getList(source.getValue(), localization.getValue()));
    },
    findDestination: (id) => findInList(getValue(), id),
  };
}
