import type { Grammar } from '../../types';

export const routes: Grammar = {
  intents: {
    compare_routes: [
      'compare [them|[all] [<the>] (routes|options|ways)]',
      `<ask> [all] [<the>] [other|different|alternative]
          (routes|[route] options|alternatives|choices)`,
      `(reroute|re-route) [me]
        | (recalculate|update|refresh) [[the] (route|routes)]`,
      '(what|which|how many) [other] (routes|options) (are there|do I have)',
      `[(is|are) there|<tell>]
          (another|any other|[a|an|any] (new|different|alternative|better))
          (route|routes|way|ways)`,
    ],
    describe_route: [
      `(how many|(are there|does it have) [any]|any)
          (crossings|stairs|steps|staircases|signals) [are there|does it have]
          [on <the> (way|route)]`,
      "(tell me [more] about|describe|summarize|what's) <the> route",
    ],
    read_steps: [
      `(read|list|tell|preview|what are) [me] [out|through] [all] <the>
          (steps|directions|route|turns) [aloud]`,
      `(read|list|preview) (steps|directions|route)
        | (walk|talk|take) me through (it|the (route|steps))`,
    ],
    start_route: [
      `(start|begin) [<it>|[<the>] <journey>]
        | go | get (going|started|moving) | set off | lead the way
        | I'm ready [to go]`,
      '(start|begin) [with] ({routeItem} | <listItem> | <routeDescription>)',
    ],
    choose: [
      '[<choose>|(which|what) [<route>] (is|has)|is there] <routeDescription>',
      "[I'll] {walk}",
    ],
  },
  phrases: {
    route: 'one | route | way | option | path',
    routeDescription: `[<the>] {routeLabel} [<route>]
      | [<the>] <route> [with|that has] [the] {routeLabel}
      | [<the>] {travelMode} (route|option|way)
      | the {travelMode} one
      | [go|[<the>] <route>] (by|on|with the) {travelMode}`,
    changes: 'changes | changing | transfers',
    withoutStairs: `(no|without [any|the|using]|avoiding [the]) (stairs|steps)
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
      ['(least|less) walking', { routeLabel: 'least_walking' }],
      ['(no|without [any]) <changes> | direct', { routeLabel: 'no_changes' }],
      ['(fewest|fewer|least) <changes>', { routeLabel: 'fewest_changes' }],
      ['earliest arrival', { routeLabel: 'earliest_arrival' }],
      ['recommended | best', { routeLabel: 'recommended' }],
    ],
    routeItem: [
      ['route [number] {position} | [the] {ordinal} route', { value: 'route' }],
      ['route (to|too)', { value: 'route', ordinal: 2 }],
    ],
    stepFree: [
      [
        '<withoutStairs> | (avoid|that avoids) [the] (stairs|steps)',
        { routeLabel: 'no_stairs' },
      ],
    ],
    travelMode: ['{vehicle}', ['foot | walk | walking', { mode: 'walk' }]],
  },
};
