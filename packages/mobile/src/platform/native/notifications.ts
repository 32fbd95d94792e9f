import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { notificationChannels } from '../../i18n/en/background';
import type { NotificationContent, Notifications } from '../notifications';

const ALERT_ID = 'alert';

export const COMMON_ANDROID_OPTIONS: NotificationAndroid = {
  category: AndroidCategory.NAVIGATION,
  // The id `default` opens the app.
  pressAction: { id: 'default' },
  smallIcon: 'ic_notification',
  visibility: AndroidVisibility.PUBLIC,
};

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** On Android, Notifee parses the title and the body as HTML. */
export function escapeContent({
  title,
  body,
}: NotificationContent): NotificationContent {
  return Platform.OS === 'android'
    ? { title: escapeHtml(title), body: escapeHtml(body) }
    : { title, body };
}

export function createNotifications(): Notifications {
  return {
    async showAlert(content) {
      // An alert is also spoken and has its own vibration pattern, which a default sound or vibration would mask.
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: notificationChannels.alerts,
        importance: AndroidImportance.HIGH,
        vibration: false,
      });
      await notifee.displayNotification({
        id: ALERT_ID,
        ...escapeContent(content),
        android: { ...COMMON_ANDROID_OPTIONS, channelId },
        ios: { interruptionLevel: 'timeSensitive' },
      });
    },
    clearAlert: () => notifee.cancelNotification(ALERT_ID),
  };
}
