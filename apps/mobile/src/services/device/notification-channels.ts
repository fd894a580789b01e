import type { NotificationKind } from '@smidgen/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

type ChannelId = 'reminders' | 'reaction-timer' | 'subscription';

export const CHANNEL_IDS: Record<NotificationKind, ChannelId> = {
  reminder: 'reminders',
  missed: 'reminders',
  deferral_end: 'reminders',
  visit: 'reminders',
  second_dose: 'reaction-timer',
  period_end: 'subscription',
};

// Android fixes a channel's sound and vibration when it is made. To change them, change its id.
const CHANNELS: Record<ChannelId, Notifications.NotificationChannelInput> = {
  reminders: {
    name: 'Reminders and missed-dose alerts',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
  'reaction-timer': {
    name: 'Reaction timer',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800],
    // An alarm sounds with the ringer off too.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  },
  subscription: { name: 'Subscription', importance: Notifications.AndroidImportance.DEFAULT },
};

/** Release 1.0 made it, without vibration. */
const RETIRED_CHANNEL_ID = 'doses';

/** Android shows no permission prompt until the app has a channel. Resolves to whether it has any. */
export async function createChannels(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  for (const [id, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, channel);
  }
  await Notifications.deleteNotificationChannelAsync(RETIRED_CHANNEL_ID);
  return true;
}

/** Android lets a user silence a channel while the app keeps its permission. */
export async function isRemindersChannelOff(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_IDS.reminder);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
