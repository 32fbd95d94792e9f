import { getSpokenStopName } from '@shoreline/shared';
import { getBoardingCall, isWaiting } from '../../../../domain/ride/selectors';
import { joinSentences } from '../../../../domain/speech/speechText';
import {
  formatNumberedStep,
  formatSpokenStep,
} from '../../../../domain/station/formatSteps';
import {
  isBackwardCommand,
  isFinished,
} from '../../../../domain/station/stationMachine';
import type {
  StationCommand,
  StationState,
} from '../../../../domain/station/types';
import {
  formatSpokenStopFacts,
  listStopEquipment,
} from '../../../../domain/transit/formatStopFacts';
import { formatSpokenStop } from '../../../../domain/transit/formatStops';
import type { Answer } from '../../../../domain/voice/types';
import { selectActiveRide } from '../../../features/ride/slice';
import { loadStops } from '../../../features/transit/thunks';
import { selectNextLeg } from '../../../features/journey/slice';
import { listRiddenCalls } from '../../../../domain/routes/rideTiming';
import {
  selectCanReopenSteps,
  selectResumableStation,
  sendStationCommand,
} from '../../journey/stationSteps';
import {
  requireData,
  requireFix,
  type IntentHandlers,
  type Turn,
} from '../turn';

/** `command` speaks its own outcome. */
export function runStationCommand(
  command: StationCommand,
  { dispatch, getState, t }: Turn
): Answer | null {
  const station = selectResumableStation(getState());
  const isAvailable = isBackwardCommand(command)
    ? selectCanReopenSteps(getState())
    : station && !isFinished(station);
  if (!isAvailable)
    return { failure: 'unavailable', text: t('station.speech.notInStation') };
  dispatch(sendStationCommand(command));
  return null;
}

/** Gives the current step and the one after it, without advancing. */
export function describeStationSteps(
  station: StationState,
  { format, t }: Turn
): Answer {
  const { path, stepIndex } = station;
  return {
    text: joinSentences([
      formatNumberedStep(station, stepIndex, format),
      stepIndex + 1 < path.steps.length &&
        t('station.speech.upcoming', {
          step: formatSpokenStep(station, stepIndex + 1, format),
        }),
    ]),
  };
}

export function describeStationLocation(
  station: StationState,
  { format, t }: Turn
): Answer {
  return {
    text: joinSentences([
      t('station.speech.location', {
        name: getSpokenStopName(station.path.station),
      }),
      formatNumberedStep(station, station.stepIndex, format),
    ]),
  };
}

/** Returns the stop at which the journey boards next, or else the nearest stop on the street. */
async function findDescribedStop(turn: Turn) {
  const ride = selectActiveRide(turn.getState());
  const nextLeg = selectNextLeg(turn.getState());
  const call = ride
    ? isWaiting(ride) && getBoardingCall(ride)
    : nextLeg?.type === 'ride' && listRiddenCalls(nextLeg)[0];
  if (call) return { label: getSpokenStopName(call), facts: call.facts };
  const { stops } = await requireData(turn, loadStops(await requireFix(turn)));
  const stop = stops.find(({ facts }) => facts);
  return (
    stop && { label: formatSpokenStop(stop, turn.format), facts: stop.facts }
  );
}

async function describeStop(turn: Turn): Promise<Answer> {
  const { format, t } = turn;
  const stop = await findDescribedStop(turn);
  if (!stop) return { failure: 'unavailable', text: t('transit.facts.noStop') };
  const { label, facts = {} } = stop;
  const hasEquipment = listStopEquipment(facts, format).length > 0;
  const formatText = (isWritten: boolean) =>
    joinSentences([
      label,
      formatSpokenStopFacts(facts, { ...format, isWritten }),
      t(`transit.facts.${hasEquipment ? 'nothingElse' : 'noEquipment'}`),
    ]);
  return { text: formatText(false), writtenText: formatText(true) };
}

export const stationHandlers = {
  previous_step: {
    slots: ['value'],
    handle: ({ slots }, turn) =>
      runStationCommand(
        slots.value === 'station' ? 'reopened' : 'previousRequested',
        turn
      ),
  },
  end_station_steps: {
    slots: ['value'],
    handle: ({ slots }, turn) => {
      const station = selectResumableStation(turn.getState());
      const goal = station?.path.type === 'leave' ? 'exit' : 'platform';
      // "I'm on the platform" is also true at the start of the way out.
      return station && !isFinished(station) && slots.value !== goal
        ? describeStationSteps(station, turn)
        : runStationCommand('endReported', turn);
    },
  },
  describe_stop: { handle: (_request, turn) => describeStop(turn) },
} satisfies IntentHandlers;
