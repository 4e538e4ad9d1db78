import { createObservable } from './Observable';

function createObservableWithSource() {
  const stopSource = jest.fn();
  const startSource = jest.fn(() => stopSource);
  return { observable: createObservable(0, startSource), startSource, stopSource };
}

test('notifies a listener only when the value differs', () => {
  const observable = createObservable(1);
  const listener = jest.fn();
  observable.subscribe(listener);

  observable.setValue(1);
  observable.setValue(2);

  expect(listener.mock.calls).toEqual([[2]]);
});

test('starts the source once for several listeners', () => {
  const { observable, startSource } = createObservableWithSource();

  observable.subscribe(jest.fn());
  observable.subscribe(jest.fn());

  expect(startSource).toHaveBeenCalledTimes(1);
});

test('stops the source after the last listener leaves', async () => {
  const { observable, stopSource } = createObservableWithSource();
  const unsubscribe = observable.subscribe(jest.fn());

  unsubscribe();
  await Promise.resolve();

  expect(stopSource).toHaveBeenCalledTimes(1);
});

test('keeps the source running when one listener replaces another', async () => {
  const { observable, stopSource } = createObservableWithSource();
  const unsubscribe = observable.subscribe(jest.fn());

  unsubscribe();
  observable.subscribe(jest.fn());
  await Promise.resolve();

  expect(stopSource).not.toHaveBeenCalled();
});
