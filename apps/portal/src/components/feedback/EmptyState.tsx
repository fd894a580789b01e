import { PICTURES, type PictureName } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { Art } from '../art/Art';
import styles from './EmptyState.module.css';

interface Props {
  picture: PictureName;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ picture, title, message, action }: Props): ReactElement {
  return (
    <div className={styles.empty}>
      <Art drawing={PICTURES[picture]} width={112} />
      <h2 className={styles.title}>{title}</h2>
      <p className={styles.message}>{message}</p>
      {action}
    </div>
  );
}
