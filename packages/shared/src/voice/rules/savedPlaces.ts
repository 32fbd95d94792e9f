import { defineRules, matchAny } from '../patterns';
import { ASK, DETERMINER, ORDINAL } from '../vocabulary';

const SAVE = matchAny('save, bookmark, remember, favou?rite, mark, store');
const DELETE = matchAny('delete, remove, forget, erase, unsave, get rid of');
const SAVED_LIST = `${DETERMINER}(saved( places| locations| list)?|places|favou?rites|bookmarks)`;
const SAVED_PLACE = `${DETERMINER}(saved place|place|favou?rite|bookmark)( called| named)?`;
const REFERENCE = `(?<destination>${matchAny(`
  it, here, where i am( standing)?, (this|that)( 1)?, the ${ORDINAL}( 1)?, number \\d,
  ${DETERMINER}(current )?(place|location|position|spot|address|stop)`)})`;
const DESTINATION = '(?<destination>.+?)';
const SHORT_NAME =
  '(?!(me|us|up|all|everything) )(?<destination>\\w+( \\w+){0,3}?)';
const AS_LABEL =
  '( (as|under|and (call|name) it) (my (?=(home|work)$))?(?<label>.+))?';
const ADD_NOTE = `(add|leave|put|write|set|attach|change|edit|update) ${DETERMINER}note`;
const SAYING = matchAny('saying, that says, which says, to say, that reads');

export const EXPLICIT_SAVED_PLACE_RULES = [
  ...defineRules('list_saved_places', [
    `(list|read|tell|what are|what is in)( me| out)? (all )?${SAVED_LIST}`,
    '(what|which) (places )?(have i|did i|do i have) saved?',
  ]),
  ...defineRules('list_recent_places', [
    `${ASK}${DETERMINER}(recents|recent (places|destinations))`,
  ]),
  ...defineRules('save_place', [
    `save|${SAVE} ${REFERENCE}( for later)?${AS_LABEL}`,
    `save as (my (?=(home|work)$))?(?<label>.+)`,
    `(${SAVE}|add|put) ${DESTINATION} (to|in) ${SAVED_LIST}${AS_LABEL}`,
    `set ${REFERENCE} as (my )?(?<label>home|work)`,
  ]),
  ...defineRules(
    'annotate_place',
    [`(${DELETE}|clear) ${DETERMINER}note (from|for|on|of) ${DESTINATION}`],
    { note: '' }
  ),
  ...defineRules('annotate_place', [
    `${ADD_NOTE}( (to|for|on) ${DESTINATION})?? ${SAYING} (?<note>.+)`,
  ]),
  ...defineRules('delete_place', [
    `${DELETE} ${DESTINATION} from ${SAVED_LIST}`,
    `${DELETE} ${REFERENCE}`,
    `${DELETE} ${SAVED_PLACE}( ${DESTINATION})?`,
  ]),
  ...defineRules('rename_place', [
    `(call|name|label) (?<destination>it|(this|that) place) (?<label>.+)`,
    `rename (${SAVED_PLACE} )?(?!.*(list|yourself) )${DESTINATION} (to|as) (?<label>.+)`,
  ]),
  ...defineRules('undo', [
    'undo( it| that)?|(bring|put) it back|restore (it|that)',
  ]),
];

export const LOOSE_SAVED_PLACE_RULES = [
  ...defineRules('save_place', [`(save|bookmark) ${SHORT_NAME}${AS_LABEL}`]),
  ...defineRules('annotate_place', [
    `${ADD_NOTE}( (to|for|on) ${DESTINATION})?`,
    `annotate ${SHORT_NAME}`,
  ]),
  ...defineRules('rename_place', [
    `(rename|change the name of)( ${SHORT_NAME})?( to (?<label>.+))?`,
  ]),
  ...defineRules('delete_place', [`${DELETE} (?!.* (from|off) )${SHORT_NAME}`]),
  ...defineRules('share_place', [`share (?!.* with )${SHORT_NAME}`]),
];
