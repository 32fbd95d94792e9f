import type { Coordinates, Place } from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Navigation from 'lucide-react-native/icons/navigation';
import { FilledBookmarkIcon } from '../../components/icons/customIcons';
import { ListRow } from '../../components/ListRow';
import {
  formatNearbyPlaceDetails,
  formatSpokenNearbyPlace,
} from '../../domain/explore/formatNearbyPlace';
import { locatePlace } from '../../domain/explore/nearbyPlaces';
import { useAppDispatch, useFormatContext } from '../../hooks/store';
import { useSavePlace } from '../../hooks/store/useSavePlace';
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

  return (
    <ListRow
      title={place.name}
      subtitle={formatNearbyPlaceDetails(nearbyPlace, headingDeg, format)}
      spokenLabel={formatSpokenNearbyPlace(nearbyPlace, headingDeg, format)}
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
