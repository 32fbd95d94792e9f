import type { TFunction } from 'i18next';
import type { NotificationContent } from '../../platform/notifications';
import { formatGuidanceStatus } from '../guidance/formatGuidanceStatus';
import { formatRideStatus } from '../ride/formatRideStatus';
import { selectFormatContext } from '../settings/slice';
import type { RootState } from '../types';
import { selectCurrentLeg } from './slice';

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
