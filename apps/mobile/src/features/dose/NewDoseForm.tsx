import { extraDoseCircumstance, type DoseInput } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart, type Outcome } from '../../store';
import { EXTRA_DOSE_OFFERS } from './block-words';
import { DoseForm, type DoseFormProps } from './DoseForm';
import { ExtraDoseScreen } from './ExtraDoseScreen';

/** A dose that is refused as the day's own was still eaten, so it can go in as an extra dose. */
export function NewDoseForm(props: DoseFormProps): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const now = useNow();
  const [refused, setRefused] = useState<DoseInput | null>(null);
  const [isExtra, setIsExtra] = useState(false);

  if (refused && isExtra) {
    const note = `${formats.amount(refused.takenMg)}. ${refused.note}`.trim();
    return <ExtraDoseScreen initial={{ givenAt: refused.givenAt, note }} />;
  }

  async function save(input: DoseInput): Promise<Outcome> {
    const outcome = await props.onSave(input);
    setRefused(outcome.ok ? null : input);
    return outcome;
  }

  const circumstance = refused && extraDoseCircumstance(chart, refused.givenAt, now);
  const aboveNote = (
    <>
      {circumstance && (
        <Button
          label={EXTRA_DOSE_OFFERS[circumstance]}
          variant="tint"
          onPress={() => setIsExtra(true)}
        />
      )}
      {props.aboveNote}
    </>
  );

  return <DoseForm {...props} aboveNote={aboveNote} onSave={save} />;
}
