import { formatSpokenDuration } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { useTime } from '../../hooks/store/useDeviceState';
import type { RequestErrorCode } from '../../services/RequestError';
import { Banner } from '../Banner';
import { ErrorState } from '../ErrorState';
import { OfflineBanner } from '../OfflineBanner';
import { SkeletonRows } from '../SkeletonRows';

const AGE_INTERVAL_MS = 10_000;

interface RequestNoticeProps {
  resultKind: 'places' | 'stops' | 'departures';
  errorCode: RequestErrorCode | null;
  /** Undefined when the screen has no results to show. */
  fetchedAtMs?: number;
  onRetry: () => void;
}

/** Without results, it is the loading or error state. Above results, it gives their age after a failed refresh. */
export function RequestNotice({
  resultKind,
  errorCode,
  fetchedAtMs,
  onRetry,
}: RequestNoticeProps) {
  const { t } = useTranslation();
  const { nowMs } = useTime(AGE_INTERVAL_MS);
  const isOffline = errorCode === 'offline';

  if (fetchedAtMs === undefined) {
    return errorCode ? (
      <ErrorState isOffline={isOffline} onRetry={onRetry} />
    ) : (
      <SkeletonRows />
    );
  }
  if (!errorCode) return null;
  const ageMs = nowMs - fetchedAtMs;
  return isOffline ? (
    <OfflineBanner ageMs={ageMs} resultKind={resultKind} />
  ) : (
    <Banner
      tone="danger"
      title={t('transit.refreshFailed')}
      message={t(`common.offlineResults.${resultKind}`, {
        age: formatSpokenDuration(ageMs / 1000, t),
      })}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
