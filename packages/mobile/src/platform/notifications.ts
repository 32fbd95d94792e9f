import type { Unsubscribe } from './system';

export interface NotificationContent {
  title: string;
  body: string;
}

export type ForegroundServiceType =
  'location' | 'connectedDevice' | 'microphone';

export type NotificationActionId = 'repeat' | 'end';

export interface ServiceNotification extends NotificationContent {
  actions: { id: NotificationActionId; title: string }[];
}

/** The one Android foreground service. On iOS, background modes replace it and these calls do nothing. */
export interface ForegroundService {
  /**
   * Starts the service or changes its types. It works only while the app is
   * visible, and each type needs its runtime permission.
   */
  start(
    types: ForegroundServiceType[],
    notification: ServiceNotification
  ): Promise<void>;
  /**
   * The actions work on the lock screen only after an update.
   * Resolves to false, with no effect, while Android is not showing the notification.
   */
  updateNotification(notification: ServiceNotification): Promise<boolean>;
  stop(): Promise<void>;
  onAction(listener: (actionId: NotificationActionId) => void): Unsubscribe;
}

export interface Notifications {
  /** Posts a high-priority notification that replaces the previous alert. */
  showAlert(content: NotificationContent): Promise<void>;
  clearAlert(): Promise<void>;
}
