import {
  formatWrittenDistance,
  getDistanceM,
  type Place,
} from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CATEGORY_ICONS } from '../../../components/icons/categoryIcons';
import { FilledBookmarkIcon } from '../../../components/icons/customIcons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { joinSpokenParts } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { formatOpeningState } from '../../../domain/places/formatHours';
import {
  formatSpokenPlace,
  getDistinctAddress,
} from '../../../domain/places/formatPlaces';
import type { ListedPlace } from '../../../domain/places/types';
import { useFormatContext } from '../../../hooks/store';
import { useThrottledFix } from '../../../hooks/store/useDeviceState';
import { useOpeningPeriod } from '../../../hooks/store/usePlaceDetails';
import { useSavePlace } from '../../../hooks/store/useSavePlace';
import { TONE_BY_OPENING_STATE, TONES } from '../../../theme/tones';

/** What pressing a row does. PlaceSearch provides it. */
export const ChoosePlaceContext = createContext<(place: Place) => void>(
  () => {}
);

interface RowOptions {
  /** One line of details, with a chevron in place of the Save button. */
  isCompact?: boolean;
  /** Every row states whether it is open. Otherwise only a closed place does. */
  showsEveryStatus?: boolean;
}

function PlaceRow({
  result,
  distanceM,
  isCompact = false,
  showsEveryStatus = false,
}: RowOptions & { result: ListedPlace; distanceM: number | null }) {
  // The distance and the schedule expire, so they must not be stored with a saved or recent place.
  const { distanceM: _, schedule, ...place } = result;
  const period = useOpeningPeriod(result);
  const onChoose = useContext(ChoosePlaceContext);
  const context = useFormatContext();
  const { t } = context;
  const { isLargeText, isNarrow } = useAccessibility();
  const { isSaved, onSave } = useSavePlace(place);

  function choosePlace() {
    Keyboard.dismiss();
    onChoose(place);
  }

  const status =
    showsEveryStatus || period?.state === 'closed'
      ? formatOpeningState(period, context)
      : null;
  const summary = [
    t(`categories.names.${place.category}`),
    distanceM !== null && formatWrittenDistance(distanceM, context),
  ]
    .filter(Boolean)
    .join(' · ');
  const saveAction = {
    icon: isSaved ? FilledBookmarkIcon : Bookmark,
    variant: isLargeText ? 'tint' : 'plain',
    label: t(isSaved ? 'navigate.home.saved' : 'common.save'),
    onPress: onSave,
  } as const;

  return (
    <ListRow
      icon={isNarrow ? undefined : CATEGORY_ICONS[place.category]}
      title={place.name}
      subtitle={isCompact ? summary : [summary, getDistinctAddress(place)]}
      spokenLabel={joinSpokenParts([
        formatSpokenPlace(place, distanceM, context),
        status,
      ])}
      onPress={choosePlace}
      {...(isCompact
        ? { hasChevron: true, accessibilityOnlyActions: [saveAction] }
        : { actions: [saveAction] })}
    >
      {status && (
        <AppText
          variant="label"
          color={
            period
              ? TONES[TONE_BY_OPENING_STATE[period.state]].foreground
              : 'textSecondary'
          }
        >
          {status}
        </AppText>
      )}
    </ListRow>
  );
}

interface PlaceListProps extends RowOptions {
  heading: string;
  /** A place with no `distanceM` is measured from the user's position. */
  places: ListedPlace[];
}

export function PlaceList({ heading, places, ...rowOptions }: PlaceListProps) {
  const fix = useThrottledFix();
  if (places.length === 0) return null;
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <ListGroup>
        {places.map(result => (
          <PlaceRow
            key={result.id}
            {...rowOptions}
            result={result}
            distanceM={result.distanceM ?? (fix && getDistanceM(fix, result))}
          />
        ))}
      </ListGroup>
    </>
  );
}
