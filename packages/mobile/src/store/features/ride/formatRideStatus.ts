import type { FormatContext } from '@shoreline/shared';
import { isOnBoard } from '../../../domain/ride/calls';
import {
  formatHeadlineTitle,
  formatRideHeadline,
} from '../../../domain/ride/formatHeadline';
import type { NotificationContent } from '../../../platform/notifications';
import { selectNowMs } from '../../core/device/slice';
import type { RootState } from '../../types';
import { selectRide } from './slice';

export function formatRideStatus(
  state: RootState,
  format: FormatContext
): NotificationContent | null {
  const ride = selectRide(state);
  if (!ride) return null;
  const headline = formatRideHeadline(ride, {
    nowMs: selectNowMs(state),
    format,
  });
  const title = formatHeadlineTitle(headline);
  const isEstimate = isOnBoard(ride) && ride.source === 'schedule';
  return {
    title: isEstimate ? format.t('ride.headline.estimate', { title }) : title,
    body: headline.detail,
  };
}
