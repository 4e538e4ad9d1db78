import type { Linking } from 'react-native';
import type * as Base64 from 'react-native-quick-base64';

import { CHANNEL_COUNT, type StereoSamples } from '../../core/guidance/directionTone';
import type { AudioOutput } from '../../services/media/AudioOutput';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeAudio';

const INSTALL_VOICE_ACTION = 'android.speech.tts.engine.INSTALL_TTS_DATA';

const WAV_HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_CODE = 1;
const BYTES_PER_SAMPLE = 2;
const BYTES_PER_FRAME = CHANNEL_COUNT * BYTES_PER_SAMPLE;

/** A RIFF file with one format chunk and one data chunk. All numbers are little-endian. */
function encodeWav({ sampleRateHz, values }: StereoSamples): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + values.byteLength);
  const view = new DataView(bytes.buffer);
  const writeAscii = (offset: number, text: string): void =>
    bytes.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );
  writeAscii(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeAscii(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_CODE, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeAscii(36, 'data');
  view.setUint32(40, values.byteLength, true);
  values.forEach((value, index) =>
    view.setInt16(WAV_HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE, value, true),
  );
  return bytes;
}

interface AudioDependencies {
  readonly nativeModule: Spec;
  readonly base64: Pick<typeof Base64, 'fromByteArray'>;
  readonly linking: Pick<typeof Linking, 'sendIntent'>;
  readonly platform: PhonePlatform;
}

export function createAudioOutput({
  nativeModule,
  base64,
  linking,
  platform,
}: AudioDependencies): AudioOutput {
  const pendingUtterances = new Set<Promise<void>>();

  return {
    async listOfflineVoices() {
      const voices = await nativeModule.listVoices();
      return voices
        .filter(({ isInstalled, needsNetwork }) => isInstalled && !needsNetwork)
        .sort((first, second) => Number(second.isDefault) - Number(first.isDefault))
        .map(({ id, languageTag }) => ({ id, languageTag }));
    },
    speakText(text, voice) {
      const utterance = nativeModule.speakText(text, voice.id);
      pendingUtterances.add(utterance);
      utterance.finally(() => pendingUtterances.delete(utterance)).catch(console.error);
    },
    isSpeaking: () => pendingUtterances.size > 0,
    playSamples: (samples) => nativeModule.playWav(base64.fromByteArray(encodeWav(samples))),
    stopAudio() {
      pendingUtterances.clear();
      nativeModule.stopAudio();
    },
    openVoiceSettings:
      platform === 'android' ? () => linking.sendIntent(INSTALL_VOICE_ACTION) : undefined,
  };
}
