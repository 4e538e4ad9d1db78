import englishXml from '../../../android/wear/src/main/res/values/strings.xml?raw';
import arabicXml from '../../../android/wear/src/main/res/values-ar/strings.xml?raw';
import spanishXml from '../../../android/wear/src/main/res/values-es/strings.xml?raw';
import frenchXml from '../../../android/wear/src/main/res/values-fr/strings.xml?raw';
import type { Language } from '../../../src/core/locale/Language';
import type { FaceKind, WatchFace } from '../../simulator/watch/WatchFace';

function parseXml(text: string): Document {
  return new DOMParser().parseFromString(text, 'text/xml');
}

/** The string resources of the Wear OS app. */
const RESOURCES: Record<Language, Document> = {
  en: parseXml(englishXml),
  ar: parseXml(arabicXml),
  es: parseXml(spanishXml),
  fr: parseXml(frenchXml),
};

const STATE_TEXT_NAMES: Record<FaceKind, string> = {
  approximate: 'no_heading',
  arrived: 'arrived',
  connecting: 'connecting',
  noHeading: 'no_heading',
  noPhone: 'no_phone',
  noPosition: 'no_position',
  offCourse: 'no_heading',
  onCourse: 'on_course',
  openPhone: 'open_phone',
  unavailable: 'unavailable',
  unreliableCompass: 'unreliable_compass',
};

export function getWatchText(language: Language, name: string, number?: number): string {
  const text = RESOURCES[language].querySelector(`[name="${name}"]`)?.textContent;
  if (!text) {
    throw new Error(`strings.xml of language ${language} has no string named ${name}`);
  }
  return text.replace('%1$s', String(number));
}

export function describeState(
  { kind, turnDeg, ageMinutes }: WatchFace,
  language: Language,
): string {
  if (turnDeg !== null && (kind === 'offCourse' || kind === 'approximate')) {
    return getWatchText(
      language,
      turnDeg > 0 ? 'turn_right' : 'turn_left',
      Math.round(Math.abs(turnDeg)),
    );
  }
  return kind === 'noPhone' && ageMinutes > 0
    ? getWatchText(language, 'no_phone_minutes', ageMinutes)
    : getWatchText(language, STATE_TEXT_NAMES[kind]);
}
