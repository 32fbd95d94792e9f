import { expect, it } from 'vitest';
import { isEntitled } from '../entitlement';
import { subscriptionStatusSchema } from '../schemas/subscription';

it('entitles only trial, active and grace', () => {
  expect(subscriptionStatusSchema.options.filter(isEntitled)).toEqual([
    'trial',
    'active',
    'grace',
  ]);
});
