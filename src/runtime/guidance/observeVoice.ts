import { combineSubscriptions } from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { Localization } from '../../i18n/Localization';
import type { AudioOutput, Voice } from '../../services/media/AudioOutput';

export type VoiceState = Voice | 'checking' | 'missing';

/** The offline voice of the app's language. It is looked up again when the app becomes visible. */
export function observeVoice(
  audioOutput: AudioOutput,
  localization: Observable<Localization>,
  isForeground: Observable<boolean>,
): Observable<VoiceState> {
  const state = createObservable<VoiceState>('checking', () => {
    refreshVoice();
    return combineSubscriptions(
      localization.subscribe(refreshVoice),
      isForeground.subscribe((isVisible) => isVisible && refreshVoice()),
    );
  });

  function selectVoice(voices: readonly Voice[]): void {
    const { language } = localization.getValue();
    const voice = voices.find(({ languageTag }) => languageTag.split('-')[0] === language);
    state.setValue(voice ?? 'missing');
  }

  function refreshVoice(): void {
    audioOutput.listOfflineVoices().then(selectVoice, () => state.setValue('missing'));
  }

  return state;
}
