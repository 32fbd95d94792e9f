import { defineValueRules, matchAny } from '../patterns';
import { DETERMINER, DISABLE, ENABLE, SET } from '../vocabulary';
import {
  listDecreasePatterns,
  listIncreasePatterns,
  matchAssignment,
} from './settingPatterns';

const SPEAK = matchAny('speak(ing)?, talk(ing)?, read');
const DEGREE = '((a (little )?(bit|little|lot)|much|even|way) )?';
const RATE = `${DETERMINER}${matchAny('(speech|speaking|talking|voice)( rate| speed)?, speed')}`;
const VERBOSITY = `${DETERMINER}${matchAny('verbosity, announcements, instructions, details?( level)?')}`;
const PACE = `${DETERMINER}(walking (pace|speed)|pace)`;
const SCREEN_READER = `${DETERMINER}(screen reader|voice ?over|talk ?back)`;
const STAIRS = '(the )?(stairs|steps|staircases)';
const SIGNALS = '(crossings with )?(audible |traffic )?(signals|lights)';

function listVerbosityPatterns(level: string): string[] {
  return [
    matchAssignment(VERBOSITY, level),
    `((${SET}|give me) )?(to )?(${level}) (${VERBOSITY}|mode)`,
    `(be|keep it) (${level})`,
  ];
}

function listUnitPatterns(units: string): string[] {
  const distances = `${DETERMINER}(units|distances?)`;
  return [
    `((${SET}|i prefer) )?(${distances} )?((to|in) )?(${units})( units| system)?( (instead of|not) \\w+)?`,
    `(give|tell|say|show|measure)( me)? (${distances} )?in (${units})`,
  ];
}

function listAppearancePatterns(appearance: string): string[] {
  return [
    `((${ENABLE}|${SET}) )?(to )?(the )?(${appearance}) (mode|theme|appearance)( on)?`,
    matchAssignment(`${DETERMINER}(theme|appearance)`, appearance),
  ];
}

export const SETTING_RULES = [
  ...defineValueRules('set_speech_rate', {
    increase: [
      `(${SPEAK} )?${DEGREE}(faster|quicker)|speed (it )?up|(you are |you )?(${SPEAK} )?too slow(ly)?`,
      ...listIncreasePatterns(RATE, 'faster|speed up'),
    ],
    decrease: [
      `(${SPEAK} )?${DEGREE}(slower|(more )?slowly)|slow (it )?down( a (bit|little))?|(you are |you )?(${SPEAK} )?too fast`,
      ...listDecreasePatterns(RATE, 'slower|slow down'),
    ],
    maximum: [matchAssignment(RATE, 'max|maximum|fastest|double|2')],
    minimum: [matchAssignment(RATE, 'min|minimum|slowest|half')],
    1: [
      matchAssignment(RATE, 'normal|default|1'),
      `(${SPEAK} at )?(normal|default|reset) ${RATE}|${SPEAK} normally`,
    ],
  }),
  ...defineValueRules('set_verbosity', {
    brief: listVerbosityPatterns('brief|short|low|minimal'),
    normal: listVerbosityPatterns('normal|medium|standard'),
    detailed: listVerbosityPatterns('detailed|verbose|high|full'),
    increase: [
      ...listIncreasePatterns(VERBOSITY, 'longer|give me more'),
      '(say|talk) more|be more detailed',
    ],
    decrease: [
      ...listDecreasePatterns(VERBOSITY, 'shorter|give me (less|fewer)'),
      '(say|talk|speak) less|you talk too much',
    ],
  }),
  ...defineValueRules('set_units', {
    metric: listUnitPatterns('metric|(kilo)?(meters|metres)'),
    imperial: listUnitPatterns('imperial|feet( and miles)?|miles|yards'),
  }),
  ...defineValueRules('set_speech_channel', {
    screenReader: [`(use|${SPEAK} (through|with|using)) ${SCREEN_READER}`],
    tts: [
      `(use|${SPEAK} (with|in)) (your|shorelines) own voice`,
      `(stop using|do not use) ${SCREEN_READER}`,
    ],
  }),
  ...defineValueRules('set_appearance', {
    dark: listAppearancePatterns('dark|night'),
    light: [
      ...listAppearancePatterns('light|day'),
      `${DISABLE} dark mode|(turn )?dark mode off`,
    ],
    system: listAppearancePatterns('system|automatic'),
  }),
  ...defineValueRules('set_avoid_stairs', {
    on: [`((always )?avoid|i (can|do) not (use|do|take|want)) ${STAIRS}`],
    off: [
      `(allow|(do not avoid|stop avoiding)|i can (use|take)) ${STAIRS}|${STAIRS} are fine`,
    ],
  }),
  ...defineValueRules('set_prefer_signals', {
    on: [`(i )?prefer ${SIGNALS}`],
    off: [`(do not prefer|stop preferring) ${SIGNALS}`],
  }),
  ...defineValueRules('set_walking_pace', {
    slow: [matchAssignment(PACE, 'slow'), 'i walk slow(ly)?'],
    normal: [matchAssignment(PACE, 'normal|medium|average')],
    fast: [matchAssignment(PACE, 'fast|quick|brisk'), 'i walk fast'],
  }),
];
