// Compares the walk to a stop with the planned departure from it.

import { hasGuidancePrecedence } from '../../../domain/guidance/guidancePrecedence';
import { getRemainingWalk } from '../../../domain/guidance/upcoming';
import {
  formatConnection,
  isConnectionAtRisk,
  type Connection,
} from '../../../domain/routes/formatConnection';
import { tickReceived } from '../../core/device/slice';
import { selectFormatContext } from '../../core/settings/slice';
import { selectIsQuiet, selectIsSpeaking } from '../../core/speech/slice';
import { speakText } from '../../core/speech/thunks';
import { selectGuidance } from '../../features/guidance/slice';
import {
  journeyStarted,
  selectCurrentLeg,
  selectIsJourneyActive,
  selectJourney,
  selectNextLeg,
} from '../../features/journey/slice';
import type { ListenerContext, RootState } from '../../types';

/** Returns null unless the current leg is a walk to a ride. */
export function selectConnection(
  state: RootState,
  wallTimeMs: number
): Connection | null {
  const ride = selectNextLeg(state);
  const guidance = selectGuidance(state);
  if (
    selectCurrentLeg(state)?.type !== 'walk' ||
    ride?.type !== 'ride' ||
    !guidance
  )
    return null;
  const { legs, legIndex } = selectJourney(state);
  return {
    walkEndMs: wallTimeMs + getRemainingWalk(guidance).durationSec * 1000,
    ride,
    legsAfterRide: legs.slice(legIndex + 2),
  };
}

/** The warning is deferred near a turn or crossing, and during other speech. */
function selectCanWarn(state: RootState): boolean {
  const guidance = selectGuidance(state);
  return (
    selectIsJourneyActive(state) &&
    !selectIsSpeaking(state) &&
    !selectIsQuiet(state) &&
    guidance !== null &&
    !hasGuidancePrecedence(guidance)
  );
}

/** Warns once per ride of a journey. */
export function warnOfConnectionAtRisk({
  dispatch,
  getState,
  startListening,
  t,
}: ListenerContext): void {
  let warnedTripId: string | null = null;

  startListening({
    actionCreator: journeyStarted,
    effect: () => {
      warnedTripId = null;
    },
  });

  startListening({
    actionCreator: tickReceived,
    effect: ({ payload: { wallTimeMs } }) => {
      const connection = selectConnection(getState(), wallTimeMs);
      if (!connection || !isConnectionAtRisk(connection)) return;
      const { tripId } = connection.ride.trip;
      if (tripId === warnedTripId || !selectCanWarn(getState())) return;
      warnedTripId = tripId;
      const text = formatConnection(
        connection,
        selectFormatContext(getState(), t)
      );
      dispatch(speakText({ text, priority: 'status' }));
    },
  });
}
