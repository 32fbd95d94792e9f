import type { TFunction } from 'i18next';
import type { NotificationContent } from '../../../platform/notifications';
import { selectFormatContext } from '../../core/settings/slice';
import { formatGuidanceStatus } from '../../features/guidance/formatGuidanceStatus';
import { selectCurrentLeg } from '../../features/journey/slice';
import { formatRideStatus } from '../../features/ride/formatRideStatus';
import type { RootState } from '../../types';

/** Returns the two lines that the journey bar and the service notification show. */
export function formatJourneyStatus(
  state: RootState,
  t: TFunction
): NotificationContent {
  const formatLegStatus =
    selectCurrentLeg(state)?.type === 'ride'
      ? formatRideStatus
      : formatGuidanceStatus;
  return (
    formatLegStatus(state, selectFormatContext(state, t)) ?? {
      title: t('journey.inProgress'),
      body: '',
    }
  );
}
