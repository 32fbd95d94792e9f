import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/store';
import { useShowSaveOutcome } from '../../hooks/store/useSavePlace';
import { saveCurrentLocation } from '../../store/features/savedPlaces/thunks';

export function SaveLocationButton({
  variant,
}: {
  variant: 'secondary' | 'plain';
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSaveOutcome = useShowSaveOutcome();
  const [isSaving, setIsSaving] = useState(false);

  async function saveLocation(): Promise<void> {
    setIsSaving(true);
    showSaveOutcome(await dispatch(saveCurrentLocation()));
    setIsSaving(false);
  }

  return (
    <Button
      variant={variant}
      icon={MapPinPlus}
      label={t('saved.saveCurrentLocation')}
      isLoading={isSaving}
      onPress={() => void saveLocation()}
    />
  );
}
