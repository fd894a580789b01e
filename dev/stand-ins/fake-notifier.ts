import type { Clock } from '@smidgen/mobile/src/services/clock';
import type {
  NotificationMessage,
  NotificationPermission,
  Notifier,
} from '@smidgen/mobile/src/services/notifier';
import { compareAsc } from 'date-fns/compareAsc';
import { createListeners } from './listeners';

export interface FakeNotification extends NotificationMessage {
  patientId: string;
  time: Date;
}

type NotifierCall =
  | { name: 'schedule'; patientId: string; time: Date }
  | { name: 'cancel'; id: string }
  | { name: 'requestPermission' | 'openSettings' | 'openExactAlarmSettings' };

export interface FakeNotifier extends Notifier {
  /** What the user answers, or has set in the phone's settings. */
  permission: NotificationPermission;
  calls: NotifierCall[];
  /** Soonest first. */
  pending: () => FakeNotification[];
  /** The ones in the tray, oldest first. */
  fired: FakeNotification[];
  /** Fires those whose time has come. It runs by itself whenever the clock is moved. */
  fireDue: () => void;
  /** With the app closed, the tap waits for the next start. */
  tap: (notification: { patientId: string }) => void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const pending = new Map<string, FakeNotification>();
  const missedAlerts = createListeners<string>();
  const taps = createListeners<string>();
  const waitingTaps: string[] = [];

  function record(call: NotifierCall): Promise<void> {
    notifier.calls.push(call);
    return Promise.resolve();
  }

  function fire(notification: FakeNotification): void {
    pending.delete(notification.id);
    if (notifier.permission === 'denied') return;
    notifier.fired.push(notification);
    if (notification.kind === 'missed') missedAlerts.notify(notification.patientId);
  }

  const notifier: FakeNotifier = {
    permission: 'granted',
    calls: [],
    fired: [],
    pending: () => [...pending.values()].sort((a, b) => compareAsc(a.time, b.time)),
    fireDue() {
      const due = notifier.pending().filter(({ time }) => time <= clock.now());
      due.forEach(fire);
    },
    tap({ patientId }) {
      if (taps.isEmpty()) waitingTaps.push(patientId);
      else taps.notify(patientId);
    },

    getPermission: () => Promise.resolve(notifier.permission),
    async requestPermission() {
      await record({ name: 'requestPermission' });
      return notifier.permission;
    },
    schedule(patientId, time, { id, kind, title, body }) {
      pending.set(id, { id, kind, title, body, patientId, time });
      return record({ name: 'schedule', patientId, time });
    },
    cancel(id) {
      pending.delete(id);
      return record({ name: 'cancel', id });
    },
    pendingIds: () => Promise.resolve([...pending.keys()]),
    dismissAllBut(patientIds) {
      notifier.fired = notifier.fired.filter(({ patientId }) => patientIds.includes(patientId));
      return Promise.resolve();
    },
    onMissed: missedAlerts.add,
    onTap(listener) {
      waitingTaps.splice(0).forEach((patientId) => listener(patientId));
      return taps.add(listener);
    },
    openSettings: () => record({ name: 'openSettings' }),
    openExactAlarmSettings: () => record({ name: 'openExactAlarmSettings' }),
  };

  clock.subscribe(notifier.fireDue);
  return notifier;
}
