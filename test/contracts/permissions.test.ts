import { createAndroidPermissions } from '../../src/native/system/createAndroidPermissions';
import { createIosPermissions } from '../../src/native/system/createIosPermissions';
import { describeContract } from '../support/native/describeContract';

const ANDROID_14_API_LEVEL = 34;
const IOS_LOCATION = 'ios.permission.LOCATION_WHEN_IN_USE';

/** A stand-in for react-native-permissions. `setAnswer` sets the user's choice in the next prompt. */
function createLibrary(platform) {
  const answers = new Map();
  let answer;

  function getStatus(permission) {
    const status = answers.get(permission) ?? 'denied';
    if (status === 'approximate') {
      return permission.endsWith('FINE_LOCATION') ? 'denied' : 'granted';
    }
    return status;
  }

  async function checkPermission(permission) {
    const status = getStatus(permission);
    // Android reveals `blocked` only in the result of a request.
    return platform === 'android' && status === 'blocked' ? 'denied' : status;
  }

  async function requestPermission(permission) {
    if (getStatus(permission) === 'denied') {
      answers.set(permission, answer);
    }
    return getStatus(permission);
  }

  async function queryPermissions(permissions, queryStatus) {
    const statuses = await Promise.all(permissions.map(queryStatus));
    return Object.fromEntries(permissions.map((name, index) => [name, statuses[index]]));
  }

  const library = {
    check: checkPermission,
    request: requestPermission,
    checkMultiple: (permissions) => queryPermissions(permissions, checkPermission),
    requestMultiple: (permissions) => queryPermissions(permissions, requestPermission),
    checkNotifications: async () => ({ status: await checkPermission('notifications') }),
    requestNotifications: async () => ({ status: await requestPermission('notifications') }),
    checkLocationAccuracy: async () =>
      answers.get(IOS_LOCATION) === 'granted' ? 'full' : 'reduced',
    requestLocationAccuracy: async () => answers.set(IOS_LOCATION, answer),
  };
  return { library, setAnswer: (_name, status) => (answer = status) };
}

describeContract(
  'Permissions',
  {
    fake({ permissions }, simulator) {
      simulator.setState({ permissions: {} });
      return { permissions, setAnswer: (name, status) => simulator.setPromptAnswer(name, status) };
    },
    'Android adapter'() {
      const { library, setAnswer } = createLibrary('android');
      return {
        permissions: createAndroidPermissions(library, {}, ANDROID_14_API_LEVEL),
        setAnswer,
      };
    },
    'iOS adapter'() {
      const { library, setAnswer } = createLibrary('ios');
      return { permissions: createIosPermissions(library), setAnswer };
    },
  },
  (createFixture) => {
    function answerPrompt({ permissions, setAnswer }, name, answer) {
      setAnswer(name, answer);
      return permissions.requestPermission(name);
    }

    describe.each(['activity', 'bluetooth', 'camera', 'location', 'notifications'])(
      '%s',
      (name) => {
        test('is denied until it is requested', async () => {
          const { permissions, setAnswer } = createFixture();
          setAnswer(name, 'granted');
          expect(await permissions.checkPermission(name)).toBe('denied');
        });

        test.each(['granted', 'blocked'])('resolves a request to the answer %s', async (answer) => {
          expect(await answerPrompt(createFixture(), name, answer)).toBe(answer);
        });

        test.each(['granted', 'blocked'])(
          'reports the answer %s in a later check',
          async (answer) => {
            const fixture = createFixture();
            await answerPrompt(fixture, name, answer);
            expect(await fixture.permissions.checkPermission(name)).toBe(answer);
          },
        );

        test('stays blocked after another request', async () => {
          const fixture = createFixture();
          await answerPrompt(fixture, name, 'blocked');
          expect(await answerPrompt(fixture, name, 'granted')).toBe('blocked');
        });
      },
    );

    test('reports approximate location in a later check', async () => {
      const fixture = createFixture();
      await answerPrompt(fixture, 'location', 'approximate');
      expect(await fixture.permissions.checkPermission('location')).toBe('approximate');
    });

    test('offers precise location when approximate location is requested again', async () => {
      const fixture = createFixture();
      await answerPrompt(fixture, 'location', 'approximate');
      expect(await answerPrompt(fixture, 'location', 'granted')).toBe('granted');
    });
  },
);
