// Hosts the one modal and the one snackbar that `useOverlays` opens.

import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import {
  OverlayContext,
  SnackbarContext,
  type ModalRequest,
  type OverlayController,
  type SnackbarRequest,
} from '../context/OverlayContext';
import { useAppSelector } from '../hooks/store';
import { useGlobalAnnouncement } from '../hooks/useAnnouncement';
import { useFocusReturn } from '../hooks/useFocusReturn';
import { selectUserId } from '../store/core/session/slice';
import { selectRejectedChanges } from '../store/features/sync/slice';
import { ActionMenu } from './ActionMenu';
import { ConfirmDialog } from './ConfirmDialog';
import { ModalWindow } from './ModalWindow';

const SNACKBAR_TIMEOUT_MS = 10_000;
/** A screen reader user may have to traverse every row before Undo receives focus. */
const SCREEN_READER_UNDO_TIMEOUT_MS = 120_000;

/** Like `useState`, but the value returns to null whenever the signed-in user changes. */
function useSessionState<Value>() {
  const userId = useAppSelector(selectUserId);
  const [ownerId, setOwnerId] = useState(userId);
  const [value, setValue] = useState<Value | null>(null);
  if (ownerId !== userId) {
    setOwnerId(userId);
    setValue(null);
  }
  return [value, setValue] as const;
}

function useSnackbarState() {
  const { isScreenReaderEnabled } = useAccessibility();
  const [snackbar, setSnackbar] = useSessionState<SnackbarRequest>();
  const lastRejectedId = useAppSelector(
    state => selectRejectedChanges(state).at(-1)?.id
  );
  // A snackbar confirms an edit before it syncs, so a rejection withdraws it.
  useEffect(() => {
    if (lastRejectedId) setSnackbar(null);
  }, [lastRejectedId, setSnackbar]);
  useGlobalAnnouncement(snackbar?.message ?? null, snackbar);

  useEffect(() => {
    if (!snackbar) return undefined;
    const timeoutMs =
      snackbar.undo && isScreenReaderEnabled
        ? SCREEN_READER_UNDO_TIMEOUT_MS
        : SNACKBAR_TIMEOUT_MS;
    const timer = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [snackbar, isScreenReaderEnabled, setSnackbar]);

  return { snackbar, setSnackbar };
}

function RequestedModal({
  request,
  onClose,
}: {
  request: ModalRequest;
  onClose: () => void;
}) {
  return (
    <ModalWindow label={request.options.title} onClose={onClose}>
      {request.type === 'confirmDialog' ? (
        <ConfirmDialog {...request.options} onClose={onClose} />
      ) : (
        <ActionMenu {...request.options} onClose={onClose} />
      )}
    </ModalWindow>
  );
}

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [modal, setModal] = useSessionState<ModalRequest>();
  const { snackbar, setSnackbar } = useSnackbarState();
  useFocusReturn(modal !== null);

  const controller = useMemo<OverlayController>(
    () => ({
      openModal: setModal,
      closeModal: request =>
        setModal(openRequest => (openRequest === request ? null : openRequest)),
      setSnackbar,
    }),
    [setModal, setSnackbar]
  );

  return (
    <OverlayContext value={controller}>
      <View aria-hidden={modal !== null} collapsable={false} style={styles.app}>
        <SnackbarContext value={snackbar}>{children}</SnackbarContext>
      </View>
      {modal && (
        <RequestedModal
          request={modal}
          onClose={() => controller.closeModal(modal)}
        />
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
