import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';

import { colors } from '../constants/colors';
import i18n from '../i18n';

const pressListeners = new Set();

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener(detail.notification.data));
  }
}

// A press while the app is behind another arrives as a background event.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

export const alerts = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async showAlert({ id, title, body, data }) {
    // Creating an existing channel only renames it, so the name follows the app's language.
    const channelId = await notifee.createChannel({
      id: 'payments',
      name: i18n.t('cardPresent:alertChannel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: colors.goldOnLight,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
