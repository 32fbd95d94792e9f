// These apply when no sentence matches. Words that no template covers become the `remark` slot,
// so the assistant quotes them instead of ignoring them. No intent here changes state.

import type { Grammar } from '../../types';
import { readDictation } from '../text/slotReaders';

export const partialSentences: Grammar = {
  partialIntents: {
    navigate_to: [
      `{remark} <opening>~ <explicitRouteRequest> <routeQualifier>*
          [<routeAfterthought>]`,
      `[<ask>] (<routeNoun>|<howTo> <travel>) {remark} <toDestination>
          <routeQualifier>*`,
      'to the {destination}',
    ],
    nearby: [
      'is there (a|an) {query} [anywhere|here|about]',
      `{remark} <opening>~ (<ask>|<whereIs>|<search>) <nearSubject>
          <searchQualifier>*`,
      `{remark} <opening>~ [<exists>] (<kindOfPlace>|what is|<anything>)
          <aroundUser> <searchQualifier>*`,
      `{remark} <opening>~ (<whereCan>|<placeFor>) [<acquire>] <quantity>~
          ({need}|{categoryQuery}) <searchQualifier>*`,
      `(<exists>|what|which|<recommend>) <kindOfPlace> [<be>] <searchQualifier>*
          {remark}`,
      `(what's|(<exists>|what|which) <subject> [<be>])
          (nearby|(near|around|close to) <userLocation>) {remark}`,
    ],
    next_departure: [
      '{remark} <opening>~ <departureQuestion> <service> <departureDetails>',
      `<departureQuestion> (<service> <afterService>~ {remark}|{remark} {vehicle})
          <departureDetails>`,
      '[the] next {remark} {vehicle} <departureDetails>',
      `{remark} (next <service>
          |{vehicle} (time|times|timings|schedule|schedules
          |<timetable>)) <departureDetails>`,
    ],
    where_am_i: [
      `{remark} <opening>~ <explicitLocationRequest> <locationWord>~
        | <explicitLocationRequest> <locationWord>~ {remark}`,
    ],
    repeat: [
      `{remark} <repeatWord>~ <explicitRepeatRequest> <repeatWord>~
        | <repeatWord>~ <explicitRepeatRequest> <repeatWord>~ {remark}`,
    ],
  },
  phrases: {
    partialSentence: '<opening>~ {partialCommand} <closing>~',
    routeNoun: `[the|a|some] [{routeLabel}] [{travelMode}]
        (directions|route|navigation)
      | the {routeLabel} way`,
    explicitRouteRequest: `((<lead>|{walk}) (me|us)|navigate|<ask> <routeNoun>
        |[<tell>] <howTo> <travel>|(<iWant>|<iHave>) to
        <travel>) <toDestination>`,
    departureQuestion: `[<tell>] (when|what (time|times)|how (long|soon)
        |what is the (next|time|schedule)) <beforeService>~`,
    explicitLocationRequest: `where (am I|are we)
      | (tell me|show me|[I] (don't know|have no idea)) where <iAm>
      | (what|which) <area> (am I|are we|is this)
      | (what's|what are|tell me|give me|show me|find) my <precision>~ <position>`,
    explicitRepeatRequest: `repeat (that|it|yourself|what you)
      | <say> [me] (that|it) ([once] again|once more|one more time)
      | come again | what did you say | what you said
      | (didn't|couldn't|can't) (hear|catch) (you|that|it|what)`,
  },
  slots: {
    remark: [['...', text => ({ remark: readDictation(text) })]],
  },
};
