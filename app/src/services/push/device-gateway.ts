import * as Notifications from 'expo-notifications';
import escape from 'lodash/escape';
import { Platform } from 'react-native';
import type { PushGateway } from './gateway';
import { loadNotifee } from './notifee';

const CHANNEL_ID = 'approvals';

export function devicePushGateway(channelName: string): PushGateway {
  const notifee = loadNotifee();
  let registeredId: string | undefined;
  return {
    async register(deviceId) {
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      // Android asks for permission only once the app has a channel.
      if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
      }
      await Notifications.requestPermissionsAsync();
      registeredId = deviceId;
    },

    async notify(target, title, body) {
      if (target !== registeredId) return;
      const display = (await notifee)?.default;
      if (display) {
        // Android reads a notification's text as HTML, and the body holds names that users chose.
        const text = Platform.OS === 'android' ? escape(body) : body;
        const android = {
          channelId: CHANNEL_ID,
          smallIcon: 'notification_icon',
          pressAction: { id: 'default' },
        };
        await display.displayNotification({ title, body: text, android });
      } else {
        const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
        await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
      }
    },

    onTap(listener) {
      let listening = true;
      const tapped = () => {
        Notifications.clearLastNotificationResponse();
        if (listening) listener();
      };
      const fromExpo = Notifications.addNotificationResponseReceivedListener(tapped);
      // A tap may have started the app, before anything listened.
      if (Notifications.getLastNotificationResponse()) tapped();
      const fromNotifee = notifee.then(async (library) => {
        if (!library) return undefined;
        const onEvent = async ({ type }: { type: number }) => {
          if (type === Number(library.EventType.PRESS)) tapped();
        };
        library.default.onBackgroundEvent(onEvent);
        if (await library.default.getInitialNotification()) tapped();
        return library.default.onForegroundEvent(onEvent);
      });
      return () => {
        listening = false;
        fromExpo.remove();
        void fromNotifee.then((stop) => stop?.());
      };
    },
  };
}
