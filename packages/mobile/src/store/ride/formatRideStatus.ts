import type { FormatContext } from '@shoreline/shared';
import type { NotificationContent } from '../../platform/notifications';
import type { RootState } from '../types';

export function formatRideStatus(
  _state: RootState,
  _context: FormatContext
): NotificationContent | null {
  return null;
}
