import { countOf, fromMg, stepName, unitFor, type LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { GroupLabel, Hint } from '../../components/Text';
import { foodText, formats } from '../../formats';
import { stepProgress } from '../patient/step-progress';
import styles from './StepCard.module.css';

export function StepCard({ patient }: { patient: LinkedPatient }): ReactElement {
  const { step, adherence, plan } = patient;
  const unit = unitFor(step.plannedMg);

  return (
    <section className={styles.card} aria-label="Current step">
      <Stack gap="xs">
        <GroupLabel>{foodText(step)}</GroupLabel>
        <p className={styles.amount}>
          <span className={styles.figure}>{formats.number(fromMg(step.plannedMg, unit))}</span>{' '}
          {unit}
        </p>
        <Hint>{stepProgress(patient)}</Hint>
        <Hint>
          {adherence.dosedDays > 0
            ? `${adherence.dosedDays} of ${countOf(adherence.totalDays, 'day')} dosed`
            : 'No doses yet'}
        </Hint>
      </Stack>
      <StepRing number={step.number} total={plan.protocol.steps.length} />
    </section>
  );
}

const RING = { cx: 50, cy: 50, r: 45 };

function StepRing({ number, total }: { number: number | null; total: number }): ReactElement {
  return (
    <svg
      className={styles.ring}
      width={100}
      height={100}
      role="img"
      aria-label={`${stepName(number)} of ${total}`}
    >
      <circle {...RING} stroke="var(--tint-edge)" />
      <circle
        {...RING}
        stroke="var(--action)"
        strokeLinecap="round"
        pathLength={total}
        strokeDasharray={`${number ?? total} ${total}`}
        transform="rotate(-90 50 50)"
      />
      <text className={styles.step} x={50} y={49}>
        {stepName(number)}
      </text>
      <text className={styles.total} x={50} y={67}>
        of {total}
      </text>
    </svg>
  );
}
