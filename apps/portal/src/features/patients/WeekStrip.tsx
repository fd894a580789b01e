import type { PatientRow } from '@smidgen/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { toneClass } from '../../components/tone';
import { formats } from '../../formats';
import { STATUS_LOOKS } from './status-looks';
import styles from './WeekStrip.module.css';

export function WeekStrip({ days }: { days: PatientRow['lastSevenDays'] }): ReactElement {
  const tiles = days.map(({ day, status }) => ({
    ...STATUS_LOOKS[status],
    words: `${formats.weekday(day)}: ${STATUS_LOOKS[status].label}`,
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
