import type {
  ForegroundServiceType,
  NotificationActionId,
  ServiceNotification,
} from '@shoreline/mobile/src/platform/notifications';
import { createEmitter } from './emitter';
import type { FakePhone } from './phone';

const PERMISSION_BY_TYPE = {
  location: 'location',
  connectedDevice: 'bluetooth',
  microphone: 'microphone',
} as const;

export function createFakeForegroundService({
  os,
  permissions,
  isVisible,
}: FakePhone) {
  const actions = createEmitter<NotificationActionId>();
  let service: {
    types: ForegroundServiceType[];
    notification: ServiceNotification;
    actionsRequireUnlock: boolean;
  } | null = null;

  return {
    async start(
      types: ForegroundServiceType[],
      notification: ServiceNotification
    ): Promise<void> {
      if (os === 'ios') return;
      if (!isVisible())
        throw new Error(
          'The foreground service cannot start while the app is not visible'
        );
      const refusedType = types.find(
        type => !permissions.isGranted(PERMISSION_BY_TYPE[type])
      );
      if (refusedType)
        throw new Error(
          `Foreground service type "${refusedType}" lacks its permission`
        );
      service = { types, notification, actionsRequireUnlock: true };
    },
    async updateNotification(
      notification: ServiceNotification
    ): Promise<boolean> {
      service &&= { ...service, notification, actionsRequireUnlock: false };
      return service !== null;
    },
    async stop(): Promise<void> {
      service = null;
    },
    onAction: actions.subscribe,

    getTypes: () => service?.types ?? [],
    getNotification: () => service?.notification ?? null,
    pressAction(actionId: NotificationActionId): void {
      if (isVisible() || !service?.actionsRequireUnlock) actions.emit(actionId);
    },
  };
}

export type FakeForegroundService = ReturnType<
  typeof createFakeForegroundService
>;
