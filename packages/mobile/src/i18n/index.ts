import { createTranslator } from '@shoreline/shared';
import type { i18n } from 'i18next';
import * as en from './en';

type AppResources = typeof en;

declare module '@shoreline/shared' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Adds the app's sections to the typed keys.
  interface TranslationResources extends AppResources {}
}

export function createAppTranslator(): i18n {
  return createTranslator(en);
}
