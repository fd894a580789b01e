import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { IoArrowDown, IoArrowUp, IoTrashOutline } from 'react-icons/io5';
import { IconButton } from '../components/buttons/Button';
import { Stack } from '../components/layout/Layout';
import styles from './ListItem.module.css';

interface Props {
  /** The "Step" of "Step 3". */
  noun: string;
  index: number;
  count: number;
  highlighted?: boolean;
  canRemove?: boolean;
  extraButton?: ReactNode;
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
  children: ReactNode;
}

/** One numbered group of fields in an editable list. */
export function ListItem({
  noun,
  index,
  count,
  highlighted,
  canRemove = true,
  extraButton,
  onMove,
  onRemove,
  children,
}: Props): ReactElement {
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
      <div className={styles.buttons}>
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
        {extraButton}
        <IconButton
          icon={IoTrashOutline}
          label="Remove"
          disabled={!canRemove}
          onClick={() => onRemove(index)}
        />
      </div>
    </div>
  );
}
