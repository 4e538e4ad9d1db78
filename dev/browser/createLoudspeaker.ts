import { CHANNEL_COUNT } from '../../src/core/guidance/directionTone';
import type { Loudspeaker } from '../simulator/SimulatorHost';

const FULL_SCALE = 2 ** 15;

/** Plays the phone's speech and tones on the computer. */
export function createLoudspeaker(): Loudspeaker {
  let context: AudioContext | undefined;
  let source: AudioBufferSourceNode | undefined;

  return {
    speakText(text, { languageTag }) {
      const [language] = languageTag.split('-');
      // Any other voice would send `text` to the browser's vendor.
      const voice = speechSynthesis
        .getVoices()
        .find(({ lang, localService }) => localService && lang.startsWith(language));
      speechSynthesis.cancel();
      if (voice !== undefined) {
        speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
      }
    },

    playSamples({ sampleRateHz, values }) {
      context ??= new AudioContext();
      const buffer = context.createBuffer(
        CHANNEL_COUNT,
        values.length / CHANNEL_COUNT,
        sampleRateHz,
      );
      const channels = [buffer.getChannelData(0), buffer.getChannelData(1)];
      values.forEach((value, index) => {
        channels[index % CHANNEL_COUNT][Math.floor(index / CHANNEL_COUNT)] = value / FULL_SCALE;
      });
      source?.stop();
      source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
    },

    stopAudio() {
      speechSynthesis.cancel();
      source?.stop();
    },
  };
}
