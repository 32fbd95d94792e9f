import { expect, it } from 'vitest';
import { isEntitled, subscriptionStatusSchema } from '../subscription';

it('entitles only trial, active and grace', () => {
  expect(subscriptionStatusSchema.options.filter(isEntitled)).toEqual([
    'trial',
    'active',
    'grace',
  ]);
});
