import { type Language, LANGUAGES } from '../domain/settings';
import type { DeviceLocale } from '../services/deviceLocale';

export type Locale = {
  language: Language;
  /** The BCP 47 tag for number and date formats. */
  tag: string;
  /** Null uses the convention of `tag`. */
  uses24HourClock: boolean | null;
};

function findLanguage(tag: string): Language | undefined {
  return LANGUAGES.find((language) => language === tag.split('-')[0]);
}

/**
 * A null `selectedLanguage` takes the device's first supported language. The device's region and
 * clock preference apply when the device lists that language.
 */
export function resolveLocale(selectedLanguage: Language | null, device: DeviceLocale): Locale {
  const language = selectedLanguage ?? device.languageTags.map(findLanguage).find(Boolean) ?? 'en';
  const deviceTag = device.languageTags.find((tag) => findLanguage(tag) === language);
  const followsDevice = selectedLanguage === null || deviceTag !== undefined;
  return {
    language,
    // Unicode extensions could select another calendar or numbering system.
    tag: deviceTag?.split('-u-')[0] ?? language,
    uses24HourClock: followsDevice ? device.uses24HourClock : null,
  };
}
