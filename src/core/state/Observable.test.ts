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

test('a retained source keeps running after the last listener leaves', async () => {
  const { observable, stopSource } = createObservableWithSource();
  const unsubscribe = observable.subscribe(jest.fn());
  observable.retainSource();

  unsubscribe();
  await Promise.resolve();

  expect(stopSource).not.toHaveBeenCalled();
});

test('stops a retained source after its release', async () => {
  const { observable, stopSource } = createObservableWithSource();
  const releaseSource = observable.retainSource();

  releaseSource();
  await Promise.resolve();

  expect(stopSource).toHaveBeenCalledTimes(1);
});

test('a later listener receives the value of a nested setValue last', () => {
  const observable = createObservable(0);
  const listener = jest.fn();
  observable.subscribe((value) => observable.setValue(Math.min(value, 10)));
  observable.subscribe(listener);

  observable.setValue(11);

  expect(listener.mock.calls).toEqual([[11], [10]]);
});

describe('with a listener that throws', () => {
  const error = new Error('The listener failed');
  let observable;

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    observable = createObservable(0);
    observable.subscribe(() => {
      throw error;
    });
  });

  afterEach(() => jest.restoreAllMocks());

  test('a later listener receives every value', () => {
    const listener = jest.fn();
    observable.subscribe(listener);

    observable.setValue(1);
    observable.setValue(2);

    expect(listener.mock.calls).toEqual([[1], [2]]);
  });

  test('the error is logged', () => {
    observable.setValue(1);

    expect(console.error.mock.calls).toEqual([[expect.any(String), error]]);
  });
});
