import type { NotificationSubject } from '@smidgen/core';
import type { Clock } from '@smidgen/mobile/src/services/device/clock';
import type {
  NotificationMessage,
  NotificationPermission,
  Notifier,
} from '@smidgen/mobile/src/services/device/notifier';
import { compareAsc } from 'date-fns/compareAsc';
import { createListeners } from './listeners';

export interface FakeNotification extends NotificationMessage {
  patientId: string | null;
  time: Date;
}

type NotifierCall =
  | { name: 'schedule'; patientId: string | null; time: Date }
  | { name: 'cancel'; id: string }
  | { name: 'requestPermission' | 'openSettings' | 'openExactAlarmSettings' };

export interface FakeNotifier extends Notifier {
  /** What the user answers, or has set in the phone's settings. */
  permission: NotificationPermission;
  /** While it is true, the phone refuses to schedule anything. */
  refusing: boolean;
  calls: NotifierCall[];
  /** Soonest first. */
  pending: () => FakeNotification[];
  /** The ones in the tray, oldest first. */
  fired: FakeNotification[];
  /** Fires those whose time has come. It runs by itself whenever the clock is moved. */
  fireDue: () => void;
  /** With the app closed, the tap waits for the next start. */
  tap: (notification: NotificationSubject) => void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const pending = new Map<string, FakeNotification>();
  const missedAlerts = createListeners<NotificationSubject>();
  const taps = createListeners<NotificationSubject>();
  let launchTap: NotificationSubject | null = null;

  function record(call: NotifierCall): Promise<void> {
    notifier.calls.push(call);
    return Promise.resolve();
  }

  function fire(notification: FakeNotification): void {
    pending.delete(notification.id);
    if (notifier.permission === 'denied') return;
    notifier.fired.push(notification);
    if (notification.kind === 'missed') missedAlerts.notify(notification);
  }

  const notifier: FakeNotifier = {
    permission: 'granted',
    refusing: false,
    calls: [],
    fired: [],
    pending: () => [...pending.values()].sort((a, b) => compareAsc(a.time, b.time)),
    fireDue() {
      const due = notifier.pending().filter(({ time }) => time <= clock.now());
      due.forEach(fire);
    },
    tap(notification) {
      if (taps.isEmpty()) launchTap = notification;
      else taps.notify(notification);
    },

    getPermission: () => Promise.resolve(notifier.permission),
    async requestPermission() {
      await record({ name: 'requestPermission' });
      return notifier.permission;
    },
    schedule(patientId, time, { id, kind, title, body }) {
      if (notifier.refusing)
        return Promise.reject(new Error('Failed to schedule the notification'));
      pending.set(id, { id, kind, title, body, patientId, time });
      return record({ name: 'schedule', patientId, time });
    },
    cancel(id) {
      pending.delete(id);
      return record({ name: 'cancel', id });
    },
    pendingIds: () => Promise.resolve([...pending.keys()]),
    dismissAllBut(stays) {
      notifier.fired = notifier.fired.filter(stays);
      return Promise.resolve();
    },
    onMissed: missedAlerts.add,
    takeLaunchTap() {
      const tap = launchTap;
      launchTap = null;
      return tap;
    },
    onTap: taps.add,
    openSettings: () => record({ name: 'openSettings' }),
    openExactAlarmSettings: () => record({ name: 'openExactAlarmSettings' }),
  };

  clock.subscribe(notifier.fireDue);
  return notifier;
}
