import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircle } from 'react-icons/io5';
import styles from './Notice.module.css';
import { toneClass, type Tone } from '../status/tone';

interface Props {
  tone: Tone;
  icon?: IconType;
  title?: string;
  action?: ReactNode;
  role?: 'alert' | 'status';
  children?: ReactNode;
}

export function Notice({
  tone,
  icon: Icon = IoAlertCircle,
  title,
  action,
  role,
  children,
}: Props): ReactElement {
  return (
    <div className={clsx(styles.notice, toneClass(tone))} role={role}>
      <Icon aria-hidden />
      <div className={styles.words}>
        {title && <p className={styles.title}>{title}</p>}
        <div className={styles.message}>{children}</div>
      </div>
      {action}
    </div>
  );
}

/** Shows and announces why something was not done, when there is a message. */
export function Failure({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Notice tone="warning" role="alert">
      {message}
    </Notice>
  );
}
