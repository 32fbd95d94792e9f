import {
  formatWrittenDistance,
  getDistanceM,
  type Place,
  type PlaceResult,
} from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { Keyboard } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CATEGORY_ICONS } from '../../../components/icons/categoryIcons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import {
  formatSpokenPlace,
  getDistinctAddress,
} from '../../../domain/places/formatPlaces';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../../hooks/store';
import { useSavePlace } from '../../../hooks/store/useSavePlace';
import { useAccessibility } from '../../../hooks/useAccessibility';
import { openRouteOptions } from '../../../store/routeOptions/thunks';
import { selectSavedPlaceByPlaceId } from '../../../store/savedPlaces/slice';
import { useThrottledFix } from '../../../hooks/store/useThrottledFix';

function PlaceRow({
  place,
  distanceM,
}: {
  place: Place;
  distanceM: number | null;
}) {
  const dispatch = useAppDispatch();
  const context = useFormatContext();
  const { t } = context;
  const { isLargeText } = useAccessibility();
  const savePlace = useSavePlace();
  const isSaved = useAppSelector(state =>
    Boolean(selectSavedPlaceByPlaceId(state, place.id))
  );
  const address = getDistinctAddress(place);

  function choosePlace() {
    Keyboard.dismiss();
    void dispatch(openRouteOptions(place));
  }

  return (
    <ListRow
      icon={CATEGORY_ICONS[place.category]}
      title={place.name}
      spokenLabel={formatSpokenPlace(place, distanceM, context)}
      onPress={choosePlace}
      actions={[
        {
          icon: isSaved ? BookmarkCheck : Bookmark,
          variant: isSaved ? 'solid' : 'fill',
          label: t(isSaved ? 'navigate.home.saved' : 'common.save'),
          onPress: () => savePlace(place),
        },
      ]}
    >
      <AppText variant="secondary">
        {distanceM !== null && (
          <>
            <AppText variant="label">
              {formatWrittenDistance(distanceM, context)}
            </AppText>
            {isLargeText ? '\n' : ' · '}
          </>
        )}
        {t(`categories.names.${place.category}`)}
        {address && `\n${address}`}
      </AppText>
    </ListRow>
  );
}

interface PlaceListProps {
  heading: string;
  /** A place with no `distanceM` is measured from the user's position. */
  places: (Place & Partial<PlaceResult>)[];
}

export function PlaceList({ heading, places }: PlaceListProps) {
  const fix = useThrottledFix();
  if (places.length === 0) return null;
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <ListGroup>
        {places.map(({ distanceM, ...place }) => (
          <PlaceRow
            key={place.id}
            place={place}
            distanceM={distanceM ?? (fix && getDistanceM(fix, place))}
          />
        ))}
      </ListGroup>
    </>
  );
}
