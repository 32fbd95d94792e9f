import { createContext } from 'react';
import type { IconComponent } from '../components/Icon';

export interface ConfirmDialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export interface MenuAction {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface ActionMenuOptions {
  title: string;
  actions: MenuAction[];
}

export interface SnackbarOptions {
  message: string;
  onUndo?: () => void;
}

export type ModalRequest =
  | { type: 'confirmDialog'; options: ConfirmDialogOptions }
  | { type: 'actionMenu'; options: ActionMenuOptions };

export interface OverlayController {
  openModal(request: ModalRequest): void;
  /** Does nothing when `request` is no longer the open modal. */
  closeModal(request: ModalRequest): void;
  setSnackbar(options: SnackbarOptions | null): void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

export const SnackbarContext = createContext<SnackbarOptions | null>(null);
