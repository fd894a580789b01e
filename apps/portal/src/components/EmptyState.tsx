import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import styles from './EmptyState.module.css';

interface Props {
  icon: IconType;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, action }: Props): ReactElement {
  return (
    <div className={styles.empty}>
      <Icon className={styles.icon} aria-hidden />
      <h2 className={styles.title}>{title}</h2>
      <p className={styles.message}>{message}</p>
      {action}
    </div>
  );
}
