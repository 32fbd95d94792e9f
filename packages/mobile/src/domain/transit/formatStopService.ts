// What a passenger must do to make a vehicle stop. Each result is whole sentences, or null at a regular stop.

import {
  formatSpokenDuration,
  type Booking,
  type FormatContext,
  type StopCall,
} from '@shoreline/shared';
import { joinSentences } from '../speech/speechText';

function formatNoticePeriod(
  booking: Booking | undefined,
  { t }: FormatContext
) {
  if (booking?.noticeDays)
    return t('transit.booking.days', { count: booking.noticeDays });
  return booking?.noticeMinutes
    ? formatSpokenDuration(booking.noticeMinutes * 60, t)
    : null;
}

function formatBooking(
  heading: string,
  booking: Booking | undefined,
  context: FormatContext
): string {
  const { t } = context;
  const contact = booking?.phone ?? t('transit.booking.operator');
  const period = formatNoticePeriod(booking, context);
  return joinSentences([
    heading,
    period
      ? t('transit.booking.callAhead', { contact, period })
      : t('transit.booking.call', { contact }),
    booking?.message,
  ]);
}

export function formatPickupNotice(
  { pickupType, booking }: Pick<StopCall, 'pickupType' | 'booking'>,
  context: FormatContext
): string | null {
  const { t } = context;
  if (pickupType === 'request') return t('transit.pickup.request');
  return pickupType === 'phone'
    ? formatBooking(t('transit.pickup.phone'), booking, context)
    : null;
}

export function formatDropOffNotice(
  { dropOffType, booking }: Pick<StopCall, 'dropOffType' | 'booking'>,
  context: FormatContext
): string | null {
  const { t } = context;
  if (dropOffType === 'request') return t('transit.dropOff.request');
  return dropOffType === 'phone'
    ? formatBooking(t('transit.dropOff.phone'), booking, context)
    : null;
}
