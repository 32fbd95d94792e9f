import { defineValueRules, matchAny } from '../patterns';
import { GROUP } from '../vocabulary';
import { listSwitchPatterns } from './settingPatterns';

const EXPLORE = `(the )?${matchAny(`
  explorer?( mode)?, exploring, place announcements, (announcing|telling me about) (nearby )?places`)}`;

const GROUPS = `(?<groups>everything|all (categories|places)|${GROUP}( (and |or )?${GROUP}){0,6})( places| category)?`;
const ANNOUNCE = matchAny(
  'announce, announcing, mention(ing)?, call(ing)? out, include'
);
const IN_EXPLORE = `( (in|to|from|on) ${EXPLORE})`;

export const EXPLORE_RULES = [
  ...defineValueRules('set_explore', listSwitchPatterns(EXPLORE)),
  ...defineValueRules('set_explore', {
    on: ['explore( mode)?|announce (nearby )?places( as i (walk|pass))?'],
  }),
  ...defineValueRules('set_explore_categories', {
    only: [
      `(only (${ANNOUNCE}|tell me about)|(${ANNOUNCE}|explore) only|only) ${GROUPS}${IN_EXPLORE}?`,
      `((${ANNOUNCE}|explore) )?${GROUPS} only`,
    ],
    on: [
      `(${ANNOUNCE}|enable) ${GROUPS}( too| as well)?${IN_EXPLORE}?`,
      `(add|turn on|show) ${GROUPS}${IN_EXPLORE}`,
    ],
    off: [
      `((do not|stop) (${ANNOUNCE}|tell(ing)? me about)|exclude|ignore|skip|hide) ${GROUPS}${IN_EXPLORE}?`,
      `(remove|turn off|disable|mute) ${GROUPS}${IN_EXPLORE}`,
    ],
  }),
];
