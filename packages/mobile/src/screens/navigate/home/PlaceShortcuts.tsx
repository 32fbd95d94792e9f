import {
  formatSpokenDistance,
  formatWrittenDistance,
  getDistanceM,
  type Place,
} from '@shoreline/shared';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useHasLocation } from '../../../components/connected/LocationNotice';
import { getSavedPlaceIcon } from '../../../components/icons/categoryIcons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { joinSpokenParts } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { excludePlaces } from '../../../domain/places/placeLists';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../../hooks/store';
import { useThrottledFix } from '../../../hooks/store/useDeviceState';
import { selectRecentDestinations } from '../../../store/features/recents/slice';
import { openRouteOptions } from '../../../store/features/routeOptions/thunks';
import { useSavedDestinations } from '../useSavedDestinations';

const MAX_SAVED_COUNT = 2;
const MAX_SHORTCUT_COUNT = 5;

interface ShortcutRowProps {
  place: Place;
  source: 'saved' | 'recent';
}

function ShortcutRow({ place, source }: ShortcutRowProps) {
  const dispatch = useAppDispatch();
  const context = useFormatContext();
  const fix = useThrottledFix();
  const sourceName = context.t(`navigate.home.${source}`);
  const distanceM = fix ? Math.round(getDistanceM(fix, place)) : 0;
  const formatSubtitle = (formatDistance: typeof formatWrittenDistance) =>
    distanceM > 0
      ? `${sourceName} · ${formatDistance(distanceM, context)}`
      : sourceName;

  return (
    <ListRow
      icon={source === 'saved' ? getSavedPlaceIcon(place) : History}
      title={place.name}
      subtitle={formatSubtitle(formatWrittenDistance)}
      spokenLabel={joinSpokenParts([
        place.name,
        formatSubtitle(formatSpokenDistance),
      ])}
      hasChevron
      onPress={() => void dispatch(openRouteOptions(place))}
    />
  );
}

export function PlaceShortcuts() {
  const { t } = useTranslation();
  const { isNarrow } = useAccessibility();
  const hasLocation = useHasLocation();
  const recentDestinations = useAppSelector(selectRecentDestinations);
  const savedPlaces = useSavedDestinations().slice(0, MAX_SAVED_COUNT);
  const recentPlaces = excludePlaces(recentDestinations, savedPlaces).slice(
    0,
    MAX_SHORTCUT_COUNT - savedPlaces.length
  );
  if (savedPlaces.length + recentPlaces.length === 0)
    return (
      hasLocation && (
        <AppText variant="secondary" isCentered={!isNarrow}>
          {t('navigate.home.noShortcuts')}
        </AppText>
      )
    );

  return (
    <ListGroup isPlain>
      {savedPlaces.map(place => (
        <ShortcutRow key={place.id} place={place} source="saved" />
      ))}
      {recentPlaces.map(place => (
        <ShortcutRow key={place.id} place={place} source="recent" />
      ))}
    </ListGroup>
  );
}
