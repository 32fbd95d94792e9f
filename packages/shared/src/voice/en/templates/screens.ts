import type { Grammar } from '../../types';

export const screens = {
  intents: {
    open_screen: [
      `<open> [<the>] {screen} [<screenNoun>]
        | [<the>] {screen} <screenNoun>
        | [<the>] {unambiguousScreen}`,
      // "Go to home" is a destination.
      [
        `[<open>] [the] (home|main|start|navigate) (screen|page|tab|menu)
          | open (home|navigate)`,
        { screen: 'home' },
      ],
      [
        '[go] back | [<open>] [the] previous (screen|page)',
        { screen: 'previous' },
      ],
      // These actions are completed only on their screens.
      [
        `(buy|purchase|start|get|renew|cancel|end|stop|restore) [<the>]
            (<subscription>|purchases)
          | subscribe | unsubscribe`,
        { screen: 'subscription' },
      ],
      [
        '(delete|erase|remove) [all] [<the>] [shoreline] (account|data)',
        { screen: 'delete_account' },
      ],
      [
        `(sign|log) [me] (out|off) | logout | change my password
          | confirm my (email|e-mail) [address]`,
        { screen: 'account' },
      ],
    ],
    subscription_status: [
      `[<tell>] when (does|will|is) <the> <subscription>
          (end|expire|renew|run out|over|up|due)`,
      `[<tell>] how (long|many days|much time) [is|are|do I have|have I got]
          [left]
          (on|in|of|until) <the> <subscription> [ends]`,
      `<ask> [<the>] <subscription> status
        | (what's|check) <the> <subscription>
        | am I [still] (subscribed|paying [for (this|shoreline|<the> app)]
          |on <the> <subscription>)
        | is <the> <subscription> [still] (active|over)`,
    ],
  },
  phrases: {
    open: `open [up] | show [me] | view | display
      | (go|switch|return|navigate|(take|get) me) [back] to
      | go into | back to | bring up | manage`,
    screenNoun: 'screen | page | tab | menu | settings',
    subscription: '[free] (subscription|trial)',
  },
  slots: {
    screen: [
      '{unambiguousScreen}',
      ['explore', { screen: 'explore' }],
      ['transit [stops]', { screen: 'transit' }],
      ['help | user guide', { screen: 'help' }],
    ],
    /** The name alone opens these. */
    unambiguousScreen: [
      ['search', { screen: 'search' }],
      ['saved [places] | favorites | bookmarks', { screen: 'saved' }],
      ['[voice|speech|headset] settings | preferences', { screen: 'settings' }],
      ['[current] (journey|guidance|ride) | map', { screen: 'journey' }],
      ['[smart] cane', { screen: 'cane' }],
      ['route (preferences|settings)', { screen: 'route_preferences' }],
      [
        '[explore] (categories|filter|filters)',
        { screen: 'explore_categories' },
      ],
      ['permission | permissions', { screen: 'permissions' }],
      ['subscription', { screen: 'subscription' }],
      ['account | profile', { screen: 'account' }],
      ['account deletion | delete account', { screen: 'delete_account' }],
      ['about | credits | privacy', { screen: 'about' }],
    ],
  },
} satisfies Grammar;
