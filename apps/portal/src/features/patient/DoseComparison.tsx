import type { Step } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoArrowForward } from 'react-icons/io5';
import { Notice } from '../../components/Notice';
import { GroupLabel, Hint } from '../../components/Text';
import { foodText, formats } from '../../formats';
import { isMoreThanDouble } from '../protocols/protocol-concerns';
import styles from './DoseComparison.module.css';

type ShownDose = Pick<Step, 'food' | 'doseMg' | 'route'>;

export function DoseComparison({ from, to }: { from: ShownDose; to: ShownDose }): ReactElement {
  return (
    <>
      <div className={styles.comparison} role="status">
        <Side label="Now" dose={from} />
        <IoArrowForward size={22} aria-hidden />
        <Side label="Next dose" dose={to} />
      </div>
      {isMoreThanDouble(from.doseMg, to.doseMg) && (
        <Notice tone="caution" role="alert">
          That is more than double the current dose.
        </Notice>
      )}
    </>
  );
}

function Side({ label, dose }: { label: string; dose: ShownDose }): ReactElement {
  return (
    <div>
      <GroupLabel>{label}</GroupLabel>
      <p className={styles.amount}>{formats.amount(dose.doseMg)}</p>
      <Hint>{foodText(dose)}</Hint>
    </div>
  );
}
