import { createTranslator } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { cacheTemplates } from '../describe/cacheTemplates';

describe('cacheTemplates', () => {
  const t = cacheTemplates(createTranslator().t);

  it('selects the plural form for each count', () => {
    const texts = [1, 2, 1].map(count =>
      t('instructions.feature.stepCount', { count })
    );

    expect(texts).toEqual(['1 step', '2 steps', '1 step']);
  });

  it.each(['Mill Lane', "$& {{action}} $t(x) O'Neil"])(
    'inserts the value %s literally',
    name => {
      expect(t('instructions.step.onto', { action: 'turn left', name })).toBe(
        `turn left onto ${name}`
      );
    }
  );
});
