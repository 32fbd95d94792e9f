// Starts each leg of a journey and transitions to the next.

import {
  formatSpokenDistance,
  type Place,
  type WalkingRoute,
} from '@shoreline/shared';
import { GUIDANCE_KEY_PREFIX } from '../../../domain/guidance/prompts/speechEffects';
import { listRiddenCalls } from '../../../domain/routes/rideTiming';
import { formatServiceName } from '../../../domain/transit/formatDepartures';
import { toStopDestination } from '../../../domain/transit/stops';
import { selectFormatContext } from '../../core/settings/slice';
import { speakText } from '../../core/speech/thunks';
import { selectGuidance } from '../../features/guidance/slice';
import { restoreGuidance, startGuidance } from '../../features/guidance/thunks';
import {
  journeyArrived,
  legAdvanced,
  selectCurrentLeg,
  selectJourney,
  selectNextLeg,
  type JourneyPlan,
} from '../../features/journey/slice';
import { rideCompleted, selectRide } from '../../features/ride/slice';
import { restoreRide, startRide } from '../../features/ride/thunks';
import type { AppThunk } from '../../types';
import { startAccessPath } from './stationSteps';

/** Returns the end of the walk at `legIndex`: the next boarding stop, or the journey's destination. */
function getWalkDestination(
  { legs, destination }: JourneyPlan,
  legIndex: number
): Place | null {
  const nextLeg = legs[legIndex + 1];
  if (nextLeg?.type !== 'ride') return destination;
  const [call] = listRiddenCalls(nextLeg);
  return toStopDestination({
    ...call,
    gtfsId: call.stopId,
    mode: nextLeg.trip.mode,
  });
}

/** Opens the screen of the current leg, or Arrival. */
export function showJourney(): AppThunk {
  return (_dispatch, getState, { navigator }) => {
    const { status, destination } = selectJourney(getState());
    if (status === 'arrived' && destination) navigator.replaceStack('Arrival');
    else if (selectCurrentLeg(getState())?.type === 'ride')
      navigator.replaceStack('RideTracking');
    else navigator.replaceStack('Guidance');
  };
}

/** Announces the destination of a walk before or after a ride. */
function announceWalk(route: WalkingRoute, { name }: Place): AppThunk {
  return (dispatch, getState, { t }) => {
    const nextLeg = selectNextLeg(getState());

    const format = selectFormatContext(getState(), t);
    const distance = formatSpokenDistance(route.distanceM, format);
    const text =
      nextLeg?.type === 'ride'
        ? t('journey.walkToRide', {
            distance,
            name,
            service: formatServiceName(nextLeg.trip, format),
          })
        : t('journey.walkAfterRide', { distance, name });
    dispatch(
      speakText({ text, priority: 'alert', key: `${GUIDANCE_KEY_PREFIX}leg` })
    );
  };
}

function startWalkLeg(route: WalkingRoute): AppThunk {
  return (dispatch, getState) => {
    const journey = selectJourney(getState());
    const destination = getWalkDestination(journey, journey.legIndex);
    if (!destination) return;
    if (journey.legs.length > 1) dispatch(announceWalk(route, destination));
    dispatch(
      startGuidance({
        route,
        destination,
        isFinalLeg: selectNextLeg(getState()) === null,
      })
    );
  };
}

export function startCurrentLeg(): AppThunk {
  return (dispatch, getState, { flushStorage }) => {
    const leg = selectCurrentLeg(getState());
    const nextLeg = selectNextLeg(getState());
    const { legIndex } = selectJourney(getState());
    const walkOrigin = nextLeg?.type === 'walk' ? nextLeg.route.origin : null;
    dispatch(showJourney());
    if (leg?.type === 'ride') {
      dispatch(startAccessPath(leg));
      dispatch(startRide({ leg, legIndex, walkOrigin }));
    }
    if (leg?.type === 'walk') dispatch(startWalkLeg(leg.route));
    void flushStorage();
  };
}

/** Slices are stored separately, so the state of the leg can be missing or belong to an earlier one. */
export function restoreCurrentLeg(): AppThunk {
  return (dispatch, getState) => {
    const isRide = selectCurrentLeg(getState())?.type === 'ride';
    const session = isRide
      ? selectRide(getState())
      : selectGuidance(getState());
    const hasArrived = session?.status === 'arrived';
    const isRideOfLeg =
      selectRide(getState())?.plan.legIndex ===
      selectJourney(getState()).legIndex;
    if (!session || (hasArrived && !isRideOfLeg)) {
      dispatch(startCurrentLeg());
      return;
    }
    dispatch(showJourney());
    if (hasArrived) dispatch(rideCompleted());
    else dispatch(isRide ? restoreRide() : restoreGuidance());
  };
}

export function completeCurrentLeg(): AppThunk {
  return (dispatch, getState, { flushStorage, platform }) => {
    if (selectNextLeg(getState())) {
      dispatch(legAdvanced());
      dispatch(startCurrentLeg());
      return;
    }
    dispatch(journeyArrived(platform.clock.getNowMs()));
    if (selectJourney(getState()).destination) dispatch(showJourney());
    void flushStorage();
  };
}
