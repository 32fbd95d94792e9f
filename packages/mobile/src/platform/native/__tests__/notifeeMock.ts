// Notifee with its real enums and argument validation, and without its native module.

import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';

export default {
  cancelNotification: jest.fn(async () => {}),
  createChannel: jest.fn(async channel => validateAndroidChannel(channel).id),
  displayNotification: jest.fn(
    async notification => validateNotification(notification).id
  ),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
};
