import type { Grammar } from '../../types';
import { readName } from '../text/slotReaders';

export const navigation = {
  intents: {
    navigate_to: [
      `<when>* <intention>~ [<fromOrigin>|<iAm> (at|in|on) [the] {origin}
          <opening>~] <routeRequest> <routeQualifier>* [<routeAfterthought>]`,
      `<placeMention> [<when>] [and|so] <opening>~ <routeThere> <routeQualifier>*`,
      '{appointmentAt} <namedPlace> <when>*',
      `<namedPlace> [please|and|can you]
          ((take|get|guide|lead) me there|how (do|can) I get there)
          <routeQualifier>*`,
      '[<tell>] [the] {knownDestination} directions',
      [
        `navigate [to] | [<tell>] [{walk}] directions [to] | route | <lead> me [to]
          | (take me|go) somewhere [else]
          | (new|change [<the>]|set a) destination
          | plan a (route|journey|trip)`,
        { value: 'new' },
      ],
      // The origin of a journey is not stored, so these also leave the destination open.
      [
        `(<lead> (me|us)|how (do|can) I get|walk|head|navigate) back [<toStart>]
          | (go back|return) <toStart> | retrace my steps`,
        { value: 'new' },
      ],
    ],
  },
  phrases: {
    routeRequest: `(<lead>|{walk}) (me|us|myself) <toPlace>
      | (navigate|navigating|route|guide|lead the way) <toPlace>
      | navigate <place>
      | [<desire>] <travel> <toPlace>
      | <iAm> (going|heading|headed|walking|traveling|off|on my way) <toPlace>
      | (<iAm> (heading|headed)|head) for <place>
      | [<tell>] <howTo> (<travel> <toPlace>|reach <place>|find the {destination})
      | [<tell>] <howLong> (<travel> <toDestination>|reach <place>)
      | (how long [is it|until (I|we) get]
        |<ask> the [estimated] (travel|journey|commute) time|how (long|far) is the
        ({walk}|trip|journey)) <toDestination>
      | (<ask>|start|begin|plan [me]|plot|set [up]|make|create|calculate
        |search [for]|map [out]) <path> ([to <travel>] <toPlace>
        |(for|of|to reach) <place>)
      | [<tell>] (which|what) (way|direction)
        (is [it to] <place>
        |[(do|should) I <travel>] ([to <travel>] <toPlace>|for <place>))
      | [<tell>] (where|(which|what) (road|roads|street|streets|route|path|line
        |{vehicle})) (do|should|can) I [need to] (take|follow|go|turn|use
        |catch) ([to <travel>] <toPlace>|for <place>)
      | [<howTo>] (take|catch|get|ride) [the|a] {vehicle} <toPlace>
      | (can|will|what|which) [a|the] {vehicle} [will] (get|gets|take|takes) me
        <toPlace>
      | (set|change) [the|my] destination [to|as] <place>
      | [my] destination [is] <namedPlace>
      | (visit|reach) <place>
      | (help me|talk me through getting) <toDestination>
      | ([{whenToLeave} to] {beAt}|{whenToLeave} (for|to)) <place>
      | [<howTo>] (go|<lead> me|directions) {categoryDestination}`,
    lead: `take | taking | get | bring | guide | guiding | lead | direct
      | directing | navigate | route | map | point | steer | escort | accompany | send | walk with`,
    travel: `[<helpMeTo>] (get|go) | getting | going | {walk} | {drive} | travel | head | navigate
      | return | be (taken|guided|directed) | make it
      | (find|make) (my|our|the) way`,
    howTo: `how [(do|can|would|should|could|might|will|shall|to) (I|we|you|one)
        |does one|(I|we) [can|would|should]|to|best to] [go about]
      | {whenToLeave} to`,
    howLong: `how (long|much time|many minutes|far)
        [(will|would|does) it take [me|us]|it (takes|will take)|is it] to`,
    path: `[the|a|an|some|my|is there a]
        [good|right|quick|step by step|turn by turn] [{routeLabel}]
        [{travelMode}|{privateVehicle}]
        (directions|direction|route|routes|way|path|navigation|guidance
        |instructions|map|trip|journey|course|{walk})`,

    toPlace: '<toDestination> | [back|over] there',
    toDestination: `[<byMode>] [<fromOrigin>] [back|over|round|out|down|up|across|straight]
        ((to|towards|into|in the direction of) <place>
        |{adverbDestination})`,
    toStart: 'to where (I|we) (started|came from|was)',
    fromOrigin: '[starting|leaving] from (<userLocation> | [the] {origin})',
    byMode: `(by|on|via|using|taking|with) [the|a] {travelMode}
      | for {travelMode} traffic
      | (by|in a|in my) {privateVehicle}`,
    routeQualifier: `<byMode> | {walking} | fast | <fromOrigin> | <when>
      | <placeQualifier> | {exclusion} | (by|on|via|using|taking) [the] <namedService>
      | [but|and|<because>] ([with] {stepFree}|(<iWant>|<iHave>) {arrival} {time})
      | {withoutChanges} | {forTime} {fullTime}
      | [by|using|via|on] the {routeLabel} (way|route)
      | (with|(that|which) (has|is)) [the] {routeLabel}`,

    routeThere: `<lead> (me|us) [there|to (it|one)]
      | [<tell>] <howTo> (<travel> there|do (that|it))
      | (<tell>|what's) <path> [there]
      | directions | what do I [need to] do`,
    routeAfterthought: '<closing>~ <opening>~ <routeThere>',
    placeMention: `(find [me]|locate|where's|<iAm> (late|looking) for
        |{appointmentAt}) <namedPlace>`,
  },
  slots: {
    walk: [['walk | walking', { mode: 'walk' }]],
    walking: [['walking', { mode: 'walk' }]],
    drive: [['drive | cycle', text => ({ privateVehicle: readName(text) })]],
    beAt: [['(be|arrive) (at|in)', { isArrivalTime: true }]],
    whenToLeave: [
      [
        '(when|what time) (should I|I should|do I (need|have) to) leave',
        { isArrivalTime: true },
      ],
    ],
    appointmentAt: [
      [
        `<iHave> (a|an) (meeting|appointment|reservation) at
          | <iAm> meeting (someone|(a|my) friend|friends) at`,
        { isArrivalTime: true },
      ],
    ],
    privateVehicle: [
      [
        'car | driving | cycling | bike | bicycle | taxi | cab',
        text => ({ privateVehicle: readName(text) }),
      ],
    ],
  },
} satisfies Grammar;
