// What the user last heard, which gives "it", "there" and "the second one" their meaning.

import type { Place, VoiceCommand, VoiceIntent } from '@shoreline/shared';
import type { Answer, Choice, DialogueContext } from './types';

/** More spoken options than this are hard to remember. */
export const CHOICE_PAGE_SIZE = 3;
const CONTEXT_TTL_MS = 3 * 60_000;
/** A later "OK" is unlikely to be a reply to the question. */
const DESTRUCTIVE_QUESTION_TTL_MS = 30_000;
const DESTRUCTIVE_INTENTS: VoiceIntent[] = [
  'stop',
  'follow_departure',
  'delete_place',
  'unpair_cane',
];

export const EMPTY_CONTEXT: DialogueContext = {
  answer: null,
  isAnswerStale: false,
  request: null,
  place: null,
  placeList: null,
  departures: null,
  edits: [],
  updatedAtMs: 0,
};

/** `departures` does not expire, because the walk to the stop and the wait can take any time. */
export function getCurrentContext(
  context: DialogueContext,
  nowMs: number
): DialogueContext {
  const ageMs = nowMs - context.updatedAtMs;
  if (ageMs >= CONTEXT_TTL_MS)
    return { ...EMPTY_CONTEXT, departures: context.departures };
  const isExpired =
    ageMs >= DESTRUCTIVE_QUESTION_TTL_MS &&
    [context.answer, context.answer?.previousAnswer].some(answer =>
      DESTRUCTIVE_INTENTS.some(
        intent => intent === answer?.question?.confirmation?.intent
      )
    );
  return isExpired ? { ...context, answer: null } : context;
}

/** A question about a suggestion takes only these replies. Any other command belongs to the answer before it. */
export function getReplyContext(
  context: DialogueContext,
  { intent, slots }: VoiceCommand
): DialogueContext {
  const answer = context.answer?.previousAnswer;
  const isAboutSuggestion =
    ['yes', 'no', 'repeat'].includes(intent) ||
    (intent === 'pause' && slots.value === 'wait') ||
    (intent === 'stop' && slots.value === 'request');
  return answer === undefined || isAboutSuggestion
    ? context
    : { ...context, answer };
}

export function listOfferedChoices(answer: Answer | null): Choice[] {
  return answer?.choices?.slice(0, CHOICE_PAGE_SIZE) ?? [];
}

export function listOfferedPlaces(answer: Answer | null): Place[] {
  return listOfferedChoices(answer).flatMap(
    ({ request }) => request.place ?? []
  );
}

/** A list of places remains available until a place outside it becomes the subject. */
export function updateContext(
  context: DialogueContext,
  changes: Partial<DialogueContext>
): DialogueContext {
  const { answer } = changes;
  const nextContext = { ...context, ...changes };
  if (answer?.departures) nextContext.departures = answer.departures;
  if (answer?.isPlaceList)
    return { ...nextContext, placeList: answer, place: answer.place ?? null };

  const place = answer?.place ?? changes.place;
  if (place === undefined) return nextContext;
  const isListed = listOfferedPlaces(context.placeList).some(
    ({ id }) => id === place?.id
  );
  return {
    ...nextContext,
    place,
    placeList: isListed ? context.placeList : null,
  };
}

/** `ordinal` is 1-based, and -1 is the last item. */
export function getItemAtOrdinal<Item>(
  items: Item[],
  ordinal: number
): Item | undefined {
  return items[ordinal === -1 ? items.length - 1 : ordinal - 1];
}
