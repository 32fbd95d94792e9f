import type { Grammar } from '../../../types';

export const placeSuggestions: Grammar = {
  suggestions: {
    'Take me to {quotedPlace} {quotedOrigin} {quotedMode} {quotedQualifiers} {leadingQualifiers} {trailingQualifiers}': `[<before>]
        [{quotedMode}] <goTo> {quotedPlace} [{quotedQualifiers}] [<after>]
      | # <opening>~ {quotedPlace} ({quotedMode}|let's go) <closing>~ #
      | (#|at|to) {quotedPlace} <gap> (<lead> (me|us)|<howTo> <travel>|head) [over] there
      | ((going|heading|headed|off) to|late for) {quotedPlace} <minor>~ <lead> (me|us) <end>`,
    'Take me to {quotedName} {quotedQualifiers}': `# <opening>~ [<iWant>|[back|off] to]
        [the] {quotedName} [{quotedQualifiers}] <closing>~ #`,
    'Take me to the {quotedPlace}': '# <opening>~ to the {quotedPlace} <end>',
    'Take me to {quotedAddress}': '<start> {quotedAddress} <end>',
    'Take me home {leadingQualifiers} {trailingQualifiers}': `[<before>]
        (<lead> (me|us)|<travel>|heading|see me|way|back) [back] home [<after>] <end>`,
    'Take me there': '(<lead> (me|us)|<howTo> <travel>|walk|head) there <end>',
    'Find the nearest {quotedQuery}': `(nearest|closest|most (near|close))
        {quotedQuery}
      | <whereCan> (buy|purchase|grab) [a|an|some] {quotedQuery}
      | <start> (a|an|any|some) {quotedQuery} [or something] <nearHere>`,
    'Find {quotedCategory} nearby': `<lookFor> [<article>] <modifier>~ {quotedCategory}
        (<end>|<nearHere>|with|in|anything)
      | {quotedCategory} & (<nearHere>|nearest|closest|is where)`,
    'Find {quotedCategory} {quotedFilters}': `<lookFor> [<article>] <modifier>~
        {quotedCategory} <minor>~ {quotedFilters}`,
    'Where can I get {quotedNeed}':
      '<whereCan> <acquire> <quantity>~ {quotedNeed}',
    'What’s nearby?': `(what|anything|places|things|stuff) <minor>~ <nearHere> <end>
      | (my|the) surroundings | look around`,

    'Tell me more about it': `(tell|know|information|info|details|more|describe)
        <minor>~ (this|that) (place|one|<category>) <end>
      | what [(kind|sort|type) of] <minor>~ (that place|place is (it|that)) <end>
      | address & (<thatPlace>|their) <end>`,
    'Is {quotedSubject} open {quotedTime}': `(when|what time|how late) (does|is)
        {quotedSubject} (open|close) [<gap> {quotedTime}]`,
    'Is it open {quotedTime}': `(<thatPlace>|they|when|what (time|hour)|how late) <minor>~
        (open|opens|close|closes|closed|closing|shut|shuts) [on a] [{quotedTime}] <end>
      | (their|opening|its|closing) hours | (opening|closing) (time|times)
      | (opens|closes) when | (hours|timings) (of|for) <thatPlace>`,
    'Call it': `(call|phone|ring|telephone|dial) <minor>~
        (them|(this|that) (place|<category>)) <end>
      | (their|its) [phone] number`,
    'Share my location': `(share|send|text|message|pass) <gap>
        (my [current] (location|position)|where I am)
      | my location (to|with) | (let|tell) [my] _ [know] where I am`,
    'Share it': `(share|send|text|pass|forward) <gap>
        (address|place|location|spot|pin)
      | (share|send) <it> (to|with)`,

    'Save this place': `(<save>|keep|pin|add) <minor>~
        (place|spot|location|position|address|corner|here|where I am) <end>`,
    'Save it as {quotedLabel}': '<save> (it|this|that) as {quotedLabel} <end>',
    'Save it': `(add|put|keep|save|stick|make|pop|chuck) (<it>|<thatPlace>) <minor>~
        <savedWord>
      | <start> (save|bookmark|favorite|star|pin) <it> <end>`,
    'List my saved places': `(what|which|list|read|tell|hear|through|give) <gap>
        (<savedWord>|my list of places) <end>
      | (places|spots|locations|addresses) & (saved|save|bookmarked|stored)`,
    'Recent destinations': `(recent|recently|lately|last|latest|previous|past)
        & (places|destinations|trips|journeys|locations)
      | where <minor>~ I <minor>~ (been|go|went|gone|visited|walked) <minor>~
        (recently|lately|last|yesterday|before|earlier|week|today)
      | (trip|destination|travel|route|my) history <end>`,
    'Rename {quotedSubject} to {quotedLabel}': `(rename|relabel
        |change [the] (name|label) (of|for)) {quotedSubject} (to|as) {quotedLabel}`,
    'Call it {quotedLabel}':
      '(call|name|rename) it [to|as] {quotedLabel} [instead] <end>',
    'Rename it': `(rename|relabel) <end>
      | (change|edit) (the|its) (name|label) | (<it>|<thatPlace>) a (new|different) name`,
    'Add a note': `(add|leave|write|attach|put|make|save|stick|pop) <minor>~ note
      | (reminder|comment|memo) & (this|that) (place|spot)
      | # note
      | remind me & when I (arrive|get) (here|there)`,
    'Delete {quotedSubject} from my saved places': `(<delete>|drop|get|take [out|off])
        {quotedSubject} (from|off|out of) ([<the>] <savedWord>|my list <end>)
      | <not> (need|want) {quotedSubject} (saved|in my <savedWord>)`,
    'Delete it from my saved places':
      '(<delete>|forget) <minor>~ (<savedWord>|bookmark|[saved] place) <end>',
    Undo: `<start> (undo|revert|reverse) [what I did] <end>
      | (put|bring|change|take|get|want) (it|that) back <end>
      | (cancel|undo|revert|reverse) <minor>~ [last] (change|edit|deletion)
      | (restore|recover) & (place|deleted) | <not> mean to (delete|remove|rename|save|change|do)`,
  },
  phrases: {
    /** After another verb, "to" usually begins an infinitive: "going to rain". */
    goTo: `((<lead>|walk|carry|accompany) (me|us)
        |(<howTo>|<intention>|<politeRequest>|# <opening>~ [I|we]) [be] <move>
        |(<tell>|what's|#) <path> [for me] [to <travel>]
        |directions|route|navigate|navigating|nav|for a walk|turn by turn|try going
        |(way|route|take) to (get|go))
        [now] [back|over|round|down|up|along|out] [{quotedMode}] [{quotedOrigin}]
        (to|towards|until|into)
      | # <opening>~ (back|off|{quotedMode}) to | (head|route|directions) for
      | ((<lead>|walk) (me|us)|<intention> go) (at|in)
      | (<intention>|let's) ((swing|drop|stop) by|hit up|visit|reach)
      | # [I] (need|want|how to) go | # [new] destination [is]
      | # [get] directions | (<tell>|#) the (way|road) to | (directions|route) <iAm> going to`,
    move: `get | getting | go | walk | travel | head | heading | headed | come
      | arrive | return | pop | nip | proceed | (find|make) (my|the) way`,
    nameText:
      '[<the>] [nearest|closest] (<category>|...) ((of|on|in|at|and) [the] ...)*',
    nearHere: `<aroundUser> <end> | nearby | anywhere | somewhere | (close|here|about) <end>
      | within`,
    lookFor: `<search> | <desire> | where [is|are] | <whereCan> <acquire> | (is|are) there | any
      | there (is|must be) | recommend | suggest | address (of|for|to)
      | (am I|are we) (near|close to)`,
    filter: `[somewhere|anywhere]
        ({isOpenNow}|(near|next to|close to) (<userLocation>|<nameText>))`,
    houseNumber: /^\d{2,5}$/,
    thatPlace: 'it | (this|that|the) (place|one|spot) | (this|that) <category>',
    savedWord:
      'saved [places|list] | favorite | favorites | bookmarks | my places',
  },
  slots: {
    quotedPlace: ['<nameText>'],
    quotedSubject: ['<nameText>'],
    quotedQuery: ['<category> | ...'],
    quotedAddress: ['<houseNumber> {street}'],
    quotedNeed: ['{need}'],
    quotedName: ['@ | home | work'],
    quotedCategory: ['[_] <category> | _ <venue>'],
    quotedFilters: ['<filter> <filter>*'],
    quotedTime: ['<when> <when>*'],
    quotedLabel: ['<nameText>'],
    quotedMode: ['(by|via|with) [the] {travelMode} | on foot'],
    quotedOrigin: ['<fromOrigin>'],
    quotedQualifiers: ['<routeQualifier> <routeQualifier>*'],
  },
};
