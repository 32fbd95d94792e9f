import { defineRules, matchAny } from '../patterns';
import { voiceScreenSchema, type VoiceScreen } from '../schemas';
import { ASK, DETERMINER } from '../vocabulary';

const OPEN = matchAny(
  'open( up)?, show( me)?, view, display, (go|switch|return|take me)( back)? to, back to, bring up, manage'
);
const SUFFIX = '( (screen|page|tab|menu|settings))?';

const NAMES_BY_SCREEN: Record<VoiceScreen, string> = {
  // "Go to home" is a destination.
  home: '(home|main|start|navigate)(?= (screen|page|tab|menu)), (?<=open )(home|navigate)',
  search: 'search',
  explore: 'explore',
  transit: 'transit( stops)?',
  saved: 'saved( places)?, favou?rites, bookmarks',
  settings: 'settings, preferences',
  journey: '(current )?(journey|guidance|ride), map',
  cane: '(smart )?cane',
  route_preferences: 'route (preferences|settings)',
  explore_categories: '(explore )?(categories|filters?)',
  permissions: 'permissions?',
  subscription: 'subscription',
  account: 'account, profile',
  delete_account: 'delete account, account deletion',
  help: 'help(?= ), (?<= )help, user guide',
  previous: 'previous(?= (screen|page)), (go )?back',
  about: 'about, credits, privacy',
};

export const SCREEN_RULES = [
  ...voiceScreenSchema.options.flatMap(screen =>
    defineRules(
      'open_screen',
      [`(${OPEN} )?${DETERMINER}${matchAny(NAMES_BY_SCREEN[screen])}${SUFFIX}`],
      { screen }
    )
  ),
  // These actions are completed only on their screens.
  ...defineRules(
    'open_screen',
    [
      `(buy|purchase|start|get|renew|cancel|end|stop|restore) ${DETERMINER}(free )?(subscription|trial|purchases)`,
      `(un)?subscribe|${ASK}${DETERMINER}(subscription|trial)( status)?`,
      'when does my (free )?(subscription|trial) (end|expire|renew)',
    ],
    { screen: 'subscription' }
  ),
  ...defineRules(
    'open_screen',
    [`(delete|erase|remove) (all )?${DETERMINER}(shoreline )?(account|data)`],
    { screen: 'delete_account' }
  ),
  ...defineRules(
    'open_screen',
    [
      '(sign|log) ?(me )?(out|off)|change my password|confirm my e ?mail( address)?',
    ],
    { screen: 'account' }
  ),
];
