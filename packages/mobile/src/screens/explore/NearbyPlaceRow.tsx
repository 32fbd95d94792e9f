import type { Coordinates, Place } from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Navigation from 'lucide-react-native/icons/navigation';
import { FilledBookmarkIcon } from '../../components/icons/customIcons';
import { ListRow } from '../../components/ListRow';
import { joinSpokenParts } from '../../components/SpokenGroup';
import {
  formatNearbyPlaceDetails,
  formatSpokenNearbyPlace,
} from '../../domain/explore/formatNearbyPlace';
import { locatePlace } from '../../domain/explore/nearbyPlaces';
import { formatOpeningState } from '../../domain/places/formatHours';
import { useAppDispatch, useFormatContext } from '../../hooks/store';
import { useOpeningPeriod } from '../../hooks/store/usePlaceDetails';
import { useSavePlace } from '../../hooks/store/useSavePlace';
import { openPlace } from '../../store/features/placeDetails/thunks';
import { openRouteOptions } from '../../store/features/routeOptions/thunks';

export interface Viewpoint {
  origin: Coordinates;
  headingDeg: number | null;
}

export function NearbyPlaceRow({
  place,
  origin,
  headingDeg,
}: Viewpoint & { place: Place }) {
  const format = useFormatContext();
  const { t } = format;
  const dispatch = useAppDispatch();
  const { isSaved, onSave } = useSavePlace(place);
  const nearbyPlace = locatePlace(place, origin);
  const period = useOpeningPeriod(place);
  const closedLabel =
    period?.state === 'closed' ? formatOpeningState(period, format) : undefined;

  return (
    <ListRow
      title={place.name}
      subtitle={formatNearbyPlaceDetails(
        nearbyPlace,
        headingDeg,
        format,
        closedLabel
      )}
      spokenLabel={joinSpokenParts([
        formatSpokenNearbyPlace(nearbyPlace, headingDeg, format),
        closedLabel,
      ])}
      onPress={() => dispatch(openPlace(place))}
      actions={[
        {
          label: t('explore.navigate'),
          icon: Navigation,
          onPress: () => void dispatch(openRouteOptions(place)),
        },
        {
          label: t(isSaved ? 'explore.saved' : 'common.save'),
          icon: isSaved ? FilledBookmarkIcon : Bookmark,
          onPress: onSave,
        },
      ]}
    />
  );
}
