import { formatSpokenDistance, type Place } from '@shoreline/shared';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { useAccessibility } from '../../context/AccessibilityContext';
import { usePlatform } from '../../context/PlatformContext';
import {
  listWithinRadius,
  NEARBY_RADIUS_M,
} from '../../domain/explore/nearbyPlaces';
import { useFormatContext } from '../../hooks/store';
import { useStableList } from '../../hooks/store/useStableList';
import { NearbyPlaceRow, type Viewpoint } from './NearbyPlaceRow';

/** A dense block has over 100 places, and each heading change re-renders every row. */
const PAGE_SIZE = 20;
/** A removed row loses the screen reader's focus, so GPS jitter at NEARBY_RADIUS_M must not remove one. */
const MAX_RETAINED_DISTANCE_M = NEARBY_RADIUS_M + 30;

interface NearbyPlaceListProps extends Viewpoint {
  places: Place[];
}

function PlaceRows({ places, ...viewpoint }: NearbyPlaceListProps) {
  const { t } = useTranslation();
  const stablePlaces = listWithinRadius(
    useStableList(places, place => place.id),
    viewpoint.origin,
    MAX_RETAINED_DISTANCE_M
  );
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListGroup>
        {stablePlaces.slice(0, rowCount).map(place => (
          <NearbyPlaceRow key={place.id} place={place} {...viewpoint} />
        ))}
      </ListGroup>
      {stablePlaces.length > rowCount && (
        <Button
          variant="secondary"
          label={t('explore.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** With a screen reader, the rows keep their order until the user asks for an update. */
export function NearbyPlaceList(props: NearbyPlaceListProps) {
  const format = useFormatContext();
  const { t } = format;
  const { screenReader } = usePlatform();
  const { isScreenReaderEnabled } = useAccessibility();
  const [updateCount, setUpdateCount] = useState(0);

  function updateList() {
    setUpdateCount(updateCount + 1);
    screenReader.announce(
      t('explore.placeCount', {
        count: props.places.length,
        distance: formatSpokenDistance(NEARBY_RADIUS_M, format),
      })
    );
  }

  return (
    <>
      {isScreenReaderEnabled && (
        <Button
          variant="secondary"
          icon={RotateCw}
          label={t('explore.updateList')}
          onPress={updateList}
        />
      )}
      <PlaceRows key={updateCount} {...props} />
    </>
  );
}
