import type { Patient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../components';
import { useShortNames } from '../../hooks/use-short-name';

interface SamePatientQuestionProps {
  /** The one who is already on the account. */
  patient: Patient;
  onOpen: () => void;
  onAddAnother: () => void;
}

export function SamePatientQuestion({
  patient,
  onOpen,
  onAddAnother,
}: SamePatientQuestionProps): ReactElement {
  const name = useShortNames()(patient);
  return (
    <Banner
      tone="caution"
      icon="people"
      title={`${name} is already on this account`}
      message="The name and date of birth are the same. With two logs for one person, a dose could be given twice, or after a reaction."
    >
      <Button label={`Open ${name}`} onPress={onOpen} />
      <Button label="This is someone else" variant="card" onPress={onAddAnother} />
    </Banner>
  );
}
