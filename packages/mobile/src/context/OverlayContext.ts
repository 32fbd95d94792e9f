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
  /** Offered only on the screen that shows it. `onPress` reports its result in a snackbar of its own. */
  undo?: { label: string; spokenLabel: string; onPress: () => void };
}

export interface SnackbarRequest extends SnackbarOptions {
  /** The key of the navigation route that made the request. */
  routeKey: string | undefined;
}

export type ModalRequest =
  | { type: 'confirmDialog'; options: ConfirmDialogOptions }
  | { type: 'actionMenu'; options: ActionMenuOptions };

export interface OverlayController {
  openModal(request: ModalRequest): void;
  /** Does nothing when `request` is no longer the open modal. */
  closeModal(request: ModalRequest): void;
  setSnackbar(request: SnackbarRequest | null): void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

export const SnackbarContext = createContext<SnackbarRequest | null>(null);
