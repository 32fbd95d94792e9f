import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppThunk } from '../../store/types';
import { formatReplaceWarning } from '../../store/workflows/journey/formatReplaceWarning';
import { endJourney } from '../../store/workflows/journey/thunks';
import { useOverlays } from '../useOverlays';
import { useAppDispatch, useAppSelector } from '.';

/** Returns a function that ends the journey after a confirmation dialog with the translations of `section`. */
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

/** Returns a function that dispatches `startJourney`, after a confirmation when a journey is in progress. */
export function useJourneyStart(): (startJourney: AppThunk<unknown>) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();
  const warning = useAppSelector(state => formatReplaceWarning(state, t));
  return startJourney => {
    const onConfirm = () => void dispatch(startJourney);
    if (!warning) return onConfirm();
    showConfirmDialog({
      title: t('journey.replaceDialog.title'),
      message: warning,
      confirmLabel: t('journey.replaceDialog.confirm'),
      onConfirm,
    });
  };
}
