import type { VoiceIntent, VoiceSlotName, VoiceSlots } from '@shoreline/shared';
import type { VoiceRequest } from './types';

export const PLACE_SLOTS: VoiceSlotName[] = [
  'destination',
  'category',
  'isNearest',
  'ordinal',
];
export const CLOCK_SLOTS: VoiceSlotName[] = [
  'time',
  'isTimeAmbiguous',
  'dayPeriod',
  'delayMinutes',
];
const DAY_SLOTS: VoiceSlotName[] = ['dayOffset', 'weekday', 'delayMinutes'];
export const ORIGIN_SLOTS: VoiceSlotName[] = ['origin', 'near', 'stop'];
const SERVICE_SLOTS: VoiceSlotName[] = ['line', 'mode', 'direction'];
export const TIME_SLOTS = [...CLOCK_SLOTS, ...DAY_SLOTS];
/** "Leaving at 8", "leave now" and "from here" only remove an earlier qualifier. */
const DEFAULT_SLOTS: VoiceSlots = {
  isArrivalTime: false,
  delayMinutes: 0,
  origin: 'here',
};
const NAME_SLOT_BY_INTENT: Partial<Record<VoiceIntent, VoiceSlotName>> = {
  nearby: 'query',
  follow_departure: 'stop',
};

export function listSlotNames(slots: VoiceSlots): VoiceSlotName[] {
  return (Object.keys(slots) as VoiceSlotName[]).filter(
    name => slots[name] !== undefined
  );
}

/** A `remark` can contain a qualifier, so only a command that takes no qualifier ignores it. */
export function listUnsupportedSlots(
  slots: VoiceSlots,
  supportedNames: VoiceSlotName[]
): VoiceSlotName[] {
  const takesQualifiers = supportedNames.some(name => name !== 'value');
  return listSlotNames(omitSlots(slots, ['suggestion'])).filter(
    name =>
      !supportedNames.includes(name) && (name !== 'remark' || takesQualifiers)
  );
}

export function hasAnySlot(slots: VoiceSlots, names: VoiceSlotName[]): boolean {
  return names.some(name => slots[name] !== undefined);
}

export function omitSlots(
  slots: VoiceSlots,
  names: VoiceSlotName[]
): VoiceSlots {
  return Object.fromEntries(
    listSlotNames(slots)
      .filter(name => !names.includes(name))
      .map(name => [name, slots[name]])
  );
}

/** A new time of day, day, origin or service replaces the previous one, and keeps the others. */
function mergeSlots(slots: VoiceSlots, changes: VoiceSlots): VoiceSlots {
  // "In the morning" completes "at 9".
  if (slots.isTimeAmbiguous && changes.dayPeriod && !changes.time)
    return { ...slots, ...changes };
  const replacedNames = [
    CLOCK_SLOTS,
    DAY_SLOTS,
    ORIGIN_SLOTS,
    SERVICE_SLOTS,
  ].filter(names => hasAnySlot(changes, names));
  const mergedSlots = { ...omitSlots(slots, replacedNames.flat()), ...changes };
  return omitSlots(
    mergedSlots,
    listSlotNames(DEFAULT_SLOTS).filter(
      name => mergedSlots[name] === DEFAULT_SLOTS[name]
    )
  );
}

/** Applies the slots of "what about tomorrow" or "I meant the library" to the previous search. */
function refineRequest(
  { anchors, boarding, departures, intent, place, slots }: VoiceRequest,
  { destination, ...changes }: VoiceSlots
): VoiceRequest {
  const nameSlot = NAME_SLOT_BY_INTENT[intent] ?? 'destination';
  return {
    boarding,
    departures: hasAnySlot(changes, SERVICE_SLOTS) ? undefined : departures,
    intent,
    anchors: hasAnySlot(changes, ORIGIN_SLOTS) ? undefined : anchors,
    place: destination ? undefined : place,
    slots: destination
      ? mergeSlots(
          omitSlots(slots, [
            ...PLACE_SLOTS,
            intent === 'follow_departure' ? 'isLastStop' : 'value',
          ]),
          {
            ...changes,
            [nameSlot]: destination,
          }
        )
      : mergeSlots(slots, changes),
  };
}

/** "What about the bus" changes a previous search for a departure or a route, and otherwise asks for a departure. */
export function resolveRefinement(
  request: VoiceRequest,
  previousRequest: VoiceRequest | null
): VoiceRequest {
  const { value, ...slots } = request.slots;
  if (request.intent === 'refine' && previousRequest)
    return refineRequest(previousRequest, slots);
  if (value !== 'refinement') return request;
  return previousRequest?.intent === 'next_departure' ||
    (previousRequest?.intent === 'navigate_to' && !slots.line)
    ? refineRequest(previousRequest, slots)
    : { ...request, slots };
}
