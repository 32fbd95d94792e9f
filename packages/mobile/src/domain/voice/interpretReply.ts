// Interprets a command as a reply to the previous answer.

import {
  getDistanceM,
  parseNameReply,
  type Coordinates,
  type VoiceCommand,
  type VoiceIntent,
} from '@shoreline/shared';
import { getItemAtOrdinal, listOfferedChoices } from './dialogue';
import { filterByName, filterByStopName } from './names';
import { omitSlots } from './slots';
import type { Answer, Choice, DialogueContext, VoiceRequest } from './types';

/** These keep their meaning when the question asked for free text. */
const ESCAPE_INTENTS: VoiceIntent[] = [
  'stop',
  'dismiss',
  'no',
  'pause',
  'repeat',
  'where_am_i',
  'help',
];
/** A bare name can resolve to any of these: "Hospital", "going to Central", "Red Line". */
const NAME_INTENTS: VoiceIntent[] = [
  'unknown',
  'nearby',
  'navigate_to',
  'next_departure',
];

/** Repeating a command confirms it, but "cancel" withdraws the question "End the journey?". */
function findConfirmedRequest(
  { intent, slots }: VoiceCommand,
  { choices, question }: Answer
): VoiceRequest | undefined {
  const confirmation = question?.confirmation;
  if (intent === 'no') return question?.refusal;
  if (intent === 'yes')
    return (
      confirmation ??
      (question && choices?.length === 1 ? choices[0].request : undefined)
    );
  if (intent !== confirmation?.intent || !confirmation.isConfirmed)
    return undefined;
  const isRepetition =
    intent === 'stop'
      ? slots.value !== 'request'
      : Object.keys(slots).length === 0;
  return isRepetition ? confirmation : undefined;
}

/** Returns undefined when the user or one of `choices` has no position. */
function findNearestChoice(
  choices: Choice[],
  position: Coordinates | null
): Choice | undefined {
  const distancesM = choices.map(({ point, request }) => {
    const target = point ?? request.place ?? request.departures?.current.stop;
    return target && position ? getDistanceM(position, target) : NaN;
  });
  return choices[distancesM.indexOf(Math.min(...distancesM))];
}

function resolveOrdinal(
  { intent, slots }: VoiceCommand,
  ordinal: number,
  { answer, placeList }: DialogueContext,
  position: Coordinates | null
): VoiceRequest | undefined {
  if (slots.value === 'route') return undefined;
  const list = answer?.choices ? answer : placeList;
  const choice = slots.isNearest
    ? findNearestChoice(list?.choices ?? [], list?.center ?? position)
    : getItemAtOrdinal(listOfferedChoices(list), ordinal);
  if (intent === 'choose' && answer?.choices) return choice?.request;
  const place = choice?.request.place;
  return (
    place && {
      intent: intent === 'choose' ? 'navigate_to' : intent,
      slots: omitSlots(slots, ['ordinal', 'isNearest']),
      place,
    }
  );
}

function chooseAmong(choices: Choice[]): VoiceRequest | undefined {
  return choices.length > 1
    ? { intent: 'choose', slots: {}, choices }
    : choices.at(0)?.request;
}

function resolveName(
  { intent, slots }: VoiceCommand,
  transcript: string,
  { choices = [], question }: Answer
): VoiceRequest | undefined {
  const dictation = question?.dictation;
  const replySlots = parseNameReply(
    transcript,
    choices.map(({ title }) => title)
  );
  const isRouteRequest =
    intent === 'navigate_to' && dictation?.slotName !== 'stop';
  const {
    destination: name = '',
    category,
    ...qualifiers
  } = isRouteRequest ? slots : replySlots;
  // "Take me to a pharmacy" is a new request, also when a listed name contains "Pharmacy".
  if (isRouteRequest && (category || !choices[0]?.request.place))
    return undefined;

  const matches = filterByStopName(choices, name, ({ title }) => title).map(
    ({ request, ...choice }) => ({
      ...choice,
      request: isRouteRequest
        ? { intent, slots, place: request.place }
        : { ...request, slots: { ...request.slots, ...qualifiers } },
    })
  );
  if (matches.length > 0) return chooseAmong(matches);

  const isBareName = intent === 'unknown' || slots.query === name;
  if (!dictation || !isBareName) return undefined;
  const { request, slotName } = dictation;
  const nameSlots =
    slotName === 'destination' ? replySlots : { ...qualifiers, stop: name };
  return { ...request, slots: { ...request.slots, ...nameSlots } };
}

/** Returns undefined unless `hour` is 1 to 12. */
function addHour(request: VoiceRequest, hour = 0): VoiceRequest | undefined {
  if (hour < 1 || hour > 12) return undefined;
  const time = `${String(hour % 12).padStart(2, '0')}:00`;
  return {
    ...request,
    slots: { ...request.slots, time, isTimeAmbiguous: true },
  };
}

/** A suggestion must not choose or confirm anything, and "I meant Central" names a choice. */
function canOnlyBeName({ intent, slots }: VoiceCommand): boolean {
  return Boolean(
    slots.suggestion ?? (intent === 'refine' && slots.destination)
  );
}

/** Returns the request that `parsedCommand` makes in `context`, or undefined when it is independent of it. */
export function interpretReply(
  parsedCommand: VoiceCommand,
  transcript: string,
  context: DialogueContext,
  position: Coordinates | null
): VoiceRequest | undefined {
  const command: VoiceCommand = canOnlyBeName(parsedCommand)
    ? { intent: 'unknown', slots: {} }
    : parsedCommand;
  const { intent, slots } = command;
  const { answer } = context;
  const { request, slotName } = answer?.question?.dictation ?? {};
  if (request && (slotName === 'label' || slotName === 'note'))
    return ESCAPE_INTENTS.includes(intent)
      ? undefined
      : { ...request, slots: { ...request.slots, [slotName]: transcript } };
  // A bare number parses as a position in a list. Any other time is a refinement.
  if (request && slotName === 'time')
    return intent === 'choose' ? addHour(request, slots.ordinal) : undefined;
  // "Get off at the last stop" completes the ride that the question is about.
  if (slotName === 'stop' && intent === request?.intent && !slots.line)
    return { ...request, slots };

  if (slots.ordinal !== undefined)
    return resolveOrdinal(command, slots.ordinal, context, position);
  if (!answer) return undefined;
  // "The one on Baker Street" refers to what was said about a choice.
  if (intent === 'choose' && slots.destination)
    return chooseAmong(
      filterByName(
        listOfferedChoices(answer),
        slots.destination,
        choice => `${choice.spokenText} ${choice.request.place?.address ?? ''}`
      )
    );
  if (NAME_INTENTS.includes(intent))
    return resolveName(command, transcript, answer);
  // An "OK" that can acknowledge a later announcement makes the assistant ask again.
  return context.isAnswerStale
    ? undefined
    : findConfirmedRequest(command, answer);
}
