import { SYNONYMS_BY_CATEGORY } from '../../../places';
import type { PlaceCategory } from '../../../schemas/placeCategories';
import type { Grammar, Template } from '../../types';
import { readName } from '../text/slotReaders';

/** Goods, errands and states, by the category of place that serves them. */
const NEEDS: [PlaceCategory, string][] = [
  [
    'supermarket',
    `milk | eggs | butter | cheese | fruit | vegetables | toilet (paper|roll)
      | (food|grocery) shopping`,
  ],
  [
    'convenience_store',
    `snack | snacks | water | soda | newspaper | cigarettes | batteries | thirsty`,
  ],
  [
    'pharmacy',
    `[fill (a|my)] prescription [filled]
      | medicine | medication | aspirin | ibuprofen | paracetamol | painkillers
      | bandages | plasters | toothpaste | shampoo`,
  ],
  [
    'atm',
    `(withdraw|take out|get out) [some] (cash|money)
      | [take] [some] (cash|money) out`,
  ],
  [
    'post_office',
    'stamp | stamps | (post|mail|send) <the> (letter|parcel|package|postcard)',
  ],
  ['hairdresser', '[my] hair (cut|done)'],
  ['toilets', 'pee | use (the|a) (toilet|bathroom|restroom|loo)'],
  ['cafe', 'tea | cuppa | latte | cappuccino | breakfast | brunch | sandwich'],
  ['bar', 'beer | pint | cocktail | glass of wine'],
  [
    'restaurant',
    `hungry | starving | peckish | eat [out] | dine | meal
      | (bite|anything|what's good) to eat | bite`,
  ],
  ['cinema', '(see|watch|catch) a (film|movie)'],
  ['gym', 'work out | exercise'],
];

export const places = {
  intents: {
    nearby: [
      '[<tell>] <whatIsThere> <placeQualifier> <placeQualifier>*',
      `[<tell>] [the] (nearby|local) [<anything>]
        | look around | nearest
        | (describe|what are|tell me about) (my|the) (surroundings|area)
        | what (am I|are we) [standing|walking]
          (near|passing|past|next to|close to|outside [of]|in front of)
        | what's (here|in front of me|across the (street|road)|closest|nearest)`,
      // A name needs a search verb or a word of proximity. A category is evidence by itself.
      `[<iAm> (at|in|on|near) <center> <opening>~] (<search>|[<tell>] <whereIs>)
          <subject> <searchQualifier>*`,
      '<tell> where <subject> <searchQualifier>* (is|are) <searchQualifier>*',
      `(<tell>|[<tell>] (what|which) [is|are]|<exists>|<recommend>|how many)
          <subject> [<be>] <placeQualifier> <searchQualifier>*`,
      `[<article>] <modifier>* {shortQuery} <placeQualifier> <searchQualifier>*`,
      `[<ask>|<exists>|<recommend>] [<locationOf>] <nearSubject> <searchQualifier>*`,
      '(what|which) <subject> (is|are) [the] {nearest} <searchQualifier>*',
      `(<tell> [about]|<exists>|<recommend>|<desire>|any|what|which|where)
          <kindOfPlace> [[that] <be>|[that] (I can|can I) find]
          <searchQualifier>* [<inArea>]`,
      '(<search>|[<tell>] <whereIs>) <kindOfPlace> <searchQualifier>* <inArea>',
      `(what|which) (is|are) (a|some|the {ranking}) <modifier>* {venueQuery}
          <searchQualifier>* [<inArea>]`,
      '[<article>] <modifier>* ({categoryQuery}|{shopQuery}) [<inArea>]',
      `<desire> <subject> (what's|where's|<exists> anything)
          ([the] {nearest}|<aroundUser>)`,
      `(is|are) ((anything|anywhere|something)|any <modifier>* {query})
          [<aroundUser>] {isOpenNow} <searchQualifier>*`,
      'is <subject> (far|close|near) [away|<toUser>]',
      '[<tell>] (<whereCan>|<placeFor>) <acquire> <subject> <searchQualifier>*',
      `[[<tell>] (<whereCan>|<placeFor>)|<desire>|<iAm>] [go (for|and)]
          [go] [<acquire>] <quantity>~ ({need}|{categoryQuery})
          <searchQualifier>*`,
      `[<tell>] (<whereCan>|<placeFor>) [go] [<acquire>] <quantity>~
          ({need}|{categoryQuery}) <inArea>`,
    ],
    describe_place: [
      // First, because "the police" is an equally specific match as a category of place.
      '<call> [the|an|for] {emergencyService}',
      `(where's|how far [away] is) (that (place|one)|<listItem>)
        | where's (it|that)`,
      'tell (me|us) [<degree>] more about <place>',
      '[<tell>] [more] (details|information|info) (on|about|for) <place>',
      '(tell me [<degree>] about|describe) <placeReference>',
      `<ask> (the|its|their) [street] address
          [(of|for|to) <place>] | address (of|for) <place>`,
      '<ask> (the|my) (note|notes) [(for|on|about) <place>]',
      `<ask> [the|its|their] {detail} [(of|for) <place>] [<when>]
        | [the] {detail} (of|for) <place> [<when>]
        | (does|do) (<placeReference>|they) have (a|an) {detail}`,
      [
        `[<tell>] (when|[until] what time|how late|how long|until when)
            [does|do|is|are|will] (<place>|they) [be|stay]
            (open|opens|close|closes|closing|shut|shuts) [until|till] <when>*
          | (is|are|will) (<place>|they) [still] [be] (open|closed)
            [now|yet|already] <when>*
          | [<tell>] (if|whether) (<place>|they) (is|are) [still] (open|closed) <when>*
          | (opening|business) hours | [when is] (opening|closing) time`,
        { detail: 'hours' },
      ],
      [
        `(is|will) (<place>|they) [still] [be] (open|closed) (when|by the time)
            (I|we) (get there|arrive)
          | will (I|we) (get there|arrive|make it) before (<place>|they)
            (close|closes|shut|shuts)`,
        { detail: 'hours', isArrivalTime: true },
      ],
      [
        `<call> (<placeReference>|them|the [{nearest}] {destination}) | call <namedPlace>
          | give (<place>|them) a (call|ring) | <ask> (its|their) number
          | <ask> the number for <place>`,
        { detail: 'phone' },
      ],
      [
        '(open|visit|go to) (the|its|their) (website|web site) [(of|for) <place>]',
        { detail: 'website' },
      ],
    ],
    share_place: [
      'share ({here}|<placeReference>|[the] {destination}) [with {recipient}]',
      '(send|text) ({myLocation} [to {recipient}]|{recipient} {myLocation})',
      'tell (my {recipient}|someone) {myLocation}',
    ],
  },
  phrases: {
    call: 'call | phone | ring | dial',
    search: `search [for] | (look|check) for | look up
      | [<iAm>] (looking|searching) for
      | [<helpMeTo>] find [me|us] | finding | locate | pinpoint`,
    whatIsThere: `what [else] (is [there]|have (we|I) got|do (we|I) have|can I find)
      | [what|which|<exists>] [any|some] <anything> [<be>]`,
    whereIs: `(where|whereabouts) (is|are) [there]
      | how (far|close) [away] (is|are|is it to|to|am I from)
      | <whereCan> find
      | [what's] the (distance to|location of)`,
    whereCan: `where (can|could|do|should|might|will|would) (I|we|you) [go (to|and|for)]
      | where ((I|we) (can|could)|to) [go (to|and|for)]`,
    placeFor: `[<exists>|<search>|<whereIs>|<recommend>|what's] [<article>]
        <modifier>* <placeNoun> [good|nice] [<aroundUser>]
        (to|for|[where] (I|we) can|that)
      | (what's <aroundUser>|what are my (options|choices)) for
      | (what|which) <placeNoun>`,
    placeNoun: /^((place|spot|shop|store)s?|(some|any)(where|thing))$/,
    exists: `(is|are) there
      | [<tell>] (if|whether) there (is|are)
      | do you know [of] | (have you|you) got`,
    recommend: `(recommend|suggest) [me] | name
      | [have] any (suggestions|recommendations) for`,
    desire: `<iWant>
      | I (fancy|feel like|could (use|do with|go for|murder))
      | I'm (after|craving|dying for|in the mood for)`,
    acquire: `buy | purchase | get | grab | find | have | eat | drink | pick up | sells
      | sell | serves | serve | has`,
    locationOf: '(the|an|a) (location|address|name|names|list) (of|for)',
    be: '(is|are) [there|located|available]',
    anything: `[interesting] (anything|something|places|things|stuff|businesses
        |points of interest) [interesting|good|to (do|see|visit)]`,

    article: `[[a|the] (list|names|name) of] (the|a|an|any|some|all [[of] the])
      | [a|the] list of | (kind|kinds|sort) of`,
    modifier: `good | great | nice | decent | local | nearby | other | {nearest}
      | {ranking} | {isOpenNow}`,
    quantity: `a | an | some
      | (cup|bottle|pint|carton|pack) of
      | quick | good | cold | very | so | getting | feeling`,
    subject: '[<article>] <modifier>* {query} | <nearSubject>',
    nearSubject: `[<article>|my] ({nearest}|nearby|local) <modifier>* {query}
        [(to|in) <center>]`,
    kindOfPlace: `[<article>] <modifier>* {categoryQuery}
      | (a|an|some|any|[the] <modifier>) <modifier>* {venueQuery}`,
    searchQualifier: `[anywhere|somewhere] <placeQualifier>
      | [{nearest}] <toUser> | {nearest} to <center> | <when> | located
      | available | about | at | here | somewhere | anywhere | {exclusion}
      | (with|that (has|have|sells|serves)) {requirement}`,
    inArea: '(in|on|at|by) <center>',
  },
  slots: {
    emergencyService: [
      [
        `911 | 999 | 112 | 000 | help | ambulance | police
          | emergency [services|number] | fire (department|brigade)`,
        { value: 'emergency' },
      ],
    ],
    myLocation: [
      [
        'my [current] (location|position) | where I am',
        { destination: 'here' },
      ],
    ],
    recipient: [['...', text => ({ recipient: readName(text) })]],
    need: NEEDS.map(([category, template]): Template => [
      template,
      { query: SYNONYMS_BY_CATEGORY[category][0], category },
    ]),
    detail: [
      [
        '[opening|business] hours | (opening|closing) (time|times)',
        { detail: 'hours' },
      ],
      ['(phone|telephone|contact) number', { detail: 'phone' }],
      ['website', { detail: 'website' }],
    ],
  },
} satisfies Grammar;
