import {
  formatWrittenDistance,
  getDistanceM,
  type Place,
  type PlaceResult,
} from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { CATEGORY_ICONS } from '../../../components/icons/categoryIcons';
import { FilledBookmarkIcon } from '../../../components/icons/customIcons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import {
  formatSpokenPlace,
  getDistinctAddress,
} from '../../../domain/places/formatPlaces';
import { useFormatContext } from '../../../hooks/store';
import { useThrottledFix } from '../../../hooks/store/useDeviceState';
import { useSavePlace } from '../../../hooks/store/useSavePlace';

/** What pressing a row does. PlaceSearch provides it. */
export const ChoosePlaceContext = createContext<(place: Place) => void>(
  () => {}
);

function PlaceRow({
  place,
  distanceM,
}: {
  place: Place;
  distanceM: number | null;
}) {
  const onChoose = useContext(ChoosePlaceContext);
  const context = useFormatContext();
  const { t } = context;
  const { isSaved, onSave } = useSavePlace(place);

  function choosePlace() {
    Keyboard.dismiss();
    onChoose(place);
  }

  return (
    <ListRow
      icon={CATEGORY_ICONS[place.category]}
      title={place.name}
      subtitle={[
        t(`categories.names.${place.category}`),
        getDistinctAddress(place),
      ]}
      value={
        distanceM === null
          ? undefined
          : formatWrittenDistance(distanceM, context)
      }
      spokenLabel={formatSpokenPlace(place, distanceM, context)}
      onPress={choosePlace}
      actions={[
        {
          icon: isSaved ? FilledBookmarkIcon : Bookmark,
          variant: 'plain',
          label: t(isSaved ? 'navigate.home.saved' : 'common.save'),
          onPress: onSave,
        },
      ]}
    />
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
