import type { FormatContext } from '@shoreline/shared';
import {
  formatHeadlineTitle,
  formatRideHeadline,
  isPositionEstimated,
} from '../../../domain/ride/display';
import { isOnBoard } from '../../../domain/ride/selectors';
import type { NotificationContent } from '../../../platform/notifications';
import type { RootState } from '../../types';
import { selectRide } from './slice';

export function formatRideStatus(
  state: RootState,
  format: FormatContext
): NotificationContent | null {
  const ride = selectRide(state);
  if (!ride) return null;
  const headline = formatRideHeadline(ride, { ...state.device, format });
  const title = formatHeadlineTitle(headline);
  const isEstimate =
    isOnBoard(ride) && !ride.question && isPositionEstimated(ride);
  return {
    title: isEstimate ? format.t('ride.headline.estimate', { title }) : title,
    body: headline.detail,
  };
}
