import {
  createLocationPlace,
  formatDegrees,
  type LocationError,
  type SharedLocation,
} from '@shoreline/shared';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { joinSpokenParts } from '../../../components/SpokenGroup';
import { useAppDispatch } from '../../../hooks/store';
import { useDeferredAnnouncement } from '../../../hooks/useAnnouncement';
import type { RequestOutcome } from '../../../store/core/remoteResult';
import { lookUpAddress } from '../../../store/features/search/thunks';
import { PlaceList } from './PlaceList';
import { DEBOUNCE_DELAY_MS } from './usePlaceSearch';

/** Says why pasted text gave no point. `query` is the rest of the text, which is searched for instead. */
export function LocationErrorNotice({
  error,
  query,
}: {
  error: LocationError;
  query: string;
}) {
  const { t } = useTranslation();
  const title = t(`place.sharing.errors.${error}.title`);
  const message =
    query && error === 'noCoordinates'
      ? t('place.sharing.searchingInstead', { query })
      : t(`place.sharing.errors.${error}.message`);
  useDeferredAnnouncement(joinSpokenParts([title, message]));

  const Notice = query ? Banner : EmptyState;
  return (
    <Notice tone="warning" icon={Link2Off} title={title} message={message} />
  );
}

/** Returns null until the lookup has ended. */
function useAddress({ lat, lon }: SharedLocation) {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<RequestOutcome<string> | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => void dispatch(lookUpAddress({ lat, lon })).then(setOutcome),
      DEBOUNCE_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [dispatch, lat, lon]);
  return outcome;
}

/** The nearest address lets the user check the point before walking to it. */
export function SharedLocationResult({
  location,
}: {
  location: SharedLocation;
}) {
  const { t } = useTranslation();
  const outcome = useAddress(location);
  const heading = t('place.sharing.sharedLocation');
  const label = location.isMapCenter
    ? t('place.sharing.mapCenter.name')
    : location.name;
  const address =
    outcome?.data && t('place.sharing.near', { address: outcome.data });
  const place = createLocationPlace(location, {
    name: label || address || heading,
    address: address || formatDegrees(location).join(', '),
  });
  const warnings = [
    location.isMapCenter && ('mapCenter' as const),
    outcome?.errorCode === 'outside_coverage' && ('unmapped' as const),
  ].filter(name => name !== false);
  useDeferredAnnouncement(
    outcome &&
      joinSpokenParts([
        heading,
        label,
        address,
        ...warnings.map(name => t(`place.sharing.${name}.title`)),
      ])
  );

  return (
    <>
      {warnings.map(name => (
        <Banner
          key={name}
          icon={MapPinOff}
          title={t(`place.sharing.${name}.title`)}
          message={t(`place.sharing.${name}.message`)}
        />
      ))}
      <PlaceList heading={heading} places={[place]} />
    </>
  );
}
