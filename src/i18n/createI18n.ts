import { createInstance, type i18n } from 'i18next';
import { about } from './en/about';
import { advice } from './en/advice';
import { formats } from './en/formats';
import { screens } from './en/screens';

const translation = { ...formats, ...advice, ...screens, ...about };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

/** No string may use i18next's `count` option, which needs Intl.PluralRules; Hermes lacks it. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
