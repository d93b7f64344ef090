// Hermes may lack Intl.PluralRules, and i18next then picks wrong Polish and Ukrainian plurals.
import 'intl-pluralrules';
import 'moment/locale/es';
import 'moment/locale/nl';
import 'moment/locale/pl';
import 'moment/locale/ro';
import 'moment/locale/uk';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getProblem, type Organization, type Problem } from '@/services/api';
import { OutboxStorageError } from '@/services/outbox';
import { moment } from '@/utils/dates';

import { en } from './locales/en';
import { es } from './locales/es';
import { nl } from './locales/nl';
import { pl } from './locales/pl';
import { ro } from './locales/ro';
import { uk } from './locales/uk';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = Organization['defaultLanguage'];
/** A text that exists once per language, such as the name of a growth stage. */
export type TranslatedText = Partial<Record<Language, string>>;

export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  nl: 'Nederlands',
  pl: 'Polski',
  ro: 'Română',
  uk: 'Українська',
};
export const languages = Object.keys(languageNames) as Language[];
export const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));
export const translations = { en, es, nl, pl, ro, uk };

function detectLanguage(): Language {
  return getLocales().flatMap((locale) => languages.filter((language) => language === locale.languageCode))[0] ?? 'en';
}

// Importing a locale makes it moment's global one. Formatting for display names its locale instead.
moment.locale('en');

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(languages.map((language) => [language, { translation: translations[language] }])),
  lng: detectLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text, and printed documents escape through utils/html.
  interpolation: { escapeValue: false },
});

export const { t } = i18next;

export function getLanguage(): Language {
  return i18next.language as Language;
}

export async function changeLanguage(language: Language): Promise<void> {
  if (language !== getLanguage()) await i18next.changeLanguage(language);
}

/** The code "crop.not_enough" has its text at "crop.errors.not_enough". */
export function translateProblem({ code, parameters }: Pick<Problem, 'code' | 'parameters'>): string {
  const defaultValue = t('common.errors.internal');
  return t(code.replace('.', '.errors.'), { replace: parameters ?? {}, defaultValue });
}

/** Returns the message for anything that a request or the outbox rejected with. */
export function translateError(error: unknown): string {
  const problem = getProblem(error);
  if (problem) return translateProblem(problem);
  if (error instanceof OutboxStorageError) return t('outbox.notStored');
  return error instanceof Error ? t('common.errors.internal') : t('common.noConnectionRetry');
}
