import type { Booking } from '@shoreline/shared';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsFile } from './parseRows';

const BOOKING_RULES_FILE: GtfsFile = {
  name: 'booking_rules.txt',
  requiredColumns: ['booking_rule_id'],
  presence: 'supplementary',
};

export async function readBookingRules(
  archive: GtfsArchive
): Promise<Map<string, Booking>> {
  const bookingByRuleId = new Map<string, Booking>();
  await archive.readRows(BOOKING_RULES_FILE, row => {
    bookingByRuleId.set(row.getRequiredText('booking_rule_id'), {
      phone: row.getName('phone_number') || null,
      noticeMinutes: row.getOptionalInteger('prior_notice_duration_min'),
      noticeDays: row.getOptionalInteger('prior_notice_last_day'),
      message: row.getName('pickup_message') || row.getName('message') || null,
    });
  });
  return bookingByRuleId;
}
