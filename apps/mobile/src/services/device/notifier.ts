import {
  NOTIFICATION_KINDS,
  type NotificationSubject,
  type PlannedNotification,
} from '@smidgen/core';
import { openSettings, sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import type { ErrorReporter } from '../error-reporter';
import type { Unsubscribe } from './lifecycle';
import { CHANNEL_IDS, createChannels, isRemindersChannelOff } from './notification-channels';

/** Android does not tell "never asked" from "refused", so both are denied. */
export type NotificationPermission = 'granted' | 'denied';

export type NotificationMessage = Pick<PlannedNotification, 'id' | 'kind' | 'title' | 'body'>;

type Listener = (subject: NotificationSubject) => void;

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** It replaces a pending notification that has the message's id. */
  schedule: (patientId: string | null, time: Date, message: NotificationMessage) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  pendingIds: () => Promise<string[]>;
  /** Clears delivered notifications from the phone's tray, except those that should stay. */
  dismissAllBut: (stays: (subject: NotificationSubject) => boolean) => Promise<void>;
  /** Calls back when a missed-dose alert fires while the app is open. */
  onMissed: (listener: Listener) => Unsubscribe;
  /** The notification whose tap started the app, if one did. It is given only once. */
  takeLaunchTap: () => NotificationSubject | null;
  /** Calls back for each tap on a notification while the app is running. */
  onTap: (listener: Listener) => Unsubscribe;
  openSettings: () => Promise<void>;
  /** Android only: the setting without which a notification can come an hour late. */
  openExactAlarmSettings: () => Promise<void>;
}

const subjectSchema = z.object({
  patientId: z.string().nullable().default(null),
  kind: z.enum(NOTIFICATION_KINDS),
});

export function createDeviceNotifier(errors: ErrorReporter): Notifier {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // The library shows a notification whose channel is missing on a channel of its own.
  const hasChannels = createChannels().catch((error: unknown) => {
    errors.report('notifications', error);
    return false;
  });

  async function getPermission(): Promise<NotificationPermission> {
    const { status } = await Notifications.getPermissionsAsync();
    if (status !== Notifications.PermissionStatus.GRANTED) return 'denied';
    return (await hasChannels) && (await isRemindersChannelOff()) ? 'denied' : 'granted';
  }

  return {
    getPermission,
    async requestPermission() {
      await hasChannels;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },
    async schedule(patientId, time, { id, kind, title, body }) {
      await hasChannels;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: patientId ? { kind, patientId } : { kind },
          // A Focus such as Sleep silences all but time-sensitive notifications on iOS.
          interruptionLevel: kind === 'period_end' ? 'active' : 'timeSensitive',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_IDS[kind],
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async pendingIds() {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      return pending.map((request) => request.identifier);
    },
    dismissAllBut,
    onMissed,
    takeLaunchTap,
    onTap,
    openSettings,
    openExactAlarmSettings: () =>
      // The setting came with Android 12. Before that, alarms are always exact.
      sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSettings),
  };
}

function subjectOf({ request }: Notifications.Notification): NotificationSubject | null {
  return subjectSchema.safeParse(request.content.data).data ?? null;
}

async function dismissAllBut(stays: (subject: NotificationSubject) => boolean): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const subject = subjectOf(notification);
    if (subject && !stays(subject)) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

function onMissed(listener: Listener): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const subject = subjectOf(notification);
    if (subject?.kind === 'missed') listener(subject);
  });
  return () => subscription.remove();
}

function takeTap({ notification }: Notifications.NotificationResponse): NotificationSubject | null {
  // Otherwise the same tap would be answered again after a reload.
  Notifications.clearLastNotificationResponse();
  return subjectOf(notification);
}

function takeLaunchTap(): NotificationSubject | null {
  const response = Notifications.getLastNotificationResponse();
  return response && takeTap(response);
}

function onTap(listener: Listener): Unsubscribe {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    const subject = takeTap(response);
    if (subject) listener(subject);
  });
  return () => subscription.remove();
}
