import * as Notifications from 'expo-notifications';

import type { Services } from '@/lib/services';
import { NOTIFICATION_CHANNEL_ID } from '@/modules/silencer';

// Without a handler, the test notification would be hidden while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const phoneNotifications: Services['notifications'] = {
  async isAllowed() {
    const [permission, channel] = await Promise.all([
      Notifications.getPermissionsAsync(),
      Notifications.getNotificationChannelAsync(NOTIFICATION_CHANNEL_ID),
    ]);
    return permission.granted && channel?.importance !== Notifications.AndroidImportance.NONE;
  },

  async request() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // With the permission granted, it is the channel that the user has switched off.
    if (granted || !canAskAgain) return 'blocked';
    await Notifications.requestPermissionsAsync();
    return 'answered';
  },

  async nameChannel(name) {
    await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async showTest(title, body) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { channelId: NOTIFICATION_CHANNEL_ID },
    });
  },
};
