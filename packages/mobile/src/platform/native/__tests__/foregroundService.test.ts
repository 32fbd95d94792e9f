import notifee, {
  AndroidForegroundServiceType,
  EventType,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import NativeAccessibilityButton from '../../../../specs/NativeAccessibilityButton';
import NativeServiceNotification from '../../../../specs/NativeServiceNotification';
import type {
  ForegroundService,
  ServiceNotification,
} from '../../notifications';
import { createForegroundService } from '../foregroundService';
import {
  describeOnPlatform,
  flushPromises,
  getLastArguments,
} from './mockHelpers';

jest.mock('@notifee/react-native', () => jest.requireActual('./notifeeMock'));
jest.mock('../../../../specs/NativeAccessibilityButton', () => ({
  setMicrophoneServiceRunning: jest.fn(),
}));
jest.mock('../../../../specs/NativeServiceNotification', () => ({
  update: jest.fn(async () => true),
  onAction: jest.fn(),
}));

const { onAction, update } = NativeServiceNotification as NonNullable<
  typeof NativeServiceNotification
>;
const NOTIFICATION: ServiceNotification = {
  title: 'Turn left',
  body: 'In 30 meters',
  actions: [{ id: 'repeat', title: 'Repeat' }],
};

let service: ForegroundService;

/** Returns a mock that is called when the headless task finishes. */
function startHeadlessTask(): jest.Mock {
  const onFinish = jest.fn();
  const [runTask] = getLastArguments(notifee.registerForegroundService);
  void runTask({}).then(onFinish);
  return onFinish;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  service = createForegroundService();
});

describeOnPlatform('ios', () => {
  it('posts no service notification', async () => {
    await service.start(['location'], NOTIFICATION);
    await service.updateNotification(NOTIFICATION);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  beforeEach(() => service.start(['location'], NOTIFICATION));

  it('requests only the given service types', () => {
    const [{ android }] = getLastArguments(notifee.displayNotification);

    expect(android?.foregroundServiceTypes).toEqual([
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ]);
  });

  it('posts an update with the actions that need no unlock', async () => {
    await service.updateNotification({ ...NOTIFICATION, body: 'At A & B' });

    expect(update).toHaveBeenCalledWith(
      'Turn left',
      'At A & B',
      NOTIFICATION.actions
    );
  });

  it('reports an action press from the lock screen', () => {
    const listener = jest.fn();
    service.onAction(listener);
    const [emitAction] = getLastArguments(onAction);

    void emitAction('end');

    expect(listener).toHaveBeenCalledWith('end');
  });

  it('rejects a change of types in the background', async () => {
    AppState.currentState = 'background';

    await expect(service.start(['microphone'], NOTIFICATION)).rejects.toThrow(
      'not visible'
    );
  });

  it('posts no update after stop', async () => {
    await Promise.all([
      service.stop(),
      service.updateNotification(NOTIFICATION),
    ]);

    expect(update).not.toHaveBeenCalled();
  });

  it('keeps the headless task pending while the service runs', async () => {
    const onFinish = startHeadlessTask();

    await flushPromises();

    expect(onFinish).not.toHaveBeenCalled();
  });

  it('finishes the headless task and the service on stop', async () => {
    const onFinish = startHeadlessTask();

    await service.stop();

    expect(onFinish).toHaveBeenCalled();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  it('finishes a headless task that starts after stop', async () => {
    await service.stop();

    const onFinish = startHeadlessTask();
    await flushPromises();

    expect(onFinish).toHaveBeenCalled();
  });

  it('reports the microphone service to the accessibility button', async () => {
    await service.start(['microphone'], NOTIFICATION);

    expect(
      NativeAccessibilityButton?.setMicrophoneServiceRunning
    ).toHaveBeenLastCalledWith(true);
  });

  it('restores the previous types when a start fails', async () => {
    jest
      .mocked(notifee.displayNotification)
      .mockRejectedValueOnce(new Error('Start not allowed'));

    await expect(service.start(['microphone'], NOTIFICATION)).rejects.toThrow(
      'Start not allowed'
    );

    expect(
      NativeAccessibilityButton?.setMicrophoneServiceRunning
    ).toHaveBeenLastCalledWith(false);
  });

  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports an action press from %s',
    async methodName => {
      const listener = jest.fn();
      service.onAction(listener);
      const [emitEvent] = getLastArguments(notifee[methodName]);

      await emitEvent({
        type: EventType.ACTION_PRESS,
        detail: { pressAction: { id: 'repeat' } },
      });

      expect(listener).toHaveBeenCalledWith('repeat');
    }
  );
});
