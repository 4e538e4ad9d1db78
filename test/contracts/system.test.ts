import { createAudioOutput } from '../../src/native/media/createAudioOutput';
import { createBackgroundExecution } from '../../src/native/system/createBackgroundExecution';
import { createIncomingRequests } from '../../src/native/system/createIncomingRequests';
import { createNotifications } from '../../src/native/system/createNotifications';
import { createNativeModule } from '../support/native/createNativeEvent';
import { describeContract } from '../support/native/describeContract';
import { defineSubscriptionTests } from '../support/native/subscriptionContract';
import { flushPromises } from '../support/startRuntime';

const BACKGROUND_REQUEST = { purposes: ['step_counting'], title: 'Recording', text: '' };
const TEXT_REQUEST = { kind: 'text', text: '48.1, 2.3' };
const VOICE = { id: 'en-GB', languageTag: 'en-GB' };

describeContract(
  'BackgroundExecution',
  {
    fake: ({ backgroundExecution }, simulator) => ({
      execution: backgroundExecution,
      refuseExecution: () => simulator.setState({ isForeground: false }),
      pressButton: () => simulator.ongoingNotification.pressButton(),
      enableBatterySaver: () => simulator.setState({ isBatterySaverOn: true }),
      restrictBackgroundUse: () => simulator.setState({ isBackgroundRestricted: true }),
      destroyService() {
        simulator.setState({ isBackgroundRestricted: true, isForeground: false });
        simulator.advanceTime(60_000);
      },
    }),
    adapter() {
      const nativeModule = createNativeModule(
        'startExecution',
        'isBackgroundRestricted',
        'getLocationPowerSaveMode',
        'onAction',
        'onInterruption',
        'onPowerSaveChange',
      );
      nativeModule.getLocationPowerSaveMode.mockReturnValue(0);
      return {
        execution: createBackgroundExecution(nativeModule),
        refuseExecution: () => nativeModule.startExecution.mockRejectedValue(new Error('Refused')),
        pressButton: nativeModule.onAction.queueEvent,
        enableBatterySaver() {
          nativeModule.getLocationPowerSaveMode.mockReturnValue(2);
          nativeModule.onPowerSaveChange.queueEvent();
        },
        restrictBackgroundUse: () => nativeModule.isBackgroundRestricted.mockReturnValue(true),
        destroyService: nativeModule.onInterruption.queueEvent,
      };
    },
  },
  (createFixture) => {
    describe.each([
      ['subscribeToAction', 'pressButton'],
      ['subscribeToBatterySaver', 'enableBatterySaver'],
      ['subscribeToInterruption', 'destroyService'],
    ])('%s', (methodName, controlName) => {
      defineSubscriptionTests(async () => {
        const fixture = createFixture();
        await fixture.execution.startExecution(BACKGROUND_REQUEST);
        return { subscribe: fixture.execution[methodName], triggerEvent: fixture[controlName] };
      }, undefined);
    });

    test('rejects a start that the system refuses', async () => {
      const { execution, refuseExecution } = createFixture();
      refuseExecution();
      await expect(execution.startExecution(BACKGROUND_REQUEST)).rejects.toThrow();
    });

    test.each([
      [[], null],
      [['enableBatterySaver'], 'battery_saver'],
      [['enableBatterySaver', 'restrictBackgroundUse'], 'background_restricted'],
    ])('after %j, the restriction is %s', (controlNames, expected) => {
      const fixture = createFixture();
      controlNames.forEach((controlName) => fixture[controlName]());
      expect(fixture.execution.getRestriction()).toBe(expected);
    });
  },
);

describeContract(
  'IncomingRequests',
  {
    fake: ({ incomingRequests }, simulator) => ({
      subscribe: incomingRequests.subscribeToRequests,
      triggerEvent: () => simulator.otherApps.sendText(TEXT_REQUEST.text),
    }),
    adapter() {
      const queue = [];
      const nativeModule = createNativeModule('takeRequests', 'onRequestQueued');
      nativeModule.takeRequests.mockImplementation(() => queue.splice(0));
      return {
        subscribe: createIncomingRequests({ nativeModule }).subscribeToRequests,
        triggerEvent() {
          queue.push({ kind: 'text', value: TEXT_REQUEST.text });
          nativeModule.onRequestQueued.queueEvent();
        },
      };
    },
  },
  (createFixture) => {
    defineSubscriptionTests(createFixture, TEXT_REQUEST);

    test('delivers a request from before the subscription', () => {
      const { subscribe, triggerEvent } = createFixture();
      const requests = [];
      triggerEvent();
      subscribe((request) => requests.push(request));
      expect(requests).toEqual([TEXT_REQUEST]);
    });

    test('delivers a request exactly once while one subscription replaces another', async () => {
      const { subscribe, triggerEvent } = createFixture();
      const listener = jest.fn();
      const unsubscribe = subscribe(listener);
      triggerEvent();
      unsubscribe();
      await flushPromises();
      subscribe(listener);
      expect(listener).toHaveBeenCalledTimes(1);
    });
  },
);

describeContract(
  'Notifications',
  {
    fake({ notifications }, simulator) {
      simulator.setState({ isForeground: false });
      return {
        notifications,
        listShownTexts: () =>
          simulator.getEventDetails('notificationShown').map((detail) => detail.split('\n')),
        listRemovedTags: () => simulator.getEventDetails('notificationRemoved'),
      };
    },
    adapter() {
      const nativeModule = createNativeModule('showNotification', 'removeNotification');
      return {
        notifications: createNotifications(nativeModule),
        listShownTexts: () => nativeModule.showNotification.mock.calls.map((call) => call.slice(1)),
        listRemovedTags: () => nativeModule.removeNotification.mock.calls.flat(),
      };
    },
  },
  (createFixture) => {
    test('passes the title and the text to the system', () => {
      const { notifications, listShownTexts } = createFixture();
      notifications.showNotification({ tag: 'signal', title: 'Lina', text: 'Come here' });
      expect(listShownTexts()).toEqual([['Lina', 'Come here']]);
    });

    test('accepts the removal of an unknown tag', () => {
      const { notifications, listRemovedTags } = createFixture();
      notifications.removeNotification('unknown');
      expect(listRemovedTags()).toEqual(['unknown']);
    });
  },
);

describeContract(
  'AudioOutput',
  {
    fake: ({ audioOutput }, simulator) => ({
      audioOutput,
      finishSpeech: () => simulator.advanceTime(5000),
    }),
    adapter() {
      let resolveUtterance;
      const finishSpeech = () => setImmediate(resolveUtterance);
      const nativeModule = {
        listVoices: async () => [{ ...VOICE, isInstalled: true }],
        speakText: () => new Promise((resolve) => (resolveUtterance = resolve)),
        stopAudio: finishSpeech,
      };
      return { audioOutput: createAudioOutput({ nativeModule }), finishSpeech };
    },
  },
  (createFixture) => {
    function startSpeech() {
      const fixture = createFixture();
      fixture.audioOutput.speakText('Turn left', VOICE);
      return fixture;
    }

    test('lists an installed voice', async () => {
      expect(await createFixture().audioOutput.listOfflineVoices()).toContainEqual(VOICE);
    });

    test('is speaking as soon as speakText returns', () => {
      expect(startSpeech().audioOutput.isSpeaking()).toBe(true);
    });

    test('is not speaking after the utterance ends', async () => {
      const { audioOutput, finishSpeech } = startSpeech();
      finishSpeech();
      await flushPromises();
      expect(audioOutput.isSpeaking()).toBe(false);
    });

    test('is not speaking as soon as stopAudio returns', () => {
      const { audioOutput } = startSpeech();
      audioOutput.stopAudio();
      expect(audioOutput.isSpeaking()).toBe(false);
    });

    test('is still speaking when the end of a stopped utterance arrives late', async () => {
      const { audioOutput } = startSpeech();
      audioOutput.stopAudio();
      audioOutput.speakText('Turn right', VOICE);
      await flushPromises();
      expect(audioOutput.isSpeaking()).toBe(true);
    });
  },
);
