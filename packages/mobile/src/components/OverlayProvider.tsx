// Hosts the one modal and the one snackbar that `useOverlays` opens.

import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import {
  OverlayContext,
  SnackbarContext,
  type ModalRequest,
  type OverlayController,
  type SnackbarOptions,
} from '../context/OverlayContext';
import { useGlobalAnnouncement } from '../hooks/useAnnouncement';
import { useFocusReturn } from '../hooks/useFocusReturn';
import { ActionMenu } from './ActionMenu';
import { ConfirmDialog } from './ConfirmDialog';
import { ModalWindow } from './ModalWindow';

const SNACKBAR_TIMEOUT_MS = 10_000;
/** A screen reader user may have to traverse every row before Undo receives focus. */
const SCREEN_READER_UNDO_TIMEOUT_MS = 120_000;

function useSnackbarState() {
  const { isScreenReaderEnabled } = useAccessibility();
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  useGlobalAnnouncement(snackbar?.message ?? null, snackbar);

  useEffect(() => {
    if (!snackbar) return undefined;
    const timeoutMs =
      snackbar.onUndo && isScreenReaderEnabled
        ? SCREEN_READER_UNDO_TIMEOUT_MS
        : SNACKBAR_TIMEOUT_MS;
    const timer = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [snackbar, isScreenReaderEnabled]);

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
  const [modal, setModal] = useState<ModalRequest | null>(null);
  const { snackbar, setSnackbar } = useSnackbarState();
  useFocusReturn(modal !== null);

  const controller = useMemo<OverlayController>(
    () => ({
      openModal: setModal,
      closeModal: request =>
        setModal(openRequest => (openRequest === request ? null : openRequest)),
      setSnackbar,
    }),
    [setSnackbar]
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
