import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays';

/** Asks before any navigation removes the screen while `hasUnsavedText`. */
export function useDiscardConfirmation(hasUnsavedText: boolean): void {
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
