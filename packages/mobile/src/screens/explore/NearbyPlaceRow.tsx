import type { Coordinates, Place } from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Navigation from 'lucide-react-native/icons/navigation';
import { ListRow } from '../../components/ListRow';
import {
  formatNearbyPlaceDetails,
  formatSpokenNearbyPlace,
} from '../../domain/explore/formatNearbyPlace';
import { locatePlace } from '../../domain/explore/nearbyPlaces';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import { useSavePlace } from '../../hooks/store/useSavePlace';
import { openRouteOptions } from '../../store/routeOptions/thunks';
import { selectSavedPlaceByPlaceId } from '../../store/savedPlaces/slice';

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
  const savePlace = useSavePlace();
  const isSaved = useAppSelector(
    state => selectSavedPlaceByPlaceId(state, place.id) !== null
  );
  const nearbyPlace = locatePlace(place, origin);
  const saveButton = isSaved
    ? ({
        label: t('explore.saved'),
        icon: BookmarkCheck,
        variant: 'solid',
      } as const)
    : { label: t('common.save'), icon: Bookmark };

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
        { ...saveButton, onPress: () => savePlace(place) },
      ]}
    />
  );
}
