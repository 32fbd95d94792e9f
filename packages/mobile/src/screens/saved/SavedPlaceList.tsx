import type { SavedPlace } from '@shoreline/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getSavedPlaceIcon } from '../../components/icons/categoryIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { toDestination } from '../../domain/savedPlaces/destinations';
import { formatSavedPlaceRow } from '../../domain/savedPlaces/formatSavedPlace';
import { useAppSelector, useFormatContext } from '../../hooks/store';
import { useHeadingDeg, useIsShown } from '../../hooks/store/useDeviceState';
import { useOverlays } from '../../hooks/useOverlays';
import { selectCurrentFix } from '../../store/core/device/slice';
import { useSavedPlaceActions } from './useSavedPlaceActions';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  subtitle: string;
  spokenLabel: string;
}

/** Memoized, because the list renders on each fix and each change of heading. */
const SavedPlaceRow = memo(function SavedPlaceRow({
  savedPlace,
  ...textProps
}: SavedPlaceRowProps) {
  const { t } = useTranslation();
  const { showActionMenu } = useOverlays();
  const actions = useSavedPlaceActions(savedPlace);
  const [navigateAction] = actions;
  const { label } = savedPlace;

  return (
    <ListRow
      icon={getSavedPlaceIcon(toDestination(savedPlace))}
      title={label}
      {...textProps}
      hint={t('saved.rowHint')}
      onPress={navigateAction.onPress}
      accessibilityOnlyActions={actions}
      actions={[
        {
          label: t('saved.actions.more'),
          icon: Ellipsis,
          variant: 'fill',
          onPress: () => showActionMenu({ title: label, actions }),
        },
      ]}
    />
  );
});

export function SavedPlaceList({ savedPlaces }: { savedPlaces: SavedPlace[] }) {
  const context = useFormatContext();
  const isShown = useIsShown();
  const fix = useAppSelector(
    selectCurrentFix,
    (previous, next) => !isShown || previous === next
  );
  const headingDeg = useHeadingDeg();
  return (
    <ListGroup>
      {savedPlaces.map(savedPlace => (
        <SavedPlaceRow
          key={savedPlace.id}
          savedPlace={savedPlace}
          {...formatSavedPlaceRow(savedPlace, fix, headingDeg, context)}
        />
      ))}
    </ListGroup>
  );
}
