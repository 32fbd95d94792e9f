// What a ride asks when two readings fit the evidence.

import {
  getSpokenStopName,
  type FormatContext,
  type TransitLine,
} from '@shoreline/shared';
import { joinSentences } from '../speech/speechText';
import { formatServiceName } from '../transit/formatDepartures';
import type { RideCall } from './position/types';
import {
  findNearestCall,
  getDestinationCall,
  getRideOffsetM,
  isOnBoard,
  isSameStop,
} from './selectors';
import type { RideReport, RideState } from './types';

const MAX_SPOKEN_CHOICE_COUNT = 3;

export interface RideChoice {
  label: string;
  spokenLabel: string;
  line?: TransitLine;
  answer: RideReport;
}

export interface RideQuestion {
  type: 'vehicle' | 'alighting' | 'exitStop';
  title: string;
  /** It names the first choices. */
  spokenText: string;
  /** The most likely is first. */
  choices: RideChoice[];
}

/** Keeps the first of the items that sound the same. */
function omitDuplicateNames<Item>(
  items: Item[],
  getName: (item: Item) => string
) {
  const names = items.map(item => getName(item).toLowerCase());
  return items.filter((_item, index) => names.indexOf(names[index]) === index);
}

/** Returns the stops at which the user can be, nearest to the estimated position first. */
export function listPossibleStops(ride: RideState): RideCall[] {
  const offsetM = getRideOffsetM(ride);
  const calls = ride.trip.calls
    .slice(ride.boardingIndex)
    .sort(
      (first, second) =>
        Math.abs(first.offsetM - offsetM) - Math.abs(second.offsetM - offsetM)
    );
  return omitDuplicateNames(calls, getSpokenStopName);
}

function formatAlternatives(
  choices: RideChoice[],
  { t }: FormatContext
): string {
  const labels = choices
    .slice(0, MAX_SPOKEN_CHOICE_COUNT)
    .map(choice => choice.spokenLabel);
  if (choices.length > labels.length) labels.push(t('ride.question.another'));
  return labels.join(t('ride.question.separator'));
}

/** A walker far from the line has no offset, so only the nearest stop shows that they are beyond their own. */
function formatAlightingQuestion(
  ride: RideState,
  { t }: FormatContext
): string {
  const { trip, motion, plan } = ride;
  const call = motion && findNearestCall(trip.calls, motion.fix);
  const destination = getDestinationCall(ride);
  if (
    !call ||
    call.offsetM <= destination.offsetM ||
    !isSameStop(destination, plan.stop)
  )
    return t('ride.question.alighting.spoken');
  return t('ride.question.alighting.spokenPastStop', {
    name: getSpokenStopName(call),
    stopName: getSpokenStopName(destination),
  });
}

export function getRideQuestion(
  ride: RideState,
  format: FormatContext
): RideQuestion | null {
  const { t } = format;
  if (ride.status === 'alighted') {
    const choices = listPossibleStops(ride).map((call): RideChoice => ({
      label: call.name,
      spokenLabel: getSpokenStopName(call),
      answer: { type: 'stopReported', stopSequence: call.stopSequence },
    }));
    return {
      type: 'exitStop',
      title: t('ride.question.exitStop.title'),
      spokenText: t('ride.question.exitStop.spoken', {
        alternatives: formatAlternatives(choices, format),
      }),
      choices,
    };
  }
  if (!isOnBoard(ride) || !ride.question) return null;
  if (ride.question.type === 'alighting') {
    const createChoice = (label: string, answer: RideReport) => ({
      label,
      spokenLabel: label,
      answer,
    });
    return {
      type: 'alighting',
      title: t('ride.question.alighting.title'),
      spokenText: formatAlightingQuestion(ride, format),
      choices: [
        createChoice(t('ride.screen.gotOff'), {
          type: 'alightingReported',
        }),
        createChoice(t('ride.screen.gotOffDialog.cancel'), {
          type: 'boardingReported',
        }),
      ],
    };
  }
  const candidates = omitDuplicateNames(ride.question.candidates, ({ trip }) =>
    formatServiceName(trip, format)
  );
  const choices = candidates.map(({ trip }): RideChoice => ({
    label: t('ride.screen.to', { name: trip.headsign }),
    spokenLabel: formatServiceName(trip, format),
    line: trip,
    answer: { type: 'vehicleChosen', tripId: trip.tripId },
  }));
  return {
    type: 'vehicle',
    title: t('ride.question.vehicle.title'),
    spokenText: t('ride.question.vehicle.spoken', {
      alternatives: formatAlternatives(choices, format),
    }),
    choices,
  };
}

/** Returns an empty string when the ride has no question. */
export function formatSpokenQuestion(
  ride: RideState,
  format: FormatContext
): string {
  const question = getRideQuestion(ride, format);
  return question
    ? joinSentences([
        question.spokenText,
        format.t(`ride.question.${question.type}.instruction`),
      ])
    : '';
}
