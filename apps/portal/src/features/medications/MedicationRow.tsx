import {
  MEDICATION_KIND_LABELS,
  MEDICATION_ROUTE_LABELS,
  expiryWarning,
  medicationProblem,
  medicationText,
  type Medication,
} from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { IoMedicalOutline, IoMedkitOutline } from 'react-icons/io5';
import { Badge } from '../../components/status/Badge';
import { Hint } from '../../components/layout/Text';
import { formats } from '../../formats';
import styles from './MedicationRow.module.css';

interface Props {
  medication: Medication;
  /** A newer medication of its kind is listed. */
  isSuperseded: boolean;
  children: ReactNode;
}

export function MedicationRow({ medication, isSuperseded, children }: Props): ReactElement {
  const { kind, route, expiresOn } = medication;
  const expiry = expiryWarning(medication, new Date())?.state;
  const problem = medicationProblem(medication, formats.decimalMark);

  return (
    <li className={styles.medication}>
      <span className={styles.tile} aria-hidden>
        {kind === 'epinephrine' ? <IoMedkitOutline /> : <IoMedicalOutline />}
      </span>
      <div className={styles.words}>
        <strong>{medicationText(medication, formats.decimalMark)}</strong>
        <Hint>
          {MEDICATION_KIND_LABELS[kind]} · {MEDICATION_ROUTE_LABELS[route]}
          {expiresOn && ` · Use by ${formats.date(expiresOn)}`}
        </Hint>
        {problem && <Hint>{problem.message} The guide shows no dose until it is corrected.</Hint>}
        {isSuperseded && (
          <Hint>A step shows the newer one, except where the action plan names this one.</Hint>
        )}
      </div>
      {problem && <Badge tone="warning">Needs correcting</Badge>}
      {expiry === 'expired' && <Badge tone="warning">Expired</Badge>}
      {expiry === 'expiring' && <Badge tone="caution">Expires soon</Badge>}
      <div>{children}</div>
    </li>
  );
}
