import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { joinSpokenParts } from '../../components/SpokenGroup';
import type { MenuAction } from '../../context/OverlayContext';
import {
  formatConflict,
  joinNotes,
  listConflicts,
  type PlaceConflict,
} from '../../domain/savedPlaces/conflicts';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useDeleteSavedPlace } from '../../hooks/store/useSavePlace';
import { useOverlays } from '../../hooks/useOverlays';
import {
  selectRejectedPlaces,
  selectSavedPlaces,
} from '../../store/features/savedPlaces/slice';
import { resolveConflict } from '../../store/features/savedPlaces/thunks';
import { rejectedChangesCleared } from '../../store/features/sync/slice';
import { retryRejectedChanges } from '../../store/features/sync/thunks';

interface ChoiceBannerProps {
  title: string;
  message: string;
  actions: MenuAction[];
}

function ChoiceBanner({ title, message, actions }: ChoiceBannerProps) {
  const { t } = useTranslation();
  const { showActionMenu } = useOverlays();
  const action = {
    label: t('saved.choose'),
    onPress: () => showActionMenu({ title, actions }),
  };
  return <Banner title={title} message={message} action={action} />;
}

function useConflictActions({
  savedPlace,
  conflict,
}: PlaceConflict): MenuAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletePlace = useDeleteSavedPlace();
  const { showSnackbar } = useOverlays();

  function createKeepAction(text: string): MenuAction {
    return {
      label: t('saved.conflicts.keepText', { text }),
      icon: Check,
      onPress() {
        dispatch(resolveConflict(savedPlace, conflict, text));
        showSnackbar({ message: t('saved.conflicts.kept', { text }) });
      },
    };
  }

  if (conflict.type === 'deletion') {
    return [
      createKeepAction(savedPlace.label),
      {
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => deletePlace(savedPlace),
      },
    ];
  }
  const texts = [savedPlace[conflict.type], conflict.text];
  const actions = texts.map(createKeepAction);
  const joinedNote = conflict.type === 'note' && joinNotes(texts);
  if (joinedNote)
    actions.unshift({
      ...createKeepAction(joinedNote),
      label: t('saved.conflicts.keepBoth'),
      icon: CheckCheck,
    });
  return actions;
}

function ConflictBanner(placeConflict: PlaceConflict) {
  const { t } = useTranslation();
  const actions = useConflictActions(placeConflict);
  return (
    <ChoiceBanner {...formatConflict(placeConflict, t)} actions={actions} />
  );
}

function RejectionBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const places = useAppSelector(selectRejectedPlaces)
    .map(({ label, note }) => joinSpokenParts([label, note]))
    .join('; ');
  if (!places) return null;

  return (
    <ChoiceBanner
      title={t('saved.rejected.title')}
      message={t('saved.rejected.message', { places })}
      actions={[
        {
          label: t('saved.rejected.retry'),
          icon: RotateCw,
          onPress: () => dispatch(retryRejectedChanges()),
        },
        {
          label: t('saved.rejected.discard'),
          icon: Trash,
          isDestructive: true,
          onPress: () => dispatch(rejectedChangesCleared()),
        },
      ]}
    />
  );
}

/** The results of a sync that wait for the user's decision. */
export function SyncBanners() {
  const conflicts = listConflicts(useAppSelector(selectSavedPlaces));
  return (
    <>
      <RejectionBanner />
      {conflicts.map(({ savedPlace, conflict }) => (
        <ConflictBanner
          key={`${savedPlace.id} ${conflict.type} ${conflict.text}`}
          savedPlace={savedPlace}
          conflict={conflict}
        />
      ))}
    </>
  );
}
