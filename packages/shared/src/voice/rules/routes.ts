import { defineRules, matchAny } from '../patterns';
import {
  ASK,
  DETERMINER,
  JOURNEY,
  NUMBER,
  ORDINAL,
  ROUTE_LABEL,
  TRAVEL_MODE,
} from '../vocabulary';

const START = matchAny('start, begin');
const CHOOSE = matchAny(`
  (i will )?(choose|pick|select|take|use), i (want|prefer|would like), (give|show) me, go with, switch to,
  (what|how) about, (which|what)( 1| route| way)? (is|has)`);
const ROUTE = matchAny('1, route, way, option, path');

const ROUTE_DESCRIPTIONS = [
  `${DETERMINER}(?<routeLabel>${ROUTE_LABEL})( ${ROUTE})?`,
  `${DETERMINER}${ROUTE} (with |that has )?(the )?(?<routeLabel>${ROUTE_LABEL})`,
  `${DETERMINER}(?<mode>${TRAVEL_MODE}) (route|option|way)`,
  `the (?<mode>${TRAVEL_MODE}) 1`,
  `(go |${DETERMINER}${ROUTE} )?(by|on|with the) (?<mode>${TRAVEL_MODE})`,
];

export const ROUTE_RULES = [
  ...defineRules('compare_routes', [
    `compare( them| (all )?${DETERMINER}(routes?|options|ways))?`,
    `${ASK}(all )?${DETERMINER}(other |different |alternative )?(routes|(route )?options|alternatives|choices)`,
    're ?route( me)?|(recalculate|update|refresh)( the)?( routes?)?|(find )?(a )?(new|different) route',
    '(what|which|how many) (other )?(routes|options) (are there|do i have)',
    '((is|are) there |(show|give|find) me )?(an?|any|another|any other) ?(different |alternative |better )?(routes?|ways?)',
  ]),
  ...defineRules('describe_route', [
    '(how many|(are there|does it have)( any)?|any) (crossings|stairs|staircases|signals)( are there| does it have)?( on (the|this|that) (way|route))?',
    `(tell me( more)? about|describe|summarize|what is) ${DETERMINER}route`,
  ]),
  ...defineRules('read_steps', [
    `(read|list|tell|preview|what are)( me)?( out| through)? (all )?${DETERMINER}(steps|directions|route|turns)( aloud)?`,
  ]),
  ...defineRules('start_route', [
    `${START}( it| that( 1)?| this( 1)?| ${DETERMINER}${JOURNEY})?`,
    'go|get going|set off|i am ready( to go)?',
    `${START} (with )?((route|number|option) )+(?<ordinal>${NUMBER})`,
    `${START} (with )?(the )?(?<ordinal>${ORDINAL})( ${ROUTE})?`,
    ...ROUTE_DESCRIPTIONS.map(description => `${START} (with )?${description}`),
  ]),
  ...defineRules('choose', [
    ...ROUTE_DESCRIPTIONS.map(description => `(${CHOOSE} )?${description}`),
    '(i will )?(?<mode>walk|walking)',
  ]),
];
