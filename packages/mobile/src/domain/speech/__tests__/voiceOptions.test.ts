import { expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import { findVoiceOption, listVoiceOptions } from '../voiceOptions';

const { t } = createAppTranslator();

it('numbers unnamed voices within their accent', () => {
  const voices = ['US', 'GB', 'US', ''].map((regionCode, index) => ({
    id: `voice-${index}`,
    name: null,
    regionCode,
  }));

  expect(listVoiceOptions(voices, t).map(({ title }) => title)).toEqual([
    'Phone’s default',
    'American 1',
    'American 2',
    'British 1',
    'Other accent 1',
  ]);
});

it('selects the default option for a voiceId that is not installed', () => {
  const options = listVoiceOptions(
    [{ id: 'daniel', name: 'Daniel', regionCode: 'GB' }],
    t
  );

  expect(findVoiceOption(options, 'removed').id).toBeNull();
});
