import type { AudioOutput } from '../../../src/services/media/AudioOutput';
import type { Simulator } from '../../simulator/Simulator';
import { analyzeTone } from './analyzeTone';

/** Assumed: about 160 words a minute. */
const SPEECH_MS_PER_CHARACTER = 65;
/** A digit is spoken as a word. */
const CHARACTERS_PER_DIGIT = 5;

export function estimateSpeechDurationMs(text: string): number {
  const digitCount = text.replace(/\D/g, '').length;
  return SPEECH_MS_PER_CHARACTER * (text.length + (CHARACTERS_PER_DIGIT - 1) * digitCount);
}

export function createFakeAudioOutput(simulator: Simulator): AudioOutput {
  const { loudspeaker } = simulator.host;
  let speechEndTimeMs = -Infinity;

  return {
    listOfflineVoices: async () =>
      simulator.getState().hasOfflineVoices
        ? ['ar-SA', 'en-GB', 'es-ES', 'fr-FR'].map((tag) => ({ id: tag, languageTag: tag }))
        : [],

    speakText(text, voice) {
      speechEndTimeMs = simulator.getMonotonicTimeMs() + estimateSpeechDurationMs(text);
      simulator.recordEvent('speech', text);
      loudspeaker?.speakText(text, voice);
    },

    isSpeaking: () => simulator.getMonotonicTimeMs() < speechEndTimeMs,

    playSamples(samples) {
      const { pan, frequencyHz } = analyzeTone(samples);
      simulator.recordEvent('tone', `${Math.round(frequencyHz)} Hz, pan ${pan.toFixed(2)}`);
      loudspeaker?.playSamples(samples);
    },

    stopAudio() {
      speechEndTimeMs = -Infinity;
      loudspeaker?.stopAudio();
    },

    openVoiceSettings: async () => simulator.recordEvent('settingsOpened', 'voices'),
  };
}
