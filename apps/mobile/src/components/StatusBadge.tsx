import type { DayStatus } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Badge } from './Badge';
import { STATUS_LOOKS } from './status-looks';

interface StatusBadgeProps {
  status: DayStatus;
  /** Follows the status word, as the time does in "Taken 7:04 PM". */
  detail?: string;
}

export function StatusBadge({ status, detail }: StatusBadgeProps): ReactElement {
  const { label, tone, icon } = STATUS_LOOKS[status];
  return <Badge label={detail ? `${label} ${detail}` : label} tone={tone} icon={icon} />;
}
