import type { PatientRow } from '@smidgen/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { toneClass } from '../../components/status/tone';
import { formats } from '../../formats';
import { DAY_ICONS, PORTAL_STATUS_LABELS, STATUS_TONES } from './status-looks';
import styles from './WeekStrip.module.css';

export function WeekStrip({ days }: { days: PatientRow['lastSevenDays'] }): ReactElement {
  const tiles = days.map(({ day, status }) => ({
    tone: STATUS_TONES[status],
    Icon: DAY_ICONS[status],
    words: `${formats.weekday(day)}: ${PORTAL_STATUS_LABELS[status]}`,
  }));

  return (
    <div className={styles.week} role="img" aria-label={tiles.map(({ words }) => words).join('. ')}>
      {tiles.map(({ words, tone, Icon }) => (
        <span
          key={words}
          className={clsx(styles.day, Icon ? toneClass(tone) : styles.open)}
          title={words}
        >
          {Icon && <Icon aria-hidden />}
        </span>
      ))}
    </div>
  );
}
