// Interprets an utterance in the light of the previous answer.

import {
  normalizeSearchText,
  parseVoiceCommand,
  type VoiceCommand,
  type VoiceIntent,
} from '@shoreline/shared';
import { filterByStopName } from './names';
import type {
  Answer,
  Choice,
  DialogueContext,
  Question,
  VoiceRequest,
} from './types';

/** More spoken options than this are hard to remember. */
export const CHOICE_PAGE_SIZE = 3;
const CONTEXT_TTL_MS = 3 * 60_000;
/** A later "OK" is unlikely to be meant for the question. */
const DESTRUCTIVE_QUESTION_TTL_MS = 30_000;
const DESTRUCTIVE_INTENTS: VoiceIntent[] = [
  'stop',
  'follow_departure',
  'delete_place',
  'unpair_cane',
];

export const EMPTY_CONTEXT: DialogueContext = {
  answer: null,
  place: null,
  departures: null,
  deletedPlace: null,
  updatedAtMs: 0,
};

/** These keep their meaning when the question asked for free text. */
const ESCAPE_INTENTS: VoiceIntent[] = [
  'stop',
  'dismiss',
  'no',
  'repeat',
  'help',
];
/** A bare name can resolve to any of these: "Hospital", "to Central", "Red Line". */
const NAME_INTENTS: VoiceIntent[] = [
  'unknown',
  'nearby',
  'navigate_to',
  'next_departure',
];

export function getCurrentContext(
  context: DialogueContext,
  nowMs: number
): DialogueContext {
  const { updatedAtMs } = context;
  if (nowMs - updatedAtMs >= CONTEXT_TTL_MS) return EMPTY_CONTEXT;
  const pendingIntent = context.answer?.question?.confirmation?.intent;
  const isExpired =
    pendingIntent &&
    DESTRUCTIVE_INTENTS.includes(pendingIntent) &&
    nowMs - updatedAtMs >= DESTRUCTIVE_QUESTION_TTL_MS;
  return isExpired ? { ...context, answer: null } : context;
}

export function listOfferedChoices(answer: Answer | null): Choice[] {
  return answer?.choices?.slice(0, CHOICE_PAGE_SIZE) ?? [];
}

/** `ordinal` is 1-based, and -1 is the last item. */
export function getItemAtOrdinal<Item>(
  items: Item[],
  ordinal: number
): Item | undefined {
  return items[ordinal === -1 ? items.length - 1 : ordinal - 1];
}

/** Reads a reply such as "to the library, please" as the end of a request. */
export function parseDestinationReply(transcript: string): VoiceCommand {
  return parseVoiceCommand(
    `take me to ${normalizeSearchText(transcript).replace(/^(to|at) /, '')}`
  );
}

function completeDictation(
  { request, slotName }: NonNullable<Question['dictation']>,
  { intent, slots }: VoiceCommand,
  transcript: string
): VoiceRequest | null {
  if (ESCAPE_INTENTS.includes(intent)) return null;
  if (slotName !== 'destination')
    return { ...request, slots: { ...request.slots, [slotName]: transcript } };

  const replySlots = parseDestinationReply(transcript).slots;
  const isBareName =
    intent === 'unknown' ||
    (intent === 'nearby' && slots.query === replySlots.destination);
  return isBareName ? { ...request, slots: replySlots } : null;
}

function findNamedChoice(
  choices: Choice[],
  { intent, slots }: VoiceCommand,
  transcript: string
): Choice | undefined {
  if (!NAME_INTENTS.includes(intent)) return undefined;
  // "Take me to a pharmacy" is a new request, also when a listed name contains "Pharmacy".
  if (intent === 'navigate_to' && slots.category) return undefined;
  const { destination = '' } =
    intent === 'navigate_to' ? slots : parseDestinationReply(transcript).slots;
  return filterByStopName(choices, destination, choice => choice.title)[0];
}

/** "Start" confirms "Start this route?", but "cancel" must not confirm "End the journey?". */
function isConfirmation(
  { intent, slots }: VoiceCommand,
  transcript: string,
  confirmation: VoiceRequest
): boolean {
  if (intent !== confirmation.intent) return intent === 'yes';
  return intent === 'stop'
    ? slots.value === 'journey' || /^(yes|yeah|end)\b/i.test(transcript)
    : Object.keys(slots).length === 0;
}

/** Returns the request that `command` makes as a reply to `answer`, or null when it stands by itself. */
export function interpretReply(
  command: VoiceCommand,
  transcript: string,
  answer: Answer | null
): VoiceRequest | null {
  const { question, choices = [] } = answer ?? {};
  const { intent, slots } = command;
  if (question?.dictation)
    return completeDictation(question.dictation, command, transcript);

  if (
    question?.confirmation &&
    isConfirmation(command, transcript, question.confirmation)
  )
    return question.confirmation;

  const choice =
    slots.ordinal === undefined
      ? findNamedChoice(choices, command, transcript)
      : getItemAtOrdinal(listOfferedChoices(answer), slots.ordinal);
  if (!choice) return null;
  return intent === 'choose' || slots.ordinal === undefined
    ? choice.request
    : { ...command, place: choice.request.place };
}
