import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { endJourney } from '../../store/journey/thunks';
import { useOverlays } from '../useOverlays';
import { useAppDispatch } from '.';

/** Returns a function that ends the journey after a confirmation in the words of `section`. */
export function useEndJourneyDialog(section: 'guidance' | 'ride'): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();

  return useCallback(
    () =>
      showConfirmDialog({
        title: t(`${section}.screen.endDialog.title`),
        message: t(`${section}.screen.endDialog.message`),
        confirmLabel: t(`${section}.screen.endDialog.confirm`),
        cancelLabel: t(`${section}.screen.endDialog.cancel`),
        isDestructive: true,
        onConfirm: () => dispatch(endJourney()),
      }),
    [dispatch, section, showConfirmDialog, t]
  );
}
