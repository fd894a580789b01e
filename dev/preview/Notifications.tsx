import { format } from 'date-fns';
import type { ReactElement } from 'react';
import type { FakeNotification, FakeNotifier } from '../stand-ins/fake-notifier';

interface Props {
  notifier: FakeNotifier;
}

/** The newest notification slides in over the app for a few seconds, as on a phone. */
export function NotificationBanner({ notifier }: Props): ReactElement | null {
  const newest = notifier.fired.at(-1);
  if (!newest) return null;
  return (
    <div key={newest.id} className="dev-banner">
      <NotificationCard notification={newest} onTap={notifier.tap} />
    </div>
  );
}

export function NotificationLists({ notifier }: Props): ReactElement[] {
  const lists = { Fired: [...notifier.fired].reverse(), Pending: notifier.pending() };

  return Object.entries(lists).map(([title, notifications]) => (
    <fieldset key={title}>
      <legend>
        {title} notifications · {notifications.length}
      </legend>
      {notifications.map((notification, index) => (
        <NotificationCard key={index} notification={notification} onTap={notifier.tap} />
      ))}
    </fieldset>
  ));
}

interface CardProps {
  notification: FakeNotification;
  onTap: (notification: FakeNotification) => void;
}

function NotificationCard({ notification, onTap }: CardProps): ReactElement {
  return (
    <button className="dev-notification" onClick={() => onTap(notification)}>
      <small>{format(notification.time, 'EEE d MMM, HH:mm')}</small>
      <strong>{notification.title}</strong>
      {notification.body}
    </button>
  );
}
