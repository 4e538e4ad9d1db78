import type * as NfcLibrary from 'react-native-nfc-manager';

import { combineSubscriptions } from '../../core/state/EventStream';
import type { Nfc, NfcListener } from '../../services/link/Nfc';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeTagEmulationAndroid';

type Library = typeof NfcLibrary;

function readText({ Ndef }: Library, tag: NfcLibrary.TagEvent | null): string {
  const record = tag?.ndefMessage?.find((candidate) =>
    Ndef.isType(candidate, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT),
  );
  // Despite its declared type, `decodePayload` returns null for invalid UTF-8.
  return (record && Ndef.text.decodePayload(new Uint8Array(record.payload))) ?? '';
}

/** Reader mode turns off this phone's own card emulation, which would compete with the host's. */
function startReaderMode(library: Library, listener: NfcListener): Unsubscribe {
  const { default: manager, NfcAdapter, NfcEvents } = library;
  manager.setEventListener(NfcEvents.DiscoverTag, (tag: NfcLibrary.TagEvent) =>
    listener.onText(readText(library, tag)),
  );
  const readerModeFlags = NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_B;
  manager.registerTagEvent({ isReaderModeEnabled: true, readerModeFlags }).catch(listener.onError);
  return combineSubscriptions(
    () => manager.setEventListener(NfcEvents.DiscoverTag, null),
    () => void manager.unregisterTagEvent().catch(console.error),
  );
}

/** A tag reader session, because the App Store rejects the entitlement of an NDEF reader session. */
function startReaderSheet(
  library: Library,
  alertMessage: string,
  listener: NfcListener,
): Unsubscribe {
  const { default: manager, NfcError, NfcTech } = library;
  let isActive = true;

  function closeSheet(): void {
    if (isActive) {
      isActive = false;
      manager.cancelTechnologyRequest().catch(console.error);
    }
  }

  async function readTag(): Promise<void> {
    try {
      await manager.requestTechnology(NfcTech.Ndef, { alertMessage });
      const tag = await manager.ndefHandler.getNdefMessage();
      if (isActive) {
        listener.onText(readText(library, tag));
      }
    } catch (error) {
      if (
        isActive &&
        !(error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout)
      ) {
        listener.onError(error);
      }
    }
    closeSheet();
  }

  void readTag();
  return closeSheet;
}

export function createNfc(
  library: Library,
  tagEmulation: Spec | null | undefined,
  platform: PhonePlatform,
): Nfc {
  const manager = library.default;
  return {
    canEmulateTag: () => tagEmulation?.isSupported() ?? false,
    readsInSystemSheet: () => platform === 'ios',
    async readStatus() {
      if (!(await manager.isSupported())) {
        return 'unsupported';
      }
      return (await manager.isEnabled()) ? 'enabled' : 'disabled';
    },
    startReading: (sheetMessage, listener) =>
      platform === 'ios'
        ? startReaderSheet(library, sheetMessage, listener)
        : startReaderMode(library, listener),
    startEmulating(text) {
      tagEmulation?.startEmulation(library.Ndef.encodeMessage([library.Ndef.textRecord(text)]));
      // A repeated call must not stop a later emulation.
      return combineSubscriptions(() => tagEmulation?.stopEmulation());
    },
    async openSettings() {
      await manager.goToNfcSetting();
    },
  };
}
