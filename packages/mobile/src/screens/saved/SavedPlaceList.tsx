import {
  formatWrittenDistance,
  getDistanceM,
  type SavedPlace,
} from '@shoreline/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { getSavedPlaceIcon } from '../../components/icons/categoryIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { toDestination } from '../../domain/savedPlaces/destinations';
import { formatSpokenSavedPlace } from '../../domain/savedPlaces/formatSavedPlace';
import { useFormatContext } from '../../hooks/store';
import { useThrottledFix } from '../../hooks/store/useDeviceState';
import { useOverlays } from '../../hooks/useOverlays';
import { useSavedPlaceActions } from './useSavedPlaceActions';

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
  const { label, note } = savedPlace;
  const distanceText =
    distanceM === null ? '' : formatWrittenDistance(distanceM, context);

  return (
    <ListRow
      icon={getSavedPlaceIcon(toDestination(savedPlace))}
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
