import type { Place } from '@shoreline/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { FEATURE_ICONS } from '../../components/icons/routeIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import {
  formatContact,
  formatEntrance,
} from '../../domain/places/formatPlaces';
import { joinSentences } from '../../domain/speech/speechText';
import {
  usePlaceDetails,
  usePlaceDetailsRequest,
} from '../../hooks/store/usePlaceDetails';
import type { RequestErrorCode } from '../../services/RequestError';
import { OpeningHoursRow, type WeekExpansion } from './OpeningHoursRow';
import { CONTACTS } from './PlaceActions';

function DetailsError({
  errorCode,
  onRetry,
}: {
  errorCode: RequestErrorCode;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  if (errorCode === 'not_found')
    return (
      <Banner
        isAnnounced
        title={t('place.loadFailed.removed')}
        message={t('place.loadFailed.removedMessage')}
      />
    );
  return errorCode === 'offline' ? (
    <Banner
      isAnnounced
      icon={WifiOff}
      title={t('common.offline')}
      message={t('place.loadFailed.offline')}
      action={action}
    />
  ) : (
    <Banner
      isAnnounced
      tone="danger"
      title={t('place.loadFailed.title')}
      action={action}
    />
  );
}

export function PlaceFacts({
  place,
  ...weekExpansion
}: WeekExpansion & { place: Place }) {
  const { t } = useTranslation();
  const { details, context } = usePlaceDetails(place);
  const { errorCode, reloadDetails } = usePlaceDetailsRequest(place.id);
  const isArea =
    place.category === 'street' || place.category === 'neighborhood';
  const canHaveHours = !isArea && place.category !== 'address';
  const address =
    place.address || (canHaveHours ? t('place.noAddress') : place.name);

  return (
    <>
      {!details && errorCode && (
        <DetailsError errorCode={errorCode} onRetry={reloadDetails} />
      )}
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={address}
          subtitle={
            details?.crossStreetName &&
            t('place.nearCorner', { name: details.crossStreetName })
          }
        />
        {details && !isArea && (
          <ListRow
            icon={FEATURE_ICONS.entrance}
            {...formatEntrance(details, t)}
          />
        )}
        {details && canHaveHours && (
          <OpeningHoursRow
            details={details}
            context={context}
            {...weekExpansion}
          />
        )}
      </ListGroup>
      {!details && !errorCode && <SkeletonRows rowCount={2} />}
      {details?.schedule && (
        <AppText variant="secondary">
          {joinSentences([
            details.schedule.dependsOnHolidays && t('place.hours.holidays'),
            t('place.hours.source'),
          ])}
        </AppText>
      )}
      <ListGroup>
        {CONTACTS.map(({ type, icon }) => {
          const value = details?.[type];
          return value ? (
            <ListRow
              key={type}
              icon={icon}
              title={t(`place.contacts.${type}`)}
              subtitle={formatContact(type, value)}
            />
          ) : null;
        })}
      </ListGroup>
    </>
  );
}
