import { useNavigation } from '@react-navigation/native';
import type { SavedPlace, SavedPlaceDetails } from '@shoreline/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../context/OverlayContext';
import { toDestination } from '../../domain/savedPlaces/destinations';
import { useAppDispatch } from '../../hooks/store';
import { useDeleteSavedPlace } from '../../hooks/store/useSavePlace';
import { useOverlays } from '../../hooks/useOverlays';
import { openRouteOptions } from '../../store/features/routeOptions/thunks';
import { sharePlace } from '../../store/features/savedPlaces/thunks';

/** Returns the actions of a row. The first is Navigate. */
export function useSavedPlaceActions(savedPlace: SavedPlace): MenuAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSnackbar } = useOverlays();
  const deletePlace = useDeleteSavedPlace();
  const { id, note } = savedPlace;

  function openRoutes(): void {
    void dispatch(openRouteOptions(toDestination(savedPlace)));
  }

  function openForm(focusedField: keyof SavedPlaceDetails): void {
    navigation.navigate('SavedPlace', { savedPlaceId: id, focusedField });
  }

  function openShareSheet(): void {
    dispatch(sharePlace(savedPlace.place)).catch(() =>
      showSnackbar({ message: t('saved.shareFailed') })
    );
  }

  return [
    {
      label: t('saved.actions.navigate'),
      icon: Navigation,
      onPress: openRoutes,
    },
    {
      label: t('saved.actions.rename'),
      icon: Pencil,
      onPress: () => openForm('label'),
    },
    {
      label: t(note ? 'saved.actions.editNote' : 'saved.actions.addNote'),
      icon: StickyNote,
      onPress: () => openForm('note'),
    },
    { label: t('saved.actions.share'), icon: Share, onPress: openShareSheet },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deletePlace(savedPlace),
    },
  ];
}
