import {
  formatWrittenDistance,
  getDistanceM,
  type SavedPlace,
} from '@shoreline/shared';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatSpokenSavedPlace } from '../../domain/savedPlaces/formatSavedPlace';
import { findPinnedLabel } from '../../domain/savedPlaces/sortSavedPlaces';
import { useFormatContext } from '../../hooks/store';
import { useOverlays } from '../../hooks/useOverlays';
import { useThrottledFix } from '../navigate/useThrottledFix';
import { useSavedPlaceActions } from './useSavedPlaceActions';

const ICONS_BY_PINNED_LABEL = { home: House, work: Briefcase };

function SavedPlaceRow({
  savedPlace,
  distanceM,
}: {
  savedPlace: SavedPlace;
  distanceM: number | null;
}) {
  const context = useFormatContext();
  const { showActionMenu } = useOverlays();
  const actions = useSavedPlaceActions(savedPlace);
  const [navigateAction] = actions;
  const { label, note, place } = savedPlace;
  const pinnedLabel = findPinnedLabel(label);
  const distanceText =
    distanceM === null ? '' : formatWrittenDistance(distanceM, context);

  return (
    <ListRow
      icon={
        pinnedLabel
          ? ICONS_BY_PINNED_LABEL[pinnedLabel]
          : CATEGORY_ICONS[place.category]
      }
      title={label}
      subtitle={[distanceText, note].filter(Boolean).join(' · ')}
      spokenLabel={formatSpokenSavedPlace(savedPlace, distanceM, context)}
      hint={context.t('saved.rowHint')}
      onPress={navigateAction.onPress}
      accessibilityOnlyActions={actions}
      actions={[
        {
          label: context.t('saved.actions.more'),
          icon: Ellipsis,
          variant: 'fill',
          onPress: () => showActionMenu({ title: label, actions }),
        },
      ]}
    />
  );
}

export function SavedPlaceList({ savedPlaces }: { savedPlaces: SavedPlace[] }) {
  const fix = useThrottledFix();
  return (
    <ListGroup>
      {savedPlaces.map(savedPlace => (
        <SavedPlaceRow
          key={savedPlace.id}
          savedPlace={savedPlace}
          distanceM={fix && getDistanceM(fix, savedPlace.place)}
        />
      ))}
    </ListGroup>
  );
}
