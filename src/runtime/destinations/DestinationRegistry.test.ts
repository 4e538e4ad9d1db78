import { createObservable } from '../../core/state/Observable';
import { createDestinationRegistry } from './DestinationRegistry';

function createRegistry() {
  const localization = createObservable({ language: 'en' });
  const registry = createDestinationRegistry(localization);
  const [firstId, secondId] = [createObservable('first'), createObservable('second')];
  for (const source of [firstId, secondId]) {
    registry.registerSource(source, (id, { language }) => [{ id, name: language }]);
  }
  return { registry, localization, firstId };
}

test('is current without a listener', () => {
  const { registry, firstId } = createRegistry();
  expect(registry.findDestination('first')).toBeDefined();

  firstId.setValue('changed');

  expect(registry.findDestination('first')).toBeUndefined();
});

test('passes the destinations of all sources to a listener, in registration order', () => {
  const { registry, firstId } = createRegistry();
  const listener = jest.fn();
  registry.subscribe(listener);

  firstId.setValue('changed');

  expect(listener.mock.lastCall[0].map(({ id }) => id)).toEqual(['changed', 'second']);
});

test('returns the same list until a source changes', () => {
  const { registry } = createRegistry();

  expect(registry.getValue()).toBe(registry.getValue());
});

test('does not rebuild the destinations of an unchanged source', () => {
  const { registry, firstId } = createRegistry();
  const destination = registry.findDestination('second');

  firstId.setValue('changed');

  expect(registry.findDestination('second')).toBe(destination);
});

test('rebuilds the destinations after a change of language', () => {
  const { registry, localization } = createRegistry();
  expect(registry.findDestination('first').name).toBe('en');

  localization.setValue({ language: 'fr' });

  expect(registry.findDestination('first').name).toBe('fr');
});
