import { createIosPermissions } from './createIosPermissions';

function createLibrary(checkedStatus, accuracy) {
  return {
    check: async () => checkedStatus,
    request: async () => 'granted',
    checkLocationAccuracy: async () => accuracy,
    requestLocationAccuracy: jest.fn(),
  };
}

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'approximate'],
  ['denied', 'reduced', 'denied'],
  ['blocked', 'reduced', 'blocked'],
])('maps %s location with %s accuracy to %s', async (status, accuracy, expected) => {
  const permissions = createIosPermissions(createLibrary(status, accuracy));
  expect(await permissions.checkPermission('location')).toBe(expected);
});

test.each(['localNetwork', 'nearbyDevices', 'photoLocation'])(
  'grants %s without a prompt',
  async (name) => {
    expect(await createIosPermissions({}).requestPermission(name)).toBe('granted');
  },
);

test('shows no second prompt when the user chooses approximate location', async () => {
  const library = createLibrary('denied', 'reduced');
  await createIosPermissions(library).requestPermission('location');
  expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
});

test('asks for notifications with an alert and a sound', async () => {
  const library = { requestNotifications: jest.fn(async () => ({ status: 'granted' })) };
  await createIosPermissions(library).requestPermission('notifications');
  expect(library.requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

test('grants Bluetooth that the user allows while the radio is off', async () => {
  const library = { request: async () => 'unavailable', check: async () => 'granted' };
  expect(await createIosPermissions(library).requestPermission('bluetooth')).toBe('granted');
});

async function refuseLocalNetwork() {
  const requestAccess = jest.fn(async () => false);
  const permissions = createIosPermissions({}, { requestAccess });
  return { permissions, requestAccess, status: await permissions.checkPermission('localNetwork') };
}

test('reports a refused local network as blocked', async () => {
  expect((await refuseLocalNetwork()).status).toBe('blocked');
});

test('a request does not clear a refusal of the local network', async () => {
  const { permissions } = await refuseLocalNetwork();
  expect(await permissions.requestPermission('localNetwork')).toBe('blocked');
});

test('a request detects that the local network was allowed in the settings', async () => {
  const { permissions, requestAccess } = await refuseLocalNetwork();
  requestAccess.mockResolvedValue(true);
  expect(await permissions.requestPermission('localNetwork')).toBe('granted');
});
