import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';
import { IconButton } from '../components/Button';
import { Stack } from '../components/Layout';
import styles from './ListItem.module.css';

interface Props {
  /** The "Step" of "Step 3". */
  noun: string;
  index: number;
  highlighted?: boolean;
  buttons: ReactNode;
  children: ReactNode;
}

/** One numbered group of fields in an editable list. */
export function ListItem({ noun, index, highlighted, buttons, children }: Props): ReactElement {
  return (
    <div
      role="group"
      aria-label={`${noun} ${index + 1}`}
      className={clsx(styles.item, highlighted && styles.highlighted)}
    >
      <span className={styles.number} aria-hidden>
        {index + 1}
      </span>
      <Stack gap="sm">{children}</Stack>
      <div className={styles.buttons}>{buttons}</div>
    </div>
  );
}

interface MoveProps {
  index: number;
  count: number;
  onMove: (from: number, to: number) => void;
}

export function MoveButtons({ index, count, onMove }: MoveProps): ReactElement {
  return (
    <>
      <IconButton
        icon={IoArrowUp}
        label="Move up"
        disabled={index === 0}
        onClick={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={IoArrowDown}
        label="Move down"
        disabled={index === count - 1}
        onClick={() => onMove(index, index + 1)}
      />
    </>
  );
}
