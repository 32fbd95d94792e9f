import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import mitt from 'mitt';
import { Platform } from 'react-native';
import NativeAccessibilityButton from '../../../specs/NativeAccessibilityButton';
import NativeServiceNotification from '../../../specs/NativeServiceNotification';
import { notificationChannels } from '../../i18n/en/background';
import type {
  ForegroundService,
  ForegroundServiceType,
  NotificationActionId,
  ServiceNotification,
} from '../notifications';
import { isAppVisible } from './lifecycle';
import { COMMON_ANDROID_OPTIONS, escapeContent } from './notifications';
import { createSerialQueue } from './serialQueue';

const ANDROID_SERVICE_TYPES: Record<
  ForegroundServiceType,
  AndroidForegroundServiceType
> = {
  connectedDevice:
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
};

async function displayServiceNotification(
  types: ForegroundServiceType[],
  notification: ServiceNotification
): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'status',
    name: notificationChannels.status,
    // The lock screen can hide notifications of lower importance, and with them the actions.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  });
  await notifee.displayNotification({
    id: 'service',
    ...escapeContent(notification),
    android: {
      ...COMMON_ANDROID_OPTIONS,
      channelId,
      actions: notification.actions.map(({ id, title }) => ({
        title,
        pressAction: { id },
      })),
      asForegroundService: true,
      // The default is every type in the manifest, which crashes when one lacks its permission.
      foregroundServiceTypes: types.map(type => ANDROID_SERVICE_TYPES[type]),
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
    },
  });
}

/** Registers Notifee's headless handlers, so it must be called while the entry file is evaluated. */
export function createForegroundService(): ForegroundService {
  const events = mitt<{ action: NotificationActionId }>();
  // An update that overlapped a stop would post a notification that outlives the service.
  const enqueue = createSerialQueue();
  let activeTypes: ForegroundServiceType[] = [];
  let finishHeadlessTask: (() => void) | undefined;

  function setActiveTypes(types: ForegroundServiceType[]): void {
    activeTypes = types;
    NativeAccessibilityButton?.setMicrophoneServiceRunning(
      types.includes('microphone')
    );
  }

  /** JavaScript timers run in the background for as long as this promise is pending. */
  function runHeadlessTask(): Promise<void> {
    return new Promise(resolve => {
      finishHeadlessTask = resolve;
      if (activeTypes.length === 0) resolve();
    });
  }

  function emitAction(actionId: string | undefined): void {
    if (actionId === 'repeat' || actionId === 'end')
      events.emit('action', actionId);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.ACTION_PRESS) emitAction(detail.pressAction?.id);
  }

  async function startService(
    types: ForegroundServiceType[],
    notification: ServiceNotification
  ): Promise<void> {
    if (Platform.OS !== 'android') return;
    // Android would throw inside the service, where JavaScript cannot catch the exception.
    if (!isAppVisible()) {
      throw new Error(
        `Cannot start foreground service types [${types.join(', ')}] while the app is not visible`
      );
    }
    const previousTypes = activeTypes;
    setActiveTypes(types);
    try {
      await displayServiceNotification(types, notification);
    } catch (error) {
      setActiveTypes(previousTypes);
      throw error;
    }
  }

  async function updateNotification({
    title,
    body,
    actions,
  }: ServiceNotification): Promise<boolean> {
    if (activeTypes.length === 0) return false;
    return NativeServiceNotification?.update(title, body, actions) ?? false;
  }

  async function stopService(): Promise<void> {
    if (activeTypes.length === 0) return;
    setActiveTypes([]);
    finishHeadlessTask?.();
    await notifee.stopForegroundService();
  }

  notifee.registerForegroundService(runHeadlessTask);
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  NativeServiceNotification?.onAction(emitAction);

  return {
    start: (types, notification) =>
      enqueue(() => startService(types, notification)),
    updateNotification: notification =>
      enqueue(() => updateNotification(notification)),
    stop: () => enqueue(stopService),
    onAction(listener) {
      events.on('action', listener);
      return () => events.off('action', listener);
    },
  };
}
