import type { Language } from '@hakobicho/domain/contract/auth';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { usePreferences } from '../store/preferences';

/** Both languages sit under one key, so neither can be missing. */
export type Messages<Key extends string = string> = Record<Key, readonly [japanese: string, english: string]>;

type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

const i18next = createInstance();
// React renders strings as text, so interpolated values need no HTML escaping.
void i18next.init({
  lng: 'ja',
  resources: {},
  initAsync: false,
  keySeparator: false,
  interpolation: { escapeValue: false },
});

const deviceLanguage: Language = getLocales()[0].languageCode === 'en' ? 'en' : 'ja';

export function getLanguage(): Language {
  const { language } = usePreferences.getState();
  return language === 'system' ? deviceLanguage : language;
}

export const useLanguage = (): Language => usePreferences(getLanguage);

/**
 * Registers `messages` under `namespace` and returns its typed translate function. Call that function
 * during render, never at module level: screens remount when the language changes.
 */
export function defineMessages<Key extends string>(
  namespace: string,
  messages: Messages<Key>,
): Translate<Key> {
  for (const [key, [japanese, english]] of Object.entries<Messages[string]>(messages)) {
    i18next.addResource('ja', namespace, key, japanese);
    i18next.addResource('en', namespace, key, english);
  }
  return (key, values) => i18next.t(key as string, { ns: namespace, lng: getLanguage(), replace: values });
}
