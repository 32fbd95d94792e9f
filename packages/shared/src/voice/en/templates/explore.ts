import {
  categoryGroupSchema,
  GROUP_BY_CATEGORY,
  placeCategorySchema,
  type CategoryGroup,
} from '../../../schemas/placeCategories';
import type { Grammar, Template } from '../../types';
import { createCategoryTemplate } from './placePhrases';

const GROUPS = categoryGroupSchema.options;

/** Each group has a slot of its own, so that one sentence can name several. */
function createGroupSlot(group: CategoryGroup): [string, Template[]] {
  const names = `${group} | ${createCategoryTemplate(
    placeCategorySchema.options.filter(
      category => GROUP_BY_CATEGORY[category] === group
    )
  )}`;
  return [
    `${group}Group`,
    [[`(${names}) ([and|or] (${names}))*`, { groups: [group] }]],
  ];
}

export const explore = {
  intents: {
    set_explore: [
      '{switch} <explore> | [<set>] <explore> {switchState}',
      [
        `explore [mode] | announce [nearby] places [as I (walk|pass)]
          | announce [intersections|places and intersections] as I walk
          | announce intersections
          | (tell me [about]|call out) (what I (am passing|pass)|places|things)
            as (I|we) (walk|go|pass [them]) [along|by]`,
        { value: 'on' },
      ],
    ],
    set_explore_categories: [
      [
        `(only [<announce>|tell me about]|(<announce>|explore) only) <groups>
            [<inExplore>]
          | [<announce>|explore] <groups> only`,
        { value: 'only' },
      ],
      [
        `(<announce>|enable) <groups> [too|as well] [<inExplore>]
          | (add|turn on|show) <groups> <inExplore>`,
        { value: 'on' },
      ],
      [
        `((don't|stop) (<announce>|(tell|telling) me about)|exclude|ignore|skip
            |hide) <groups> [<inExplore>]
          | (remove|turn off|disable|mute) <groups> <inExplore>`,
        { value: 'off' },
      ],
    ],
  },
  phrases: {
    explore: `[the] ((explore|explorer) [mode]|exploring|place announcements
        |(announcing|telling me about) [nearby] places)`,
    inExplore: '(in|to|from|on) <explore>',
    announce: `announce | announcing | mention | mentioning | (call|calling) out
      | include`,
    group: GROUPS.map(group => `{${group}Group}`).join('|'),
    groups:
      '{allGroups} | <group> ((and|or) <group>|<group>~)* [places|category]',
  },
  slots: {
    ...Object.fromEntries(GROUPS.map(createGroupSlot)),
    allGroups: [['everything | all (categories|places)', { groups: GROUPS }]],
  },
} satisfies Grammar;
