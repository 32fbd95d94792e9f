import type { Grammar } from '../../types';
import { readDictation, readName } from '../text/slotReaders';

export const location = {
  intents: {
    where_am_i: [
      '<locationWord>~ <locationCue> <locationWord>~',
      `[<tell>|I (don't know|am not sure)] (which|what) (way|direction)
          (am I|I'm|are we)
          (facing|heading|headed|going|walking|pointing) [in]
        | (which|what) (way|direction) is this`,
      `<ask> [the] (<position> [and <position>]|my heading|(street|road) name)`,
      `((am I|are we) [still] [walking] (on|in|at|along|down)|is this [still])
          ({street}|{streetDescription}) [yet]`,
      `(am I|are we) [still] (facing|heading|headed|going|walking|pointing|pointed)
          [to|towards] [the] {compassDirection}`,
    ],
    describe_intersection: [
      `(describe|tell me about|what's the (layout|shape) of) (the|this) [next]
          (intersection|junction)`,
      `what's (the|this) (intersection|junction) like
        | what (kind|type|sort) of (intersection|junction) is this`,
      `(what|which|how many) (streets|roads) (meet|cross|join)
          [here|at (the|this) <intersection>]
        | is (this|it) a (crossroads|roundabout|<smallNumber> way [stop|<intersection>]
          |T <intersection>)
        | how is (the|this) <intersection> laid out`,
      `(are there|does (the|this) [next] <intersection> have) [any] [traffic]
          (lights|signals) [here|ahead|at (the|this) [next] <intersection>]`,
    ],
    next_intersection: [
      `[<ask>|(where|when) is|how far [away] [is it] (is|to|until)] [<the>]
          ((next|upcoming) (<intersection>|street|road)
            [ahead|(I|we) [will] (come to|cross|reach)]
            |<intersection> <ahead>)`,
      `[<tell>] (what|which) (<intersection>|street|road)
          ([is|comes] (next|<ahead>)
            |(am I|are we|I'm) (approaching|coming [up] (to|on)
              |(heading|walking) (to|toward|towards)|about to cross))`,
    ],
  },
  phrases: {
    intersection:
      'intersection | junction | cross street | crossroads | corner',
    ahead: '[up] ahead [of (me|us)] | coming [up] [next] | in front of (me|us)',
    locationCue: `(where [abouts]|whereabouts)
        [on earth|in the world|the (heck|hell)|precisely|is it that
        |do you think] (am I|are we|<iAm>)
      | where (is this|this is|is here)
      | where [have|did] (I|we) [have] (ended up|end up|got to)
      | where (might|could) I be | where have you (brought|taken) (me|us)
      | <area> (did|have) (I|we) (turn|turned) (onto|into|on to|down)
      | ([house] number|address) (am I|are we) [standing] (outside|at)
      | (<iAm>|(I|we) [have] (got|gotten|seem to be|might be))
        [a (bit|little)|totally|completely|so] (lost|disoriented|disorientated|turned around)
      | lost (my|our) (way|bearings)
      | (my|our|this|current|present|gps|exact) <precision>~ <position>
      | (what|which) <position>
      | (locate|find|pinpoint|orient) (me|myself)
      | my bearings | my <precision>~ address [right] now | me [up|out] on (the|a) map
      | (current|nearest|closest)
        (address|street|intersection|corner|cross (street|streets))
      | <area> [that] (am I|are we|is this|<iAm>|this is|here)
      | (is|of|know|recognize) this <area>
      | (<iAm> [located|standing] (in|on|at)|this is) (what|which) <area>`,
    area: `street | road | avenue | lane | suburb | zone | intersection | junction | corner | block
      | neighborhood | area | district | town | city | county | state | country
      | place | spot | cross streets | building | address | location`,
    position: `location | position | whereabouts | coordinates | latitude
      | longitude | cross (street|streets)`,
    precision: `current | present | exact | precise | specific | approximate
      | physical | geographic | geographical | gps | map`,
    /** Any other word asks for something else: "send Ann my location". */
    locationWord: `<tell> | <area> | <position> | <precision> | <howTo> | <the>
      | what | which | where | is | are | am | do | I | we | it | not
      | no (idea|clue) | sure | lost | finding | determine | identify | pinpoint
      | locate | describe | reveal | look | pass | state | say | explain
      | inform | talk to me about | help | can you | name | called | located
      | situated | standing | walking | map | maps | using | use | according to
      | based on | part | details | information | info | to | of | on | in | at
      | along | down | for | about | and | up | out | here | right | now | again | that | you
      | me | if | can | think | way | points | have | got | one | front | could
      | would | open | search | assistance | pin point | please | with`,
  },
  slots: {
    /** "Am I in the road" names no street, so it must not be answered with "No". */
    streetDescription: [
      [
        '<the> [...] (street|road|lane)',
        text => ({ remark: readDictation(text) }),
      ],
    ],
    street: [
      [
        `... (street|st|road|rd|avenue|ave|lane|boulevard|square|drive|terrace
            |parkway|crescent)
          | broadway | the high street`,
        text => ({ destination: readName(text) }),
      ],
    ],
  },
} satisfies Grammar;
