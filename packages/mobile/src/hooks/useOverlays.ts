import { useEffect, useMemo, useRef } from 'react';
import {
  OverlayContext,
  type ActionMenuOptions,
  type ConfirmDialogOptions,
  type ModalRequest,
  type SnackbarOptions,
} from '../context/OverlayContext';
import { useRequiredContext } from '../context/useRequiredContext';

interface Overlays {
  showConfirmDialog: (options: ConfirmDialogOptions) => void;
  showActionMenu: (options: ActionMenuOptions) => void;
  showSnackbar: (options: SnackbarOptions) => void;
}

/** A dialog or menu closes when the calling component unmounts. A snackbar outlives it. */
export function useOverlays(): Overlays {
  const controller = useRequiredContext(OverlayContext, 'OverlayProvider');
  const requestRef = useRef<ModalRequest>(null);

  useEffect(
    () => () => {
      if (requestRef.current) controller.closeModal(requestRef.current);
    },
    [controller]
  );

  return useMemo(() => {
    function openModal(request: ModalRequest) {
      requestRef.current = request;
      controller.openModal(request);
    }
    return {
      showConfirmDialog: options =>
        openModal({ type: 'confirmDialog', options }),
      showActionMenu: options => openModal({ type: 'actionMenu', options }),
      showSnackbar: controller.setSnackbar,
    };
  }, [controller]);
}
