import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useEffect, useMemo, useRef } from 'react';
import { useStore } from 'react-redux';
import {
  OverlayContext,
  type ActionMenuOptions,
  type ConfirmDialogOptions,
  type ModalRequest,
  type SnackbarOptions,
} from '../context/OverlayContext';
import { useRequiredContext } from '../context/useRequiredContext';
import { selectUserId } from '../store/core/session/slice';
import type { RootState } from '../store/types';
import { useAppSelector } from './store';

interface Overlays {
  showConfirmDialog: (options: ConfirmDialogOptions) => void;
  showActionMenu: (options: ActionMenuOptions) => void;
  showSnackbar: (options: SnackbarOptions) => void;
}

/** A dialog or menu closes when the calling component unmounts. A snackbar outlives it, but not its session. */
export function useOverlays(): Overlays {
  const controller = useRequiredContext(OverlayContext, 'OverlayProvider');
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  const store = useStore<RootState>();
  const userId = useAppSelector(selectUserId);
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
      // The caller can finish a request after its screen has lost focus or its session has ended.
      showSnackbar({ message, undo }) {
        if (selectUserId(store.getState()) !== userId) return;
        controller.setSnackbar({
          message,
          routeKey,
          undo: navigation?.isFocused() ? undo : undefined,
        });
      },
    };
  }, [controller, navigation, routeKey, store, userId]);
}
