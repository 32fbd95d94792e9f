import type { Grammar } from '../../types';

export const routes = {
  intents: {
    compare_routes: [
      'compare [them|[all] [<the>] (routes|options|ways)]',
      `<ask> [all] [<the>] [other|different|alternative]
          (routes|[route] options|alternatives|choices)`,
      `(reroute|re-route) [me]
        | (recalculate|update|refresh) [[the] (route|routes)]`,
      '(what|which|how many) [other] (routes|options) (are there|do I have)',
      '<obstruction>',
      `[<obstruction> <opening>~] [(is|are) there|<tell>]
          (another|any other|[a|an|any] (new|different|alternative|better))
          (route|routes|way|ways) [to go|[to get] there|round|around]`,
    ],
    describe_route: [
      `(how many|(are there|will there be|does <thisRoute> (have|involve))
          [any|many|a lot of]|any) <routeFeatures> [are there|does <thisRoute> have]
          [(on|along) <the> (way|route|walk|trip|journey)]`,
      `how many (roads|streets|times) <mustI> (cross|change|transfer)
        | <mustI> ((change|transfer) [buses|trains|lines|anywhere]
          |cross any [busy|main|big] (roads|streets))`,
      'how much walking [is [there|it|that|involved]|<mustI> do]',
      `what's <the> route like
        | is <thisRoute> (step|stair) free
        | (which|what) way does <thisRoute> (go|take me)`,
      "(tell me [more] about|describe|summarize|what's) <the> route | route (summary|overview|details)",
    ],
    read_steps: [
      `(read|list|tell|preview|what are) [me] [out|through] [all] <the> [whole]
          (steps|directions|route|turns) [aloud|out [loud]]`,
      `(read|list|preview) (steps|directions|route)
        | (walk|talk|take) me through (it|the [whole] (route|steps|directions|journey|trip))`,
    ],
    start_route: [
      `(start|begin|launch|kick off) [<it>|[<the>] [walking] <journey>] [up]
        | go go~ | get (going|started|moving) | set off | off we go | lead the way
        | I'm ready [to go]`,
      '(start|begin) [with] ({routeItem} | <listItem> | <routeDescription>)',
    ],
    choose: [
      '[<choose>|(which|what) [<route>] (is|has)|is there|whichever (is|has)] <routeDescription>',
      "[I'll] {walk}",
    ],
  },
  phrases: {
    route: 'one | route | way | walk | option | path',
    thisRoute: '<it> | <the> (route|way|walk)',
    routeFeatures: `[road|street] crossings | crosswalks | stairs | steps
      | staircases | signals | changes | transfers
      | [busy|main|big] (roads|streets) to cross | (busy|main) (roads|streets)`,
    obstruction: `(it|<the> (pavement|sidewalk|path|road|street|way|route)) is
        (blocked|dug up|closed off)
      | the (pavement's|sidewalk's|path's|road's) (blocked|closed)
      | the (pavement|sidewalk|path|road|street) is closed
      | I can't get (through|past)`,
    mustI: '(do|will|would) (I|we) [(have|need) to]',
    routeDescription: `[<the>] {routeLabel} [<route>]
      | [<the>] <route> [with|that has] [the] {routeLabel}
      | [<the>] {travelMode} (route|option|way)
      | the {travelMode} one
      | [go|[<the>] <route>] (by|on|with [the]) {travelMode}`,
    changes: 'changes | changing | transfers',
    withoutStairs: `(no|without [any|the|using]|avoiding [the]) (stairs|steps)
      | (that|which) doesn't (have|use|involve) [any] (stairs|steps)
      | (step|stair) free`,
  },
  slots: {
    routeLabel: [
      [
        '(easiest|easier|easy|safest|safer) [crossings]',
        { routeLabel: 'easiest_crossings' },
      ],
      ['shortest | shorter | short | most direct', { routeLabel: 'shortest' }],
      ['fastest | quickest', { routeLabel: 'fastest' }],
      ['(faster|quicker) <route>', { routeLabel: 'fastest' }],
      ['<withoutStairs>', { routeLabel: 'no_stairs' }],
      ['(fewest|fewer|least) turns | simplest', { routeLabel: 'fewest_turns' }],
      [
        '(least|less|minimal) [amount of] walking | as little walking as possible',
        { routeLabel: 'least_walking' },
      ],
      ['{withoutChanges} | direct', { routeLabel: 'no_changes' }],
      ['(fewest|fewer|least) <changes>', { routeLabel: 'fewest_changes' }],
      ['earliest arrival', { routeLabel: 'earliest_arrival' }],
      ['latest departure', { routeLabel: 'latest_departure' }],
      ['recommended | best', { routeLabel: 'recommended' }],
    ],
    routeItem: [
      ['route [number] {position} | [the] {ordinal} route', { value: 'route' }],
      ['route to', { value: 'route', ordinal: 2 }],
    ],
    withoutChanges: [
      ['(no|without [any]) <changes>', { routeLabel: 'no_changes' }],
    ],
    stepFree: [
      [
        '<withoutStairs> | (avoid|that avoids) <stairs> | <cannotUseStairs>',
        { routeLabel: 'no_stairs' },
      ],
    ],
    travelMode: ['{vehicle}', ['foot | walk | walking', { mode: 'walk' }]],
  },
} satisfies Grammar;
