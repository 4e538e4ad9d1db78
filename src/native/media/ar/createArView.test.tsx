import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { createArView } from './createArView';

const ABSOLUTE_PATH = '/cache/temporary/a.jpg';

/** Starts a snapshot. `outcome` resolves to "written" or to the message of the rejection. */
async function startSnapshot() {
  const NativeView = (props) => <View {...props} testID="native-view" />;
  const commands = { captureSnapshot: jest.fn() };
  const ArView = createArView(NativeView, commands, { resolvePath: (path) => `/cache/${path}` });
  const ref = createRef();
  await render(<ArView ref={ref} isActive onFrame={jest.fn()} onError={jest.fn()} />);
  const outcome = ref.current.captureSnapshot('temporary/a.jpg').then(
    () => 'written',
    (error) => error.message,
  );
  return { commands, outcome };
}

test('sends the absolute path to the native view', async () => {
  const { commands } = await startSnapshot();

  expect(commands.captureSnapshot).toHaveBeenCalledWith(expect.anything(), ABSOLUTE_PATH);
});

test.each([
  ['', 'written'],
  ['ENOSPC', 'ENOSPC'],
])('settles a snapshot whose errorMessage is "%s" as %s', async (errorMessage, expected) => {
  const { outcome } = await startSnapshot();

  await fireEvent(screen.getByTestId('native-view'), 'snapshotResult', {
    nativeEvent: { absolutePath: ABSOLUTE_PATH, errorMessage },
  });

  expect(await outcome).toBe(expected);
});

test('rejects a pending snapshot when the view unmounts', async () => {
  const { outcome } = await startSnapshot();

  await screen.unmount();

  expect(await outcome).toContain('unmounted');
});
