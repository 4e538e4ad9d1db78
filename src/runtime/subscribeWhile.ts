import type { SourceStarter } from '../core/state/EventStream';
import type { Observable } from '../core/state/Observable';
import type { Unsubscribe } from '../services/Unsubscribe';

/** Keeps a source running whenever the value of `observable` satisfies `predicate`. */
export function subscribeWhile<Value>(
  observable: Observable<Value>,
  predicate: (value: Value) => boolean,
  startSource: SourceStarter,
): Unsubscribe {
  let stopSource: Unsubscribe | null = null;

  function setRunning(isRunning: boolean): void {
    if (isRunning) {
      stopSource ??= startSource();
    } else {
      stopSource?.();
      stopSource = null;
    }
  }

  const unsubscribe = observable.subscribe((value) => setRunning(predicate(value)));
  setRunning(predicate(observable.getValue()));
  return () => {
    unsubscribe();
    setRunning(false);
  };
}
