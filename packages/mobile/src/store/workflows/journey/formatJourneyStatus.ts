import { formatWrittenDistance } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { formatStepTitle } from '../../../domain/station/formatSteps';
import type { NotificationContent } from '../../../platform/notifications';
import { selectFormatContext } from '../../core/settings/slice';
import { formatGuidanceStatus } from '../../features/guidance/formatGuidanceStatus';
import { selectCurrentLeg } from '../../features/journey/slice';
import { formatRideStatus } from '../../features/ride/formatRideStatus';
import type { RootState } from '../../types';
import { selectActiveStation } from './stationSteps';

/** Returns the two lines that the journey bar and the service notification show. */
export function formatJourneyStatus(
  state: RootState,
  t: TFunction
): NotificationContent {
  const format = selectFormatContext(state, t);
  const station = selectActiveStation(state);
  if (station) {
    const { path, stepIndex } = station;
    return {
      title: formatStepTitle(
        path.steps[stepIndex],
        format,
        formatWrittenDistance
      ),
      body: t(`station.heading.${path.type}`, { name: path.station.name }),
    };
  }
  const formatLegStatus =
    selectCurrentLeg(state)?.type === 'ride'
      ? formatRideStatus
      : formatGuidanceStatus;
  return (
    formatLegStatus(state, format) ?? {
      title: t('journey.inProgress'),
      body: '',
    }
  );
}
