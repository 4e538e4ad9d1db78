/** A tag whose text record follows a URI record. */
export function createTextTag(text) {
  return {
    ndefMessage: [
      { type: 'U', payload: [] },
      { type: 'T', payload: [...Buffer.from(text)] },
    ],
  };
}

/** A stand-in for react-native-nfc-manager. `manager` is its default export. */
export function createNfcLibrary() {
  const manager = {
    setEventListener: jest.fn(),
    registerTagEvent: jest.fn().mockResolvedValue(),
    unregisterTagEvent: jest.fn().mockResolvedValue(),
    requestTechnology: jest.fn(),
    cancelTechnologyRequest: jest.fn().mockResolvedValue(),
    ndefHandler: { getNdefMessage: jest.fn() },
  };
  const Ndef = {
    RTD_TEXT: 'T',
    isType: (record, _format, type) => record.type === type,
    text: { decodePayload: (bytes) => Buffer.from(bytes).toString() },
    textRecord: jest.fn(),
    encodeMessage: jest.fn(),
  };
  const NfcError = { UserCancel: class extends Error {}, Timeout: class extends Error {} };
  const library = { default: manager, Ndef, NfcError, NfcAdapter: {}, NfcEvents: {}, NfcTech: {} };
  return { library, manager };
}
