import notifee, {
  AndroidForegroundServiceType,
  EventType,
} from '@notifee/react-native';
import { AppState } from 'react-native';
import NativeAccessibilityButton from '../../../../specs/NativeAccessibilityButton';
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

  it('retains the id and the types in a background update', async () => {
    const [firstNotification] = getLastArguments(notifee.displayNotification);
    AppState.currentState = 'background';

    await service.updateNotification({ ...NOTIFICATION, body: 'In 10 meters' });

    expect(notifee.displayNotification).toHaveBeenLastCalledWith({
      ...firstNotification,
      body: 'In 10 meters',
    });
  });

  it('rejects a change of types in the background', async () => {
    AppState.currentState = 'background';

    await expect(service.start(['microphone'], NOTIFICATION)).rejects.toThrow(
      'not visible'
    );
  });

  it('does not restart the service for an update after stop', async () => {
    await Promise.all([
      service.stop(),
      service.updateNotification(NOTIFICATION),
    ]);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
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
