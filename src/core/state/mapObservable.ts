import { createObservable, type Observable } from './Observable';

/** Follows `source` through `mapValue` while it has listeners. */
export function mapObservable<Source, Value>(
  source: Observable<Source>,
  mapValue: (value: Source) => Value,
): Observable<Value> {
  const result = createObservable(mapValue(source.getValue()), startSource);

  function startSource(): () => void {
    const unsubscribe = source.subscribe((value) => result.setValue(mapValue(value)));
    result.setValue(mapValue(source.getValue()));
    return unsubscribe;
  }

  return result;
}
