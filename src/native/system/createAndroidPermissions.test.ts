import { createAndroidPermissions } from './createAndroidPermissions';

function createLocationLibrary(fineStatus, coarseStatus) {
  const statuses = {
    'android.permission.ACCESS_FINE_LOCATION': fineStatus,
    'android.permission.ACCESS_COARSE_LOCATION': coarseStatus,
  };
  return {
    requestMultiple: async (names) =>
      Object.fromEntries(names.map((name) => [name, statuses[name]])),
  };
}

async function blockCamera() {
  const library = {
    check: async () => 'denied',
    request: async () => 'blocked',
    openSettings: jest.fn(),
  };
  const permissions = createAndroidPermissions(library, {}, 34);
  await permissions.requestPermission('camera');
  return { library, permissions };
}

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])('maps fine %s and coarse %s location to %s', async (fineStatus, coarseStatus, expected) => {
  const permissions = createAndroidPermissions(
    createLocationLibrary(fineStatus, coarseStatus),
    {},
    34,
  );
  expect(await permissions.requestPermission('location')).toBe(expected);
});

test('reports a grant that follows a blocked request', async () => {
  const { library, permissions } = await blockCamera();
  library.check = async () => 'granted';
  expect(await permissions.checkPermission('camera')).toBe('granted');
});

test('allows a new request after the system settings were opened', async () => {
  const { permissions } = await blockCamera();
  await permissions.openSettings();
  expect(await permissions.checkPermission('camera')).toBe('denied');
});

test.each([
  ['camera', 'CAMERA'],
  ['nearbyDevices', 'NEARBY_WIFI_DEVICES'],
  ['photoLocation', 'ACCESS_MEDIA_LOCATION'],
])('requests %s as %s on Android 13', async (name, expected) => {
  const request = jest.fn();
  await createAndroidPermissions({ request }, {}, 33).requestPermission(name);
  expect(request).toHaveBeenCalledWith(`android.permission.${expected}`);
});

test.each([
  [33, []],
  [34, [['android.permission.ACTIVITY_RECOGNITION']]],
])('at API level %d, a request for activity prompts for %j', async (apiLevel, expected) => {
  const request = jest.fn();
  await createAndroidPermissions({ request }, {}, apiLevel).requestPermission('activity');
  expect(request.mock.calls).toEqual(expected);
});

test('requires fine location for nearby devices before Android 13', async () => {
  const permissions = createAndroidPermissions(createLocationLibrary('denied', 'granted'), {}, 32);
  expect(await permissions.requestPermission('nearbyDevices')).toBe('denied');
});

test('grants the local network without a prompt before Android 17', async () => {
  expect(await createAndroidPermissions({}, {}, 36).requestPermission('localNetwork')).toBe(
    'granted',
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
])('maps the local network result %s to %s on Android 17', async (result, expected) => {
  const permissions = createAndroidPermissions({}, { request: async () => result }, 37);
  expect(await permissions.requestPermission('localNetwork')).toBe(expected);
});

test('reports the status of the notification request', async () => {
  const library = { requestNotifications: async () => ({ status: 'blocked' }) };
  expect(await createAndroidPermissions(library, {}, 29).requestPermission('notifications')).toBe(
    'blocked',
  );
});
