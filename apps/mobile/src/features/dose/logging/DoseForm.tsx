import { earliestDoseTime, stepName } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { Column, Group, Hint, SaveButton, Screen } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { useDoseDraft } from '../dose-draft';
import { AmountRow } from './AmountRow';
import { ConfirmAmountSheet } from './ConfirmAmountSheet';
import { GivenAtField } from './GivenAtField';
import { NoteRow } from './NoteRow';
import { RefusalActions } from './RefusalActions';
import { useDoseForm, type DoseFormOptions } from './use-dose-form';

interface DoseFormProps extends DoseFormOptions {
  title: string;
  /** For an edit: how far back the dose may be moved. */
  earliestEditedTime?: Date;
  header?: ReactNode;
  /** Goes below the fields. */
  children?: ReactNode;
}

/** A whole screen for a dose's amounts, time and note. It closes once the dose is saved. */
export function DoseForm(props: DoseFormProps): ReactElement {
  const { chart, form } = useDoseDraft();
  const formats = useFormats();
  const name = useShortName();
  const now = useNow();
  const dose = useDoseForm(props);
  const { fields, typedAmounts, advice, unconfirmed, isTimeRefused } = dose;
  const what = typedAmounts?.length === 1 ? typedAmounts.map(formats.quantity).join() : 'dose';

  return (
    <Screen
      title={props.title}
      subtitle={`${name} · ${stepName(advice.stepNumber)}`}
      footer={
        <SaveButton label={`Save ${what} for ${name}`} error={dose.error} onPress={dose.submit} />
      }
    >
      {props.header}
      <Column gap="sm">
        <Group>
          {fields.map((field, index) => (
            <AmountRow
              key={field.food.id}
              field={field}
              index={index}
              isAlone={fields.length === 1}
            />
          ))}
          <GivenAtField
            asRow
            control={form.control}
            name="givenAt"
            defaultTime={props.defaultTime}
            earliest={props.earliestEditedTime ?? earliestDoseTime(chart, now)}
          />
          <NoteRow placeholder="What it was mixed with, how it went" />
        </Group>
        {fields.length > 1 && <Hint>Enter 0 for a food that was left out.</Hint>}
      </Column>
      {isTimeRefused && (
        <RefusalActions givenAt={dose.givenAt} isNewDose={!props.earliestEditedTime} />
      )}
      {props.children}
      {unconfirmed && (
        <ConfirmAmountSheet
          amounts={unconfirmed.amounts}
          advice={advice}
          onConfirm={() => dose.confirm(unconfirmed)}
          onClose={dose.cancelConfirmation}
        />
      )}
    </Screen>
  );
}
