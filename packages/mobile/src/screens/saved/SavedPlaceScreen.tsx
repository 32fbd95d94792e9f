import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  savedPlaceDetailsSchema,
  type SavedPlace,
  type SavedPlaceDetails,
} from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { getDistinctAddress } from '../../domain/places/formatPlaces';
import {
  findNewConflicts,
  formatConflict,
} from '../../domain/savedPlaces/conflicts';
import { formatSaveConfirmation } from '../../domain/savedPlaces/formatSavedPlace';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useOverlays } from '../../hooks/useOverlays';
import type { ScreenProps } from '../../navigation/types';
import { selectSavedPlaceById } from '../../store/features/savedPlaces/slice';
import { submitSavedPlaceDetails } from '../../store/features/savedPlaces/thunks';

/** Asks before any navigation removes the screen while `hasUnsavedText`. */
function useDiscardConfirmation(hasUnsavedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmDialog } = useOverlays();

  usePreventRemove(hasUnsavedText, ({ data }) =>
    showConfirmDialog({
      title: t('saved.form.discardTitle'),
      confirmLabel: t('saved.form.discard'),
      cancelLabel: t('saved.form.keepEditing'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    })
  );
}

function useSavedPlaceForm(savedPlace: SavedPlace) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSnackbar } = useOverlays();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(savedPlaceDetailsSchema),
    defaultValues: { label: savedPlace.label, note: savedPlace.note },
  });
  const { isDirty, isSubmitSuccessful } = formState;
  useDiscardConfirmation(isDirty && !isSubmitSuccessful);

  // In an effect, so that the confirmation is already disabled.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  function saveDetails({ label, note }: SavedPlaceDetails): void {
    if (!isDirty) return;
    // An unchanged field is omitted, so that it keeps an edit from another phone.
    const record = dispatch(
      submitSavedPlaceDetails(savedPlace, {
        ...(label !== savedPlace.label && { label }),
        ...(note !== savedPlace.note && { note }),
      })
    );
    if (!record) return;
    const newConflict = findNewConflicts([savedPlace], [record]).at(0);
    showSnackbar({
      message: newConflict
        ? formatConflict(newConflict, t).announcement
        : formatSaveConfirmation(record, t),
    });
  }

  return { control, submitForm: () => void handleSubmit(saveDetails)() };
}

function SavedPlaceForm({
  savedPlace,
  focusedField,
}: {
  savedPlace: SavedPlace;
  focusedField: keyof SavedPlaceDetails;
}) {
  const { t } = useTranslation();
  const { control, submitForm } = useSavedPlaceForm(savedPlace);
  const { place } = savedPlace;

  return (
    <Screen
      header="form"
      title={t('saved.form.title')}
      subtitle={[place.name, getDistinctAddress(place)]
        .filter(Boolean)
        .join(', ')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('saved.form.label')}
        invalidMessage={t('saved.form.invalidLabel', {
          maxLength: MAX_LABEL_LENGTH,
        })}
        autoFocus={focusedField === 'label'}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('saved.form.note')}
        helperText={t('saved.form.noteHelp', { maxLength: MAX_NOTE_LENGTH })}
        invalidMessage={t('saved.form.invalidNote', {
          maxLength: MAX_NOTE_LENGTH,
        })}
        autoFocus={focusedField === 'note'}
        multiline
      />
    </Screen>
  );
}

export function SavedPlaceScreen({ route }: ScreenProps<'SavedPlace'>) {
  const { t } = useTranslation();
  const { savedPlaceId, focusedField } = route.params;
  // Fixed at mount, so that a sync cannot close the form while the user types.
  const [savedPlace] = useState(
    useAppSelector(state => selectSavedPlaceById(state, savedPlaceId))
  );

  return savedPlace ? (
    <SavedPlaceForm savedPlace={savedPlace} focusedField={focusedField} />
  ) : (
    <Screen title={t('saved.form.title')}>
      <EmptyState icon={Bookmark} title={t('saved.form.notFound')} />
    </Screen>
  );
}
