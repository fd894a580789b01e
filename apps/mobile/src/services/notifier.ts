import type { PlannedNotification } from '@smidgen/core';
import { openSettings, sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Unsubscribe } from './unsubscribe';

/** Android does not tell "never asked" from "refused", so both are denied. */
export type NotificationPermission = 'granted' | 'denied';

export type NotificationMessage = Pick<PlannedNotification, 'id' | 'kind' | 'title' | 'body'>;

type PatientListener = (patientId: string) => void;

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** It replaces a pending notification that has the message's id. */
  schedule: (patientId: string, time: Date, message: NotificationMessage) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  pendingIds: () => Promise<string[]>;
  /** Takes the notifications that have fired out of the phone's tray, but for these patients'. */
  dismissAllBut: (patientIds: string[]) => Promise<void>;
  /** Calls back when a missed-dose alert fires while the app is open. */
  onMissed: (listener: PatientListener) => Unsubscribe;
  /** Calls back once for each tap on a notification, the one that started the app included. */
  onTap: (listener: PatientListener) => Unsubscribe;
  openSettings: () => Promise<void>;
  /** Android only: the setting without which a notification can come an hour late. */
  openExactAlarmSettings: () => Promise<void>;
}

const CHANNEL_ID = 'doses';
const dataSchema = z.object({ patientId: z.string(), kind: z.string() });

export function createDeviceNotifier(): Notifier {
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
  const channelReady = createChannel();

  return {
    getPermission,
    async requestPermission() {
      await channelReady;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },
    async schedule(patientId, time, { id, kind, title, body }) {
      await channelReady;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { patientId, kind } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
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
    onTap,
    openSettings,
    openExactAlarmSettings: () =>
      // The setting came with Android 12. Before that, alarms are always exact.
      sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSettings),
  };
}

/** Android shows no permission prompt until the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and missed-dose alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) return 'denied';
  return (await isChannelSwitchedOff()) ? 'denied' : 'granted';
}

/** Android lets a user silence the channel while the app keeps its permission. */
async function isChannelSwitchedOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function dismissAllBut(patientIds: string[]): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const { data } = dataSchema.safeParse(request.content.data);
    if (data && !patientIds.includes(data.patientId)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

function onMissed(listener: PatientListener): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
    const { data } = dataSchema.safeParse(request.content.data);
    if (data?.kind === 'missed') listener(data.patientId);
  });
  return () => subscription.remove();
}

function onTap(listener: PatientListener): Unsubscribe {
  function handle({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the same tap would be answered again after a reload.
    Notifications.clearLastNotificationResponse();
    const { data } = dataSchema.safeParse(notification.request.content.data);
    if (data) listener(data.patientId);
  }

  const startedBy = Notifications.getLastNotificationResponse();
  if (startedBy) handle(startedBy);
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
