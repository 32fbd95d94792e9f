// Typed i18next resources. The app adds its own sections to `TranslationResources`.

import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Units, Verbosity } from '../schemas/settings';
import type { TimeZone } from '../schemas/transit';
import { instructions } from './en/instructions';
import { quantities } from './en/quantities';

export interface TranslationResources {
  instructions: typeof instructions;
  quantities: typeof quantities;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: TranslationResources };
  }
}

/** Everything that a formatter needs to produce text for one user. */
export interface FormatContext {
  t: TFunction;
  units: Units;
  verbosity: Verbosity;
  /** The zone of times of day. It defaults to the phone's. */
  timeZone?: TimeZone;
  /** Keeps names and codes as the agency prints them. By default they are spelled for speech. */
  isWritten?: boolean;
}

/** Returns an initialized i18next instance with the shared sections and `additionalSections`. */
export function createTranslator(additionalSections: object = {}): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    initAsync: false,
    // Without these, every lookup infers the separators from its key and lists fallback languages.
    keySeparator: '.',
    nsSeparator: false,
    fallbackLng: false,
    load: 'currentOnly',
    // The output is native text and speech, never HTML.
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: { instructions, quantities, ...additionalSections } },
    },
  });
  return translator;
}
