import {
  formatDirection,
  formatSpokenDistance,
  formatWrittenDistance,
  getBearingDeg,
  getDistanceM,
  getSpokenStopName,
  type TransitStop,
} from '@shoreline/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RequestNotice } from '../../components/connected/RequestNotice';
import { TimeButton } from '../../components/connected/TimeButton';
import { Screen } from '../../components/Screen';
import { joinSpokenParts } from '../../components/SpokenGroup';
import { useAccessibility } from '../../context/AccessibilityContext';
import {
  getDeparturesKey,
  MAX_LIVE_AGE_MS,
  type DepartureTime,
} from '../../domain/transit/departures';
import { toStopDestination } from '../../domain/transit/stops';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import {
  useIsShown,
  useThrottledFix,
  useTime,
} from '../../hooks/store/useDeviceState';
import type { ScreenProps } from '../../navigation/types';
import {
  selectHeadingDeg,
  selectIsOnline,
} from '../../store/core/device/slice';
import { openRouteOptions } from '../../store/features/routeOptions/thunks';
import { selectDepartures } from '../../store/features/transit/slice';
import { loadDepartures } from '../../store/features/transit/thunks';
import { DepartureList } from './DepartureList';
import { StopFactsCard } from './StopFactsCard';

const REFRESH_INTERVAL_MS = 20_000;

/** Returns the distance and direction of `stop` as props of Screen. */
function useStopSubtitle(stop: TransitStop) {
  const format = useFormatContext();
  const fix = useThrottledFix();
  const direction = useAppSelector(
    state =>
      fix &&
      formatDirection(
        getBearingDeg(fix, stop),
        selectHeadingDeg(state),
        format.t
      )
  );
  if (!fix) return {};
  const distanceM = getDistanceM(fix, stop);
  return {
    subtitle: `${formatWrittenDistance(distanceM, format)} · ${direction}`,
    spokenSubtitle: joinSpokenParts([
      formatSpokenDistance(distanceM, format),
      direction,
    ]),
  };
}

function StopDepartures({
  gtfsId,
  time,
}: {
  gtfsId: string;
  time: DepartureTime | null;
}) {
  const dispatch = useAppDispatch();
  const { isScreenReaderEnabled } = useAccessibility();
  const isShown = useIsShown();
  const isOnline = useAppSelector(selectIsOnline);
  const refreshedAtMs = useTime(REFRESH_INTERVAL_MS).nowMs;
  const { result, errorCode } = useAppSelector(selectDepartures);

  useEffect(() => {
    if (isShown)
      void dispatch(loadDepartures(gtfsId, time, isScreenReaderEnabled));
  }, [
    dispatch,
    gtfsId,
    isOnline,
    isScreenReaderEnabled,
    isShown,
    refreshedAtMs,
    time,
  ]);

  // An outdated result is shown only when a reload fails.
  const shownResult =
    result?.query === getDeparturesKey(gtfsId, time) &&
    (errorCode || refreshedAtMs - result.fetchedAtMs <= MAX_LIVE_AGE_MS)
      ? result
      : null;
  return (
    <>
      <RequestNotice
        resultKind="departures"
        errorCode={errorCode}
        fetchedAtMs={shownResult?.fetchedAtMs}
        onRetry={() =>
          dispatch(loadDepartures(gtfsId, time, isScreenReaderEnabled))
        }
      />
      {shownResult && (
        <DepartureList
          {...shownResult.data}
          time={time}
          fetchedAtMs={shownResult.fetchedAtMs}
        />
      )}
    </>
  );
}

export function DeparturesScreen({
  navigation,
  route,
}: ScreenProps<'Departures'>) {
  const { stop, time = null } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const subtitleProps = useStopSubtitle(stop);
  // At large text the card would fill the screen, so it follows the departures.
  const { isLargeText } = useAccessibility();
  const factsCard = <StopFactsCard facts={stop.facts} />;

  return (
    <Screen
      title={stop.name}
      spokenTitle={getSpokenStopName(stop)}
      {...subtitleProps}
    >
      {!isLargeText && factsCard}
      <ButtonRow weights={time ? [2, 3] : [8, 7]} stacksWhenNarrow>
        <Button
          size="compact"
          variant="secondary"
          icon={Footprints}
          label={t('transit.departures.walk')}
          onPress={() => dispatch(openRouteOptions(toStopDestination(stop)))}
        />
        <TimeButton
          time={time}
          onPress={() => navigation.navigate('DepartureTime', { stop, time })}
        />
      </ButtonRow>
      <StopDepartures
        key={getDeparturesKey(stop.gtfsId, time)}
        gtfsId={stop.gtfsId}
        time={time}
      />
      {isLargeText && factsCard}
    </Screen>
  );
}
