import { expect, it } from 'vitest';
import {
  getDefaultAccountSettings,
  type AccountSettings,
} from '../../schemas/settings';
import {
  applySettingsPatch,
  createSettingsPatch,
  settingsPatchSchema,
} from '../settingsPatch';

const defaults = getDefaultAccountSettings('en');
const changedSettings: AccountSettings = {
  ...defaults,
  units: 'imperial',
  routePreferences: { ...defaults.routePreferences, avoidStairs: true },
  exploreCategories: defaults.exploreCategories.filter(
    group => group !== 'food'
  ),
};
const patch = {
  units: 'imperial',
  routePreferences: { avoidStairs: true },
  exploreCategories: { food: false },
} as const;

it('creates no patch for equal settings', () => {
  expect(
    createSettingsPatch(defaults, getDefaultAccountSettings('en'))
  ).toBeUndefined();
});

it('creates a patch of only the changed values', () => {
  expect(createSettingsPatch(defaults, changedSettings)).toStrictEqual(patch);
});

it('parses a patch without adding defaults', () => {
  expect(settingsPatchSchema.parse(patch)).toStrictEqual(patch);
});

it('applies a patch', () => {
  expect(applySettingsPatch(defaults, patch)).toEqual(changedSettings);
});
