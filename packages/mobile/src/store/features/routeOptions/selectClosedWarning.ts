import type { TFunction } from 'i18next';
import {
  createHoursContext,
  formatClosedWarning,
} from '../../../domain/places/formatHours';
import { estimateArrivalMs } from '../../../domain/routes/tripPlan';
import { selectWallTimeMs } from '../../core/device/slice';
import { selectFormatContext } from '../../core/settings/slice';
import type { RootState } from '../../types';
import { selectPlaceDetails } from '../placeDetails/slice';
import { selectRouteOptions, selectSelectedRoute } from './slice';

/** Returns a warning when the selected route arrives while its destination is closed or about to close. */
export function selectClosedWarning(state: RootState, t: TFunction) {
  const details = selectPlaceDetails(
    state,
    selectRouteOptions(state).destination
  );
  const route = selectSelectedRoute(state);
  if (!details || !route) return null;
  const wallTimeMs = selectWallTimeMs(state);
  return formatClosedWarning(
    details,
    estimateArrivalMs(route, wallTimeMs),
    createHoursContext(details, wallTimeMs, selectFormatContext(state, t))
  );
}
