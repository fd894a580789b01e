import { STATUS_LABELS, type TodayStatus } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Badge } from './Badge';
import { STATUS_LOOKS } from './status-looks';

interface StatusBadgeProps {
  status: TodayStatus;
  /** Follows the status word, as the time does in "Taken 7:04 PM". */
  detail?: string;
}

export function StatusBadge({ status, detail }: StatusBadgeProps): ReactElement {
  const label = STATUS_LABELS[status];
  return <Badge label={detail ? `${label} ${detail}` : label} {...STATUS_LOOKS[status]} />;
}
