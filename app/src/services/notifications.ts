// The only file that knows notifee.
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {Notifications} from 'lib/notification';
import escapeHtml from 'lodash/escape';
import {Linking, Platform} from 'react-native';
import {i18n} from 'services/i18n';

const CHANNEL_ID = 'visitors';

// Android reports a question that was never asked as denied.
let mayAsk = Platform.OS === 'android';

const visitIdOf = (notification?: Notification): string | undefined =>
  notification?.data?.visitId as string | undefined;

export const notifications: Notifications = {
  async permission() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'askable';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return mayAsk ? 'askable' : 'blocked';
    }
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'blocked' : 'granted';
  },

  async ask() {
    mayAsk = false;
    await notifee.requestPermission();
  },

  openSettings: () => Linking.openSettings(),

  async show({id, title, body, visitId}) {
    if ((await notifications.permission()) !== 'granted') {
      return false;
    }
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('staff.push.channelName'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: visitId ? {visitId} : {},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    });
    return true;
  },

  withdraw: (id) => notifee.cancelNotification(id),
  withdrawAll: () => notifee.cancelAllNotifications(),

  onTap(listener) {
    let listening = true;
    const tell = (notification?: Notification): void => {
      if (listening) {
        listener(visitIdOf(notification));
      }
    };
    const hear = async ({type, detail}: Event): Promise<void> => {
      if (type === EventType.PRESS) {
        tell(detail.notification);
      }
    };
    notifee.onBackgroundEvent(hear);
    const stop = notifee.onForegroundEvent(hear);
    void notifee
      .getInitialNotification()
      .then((first) => first && tell(first.notification));
    return () => {
      listening = false;
      stop();
    };
  },
};

/** On Android notifee reads a notification's words as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}
