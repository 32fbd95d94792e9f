import {
  createHoursContext,
  formatSpokenStatus,
} from '../../../domain/places/formatHours';
import { findPeriod } from '../../../domain/places/openingStatus';
import { formatArrivalNotes } from '../../../domain/savedPlaces/formatSavedPlace';
import { ARRIVAL_KEY_PREFIX } from '../../../domain/guidance/prompts/arrivalPrompts';
import { formatUnguidedEnd } from '../../../domain/transit/formatRideNotices';
import { selectFormatContext } from '../../core/settings/slice';
import { speakText } from '../../core/speech/thunks';
import {
  journeyArrived,
  journeyStarted,
  selectJourney,
  selectUnguidedEndLeg,
} from '../../features/journey/slice';
import { selectPlaceDetails } from '../../features/placeDetails/slice';
import { selectSavedPlaceByPlaceId } from '../../features/savedPlaces/slice';
import { queueChange } from '../../features/sync/thunks';
import type { AppThunk, ListenerContext } from '../../types';

/** Exceeds the duration of the arrival announcement at the lowest speech rate. */
const NOTE_TTL_MS = 60_000;

function announceClosedDestination(): AppThunk {
  return (dispatch, getState, { platform, t }) => {
    const { destination } = selectJourney(getState());
    const details = selectPlaceDetails(getState(), destination);
    const wallTimeMs = platform.clock.getWallTimeMs();
    const period = findPeriod(details?.schedule, wallTimeMs);
    if (!destination || period?.state !== 'closed') return;
    const context = createHoursContext(
      details,
      wallTimeMs,
      selectFormatContext(getState(), t)
    );
    dispatch(
      speakText({
        text: formatSpokenStatus(destination, period, wallTimeMs, context),
        priority: 'answer',
        key: `${ARRIVAL_KEY_PREFIX}closed`,
        ttlMs: NOTE_TTL_MS,
      })
    );
  };
}

export function startDestinationListeners({
  dispatch,
  getState,
  startListening,
  t,
}: ListenerContext): void {
  startListening({
    actionCreator: journeyStarted,
    effect: ({ payload: { destination } }) => {
      if (!destination) return;
      // `destination.name` can be a label, which must not outlive its saved place.
      const savedPlace = selectSavedPlaceByPlaceId(getState(), destination.id);
      dispatch(
        queueChange({
          type: 'addRecent',
          place: savedPlace?.place ?? destination,
        })
      );
    },
  });
  startListening({
    actionCreator: journeyArrived,
    effect: () => {
      dispatch(announceClosedDestination());
      const leg = selectUnguidedEndLeg(getState());
      const text =
        leg && formatUnguidedEnd(leg, selectFormatContext(getState(), t));
      if (!text) return;
      dispatch(
        speakText({
          text,
          priority: 'answer',
          key: `${ARRIVAL_KEY_PREFIX}unguided`,
          ttlMs: NOTE_TTL_MS,
        })
      );
    },
  });
  startListening({
    actionCreator: journeyArrived,
    effect: () => {
      const { destination } = selectJourney(getState());
      const savedPlace =
        destination && selectSavedPlaceByPlaceId(getState(), destination.id);
      if (!savedPlace?.note) return;
      dispatch(
        speakText({
          text: formatArrivalNotes(savedPlace, t),
          priority: 'answer',
          key: `${ARRIVAL_KEY_PREFIX}note`,
          ttlMs: NOTE_TTL_MS,
        })
      );
    },
  });
}
