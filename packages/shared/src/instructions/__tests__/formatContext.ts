import { createTranslator, type FormatContext } from '../../i18n/translator';

export const context: FormatContext = {
  t: createTranslator().t,
  units: 'metric',
  verbosity: 'normal',
};
