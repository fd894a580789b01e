import { zodResolver } from '@hookform/resolvers/zod';
import {
  allergistFormSchema,
  dayOf,
  nextVisit,
  saveAllergistDetails,
  timeOnDay,
} from '@smidgen/core';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Card,
  DatePickerField,
  DayField,
  FormTextField,
  Group,
  Hint,
  Introduction,
  SaveButton,
  Screen,
  useField,
} from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveEdit } from '../../hooks/use-save-once';
import { useShortName } from '../../hooks/use-short-name';
import { useNow } from '../../services/use-now';

const NO_ALLERGIST = { name: '', phone: '' };
const NO_VISIT = { day: null, timeOfDay: null };

export function AllergistForm(): ReactElement {
  const { chart, save } = useSaveEdit();
  const name = useShortName();
  const now = useNow();
  const form = useForm({
    resolver: zodResolver(allergistFormSchema(dayOf(now))),
    defaultValues: {
      allergist: chart.patient.allergist ?? NO_ALLERGIST,
      appointment: nextVisit(chart, now) ?? NO_VISIT,
    },
  });
  const { control, formState } = form;
  const { dirtyFields } = formState;
  const day = useField(control, 'appointment.day');
  const time = useField(control, 'appointment.timeOfDay');
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form);

  const submit = form.handleSubmit(({ allergist, appointment }) => {
    const changed = {
      ...(dirtyFields.allergist && { allergist }),
      ...(dirtyFields.appointment && { appointment }),
    };
    return saveAndLeave(() =>
      save((latest, context) => saveAllergistDetails(latest, changed, context), 'Changes saved'),
    );
  });

  function removeVisit(): void {
    day.onChange(null);
    time.onChange(null);
  }

  return (
    <Screen
      title="Your allergist"
      subtitle={name}
      footer={<SaveButton label="Save changes" error={error} onPress={submit} />}
    >
      <Introduction
        picture="calendar"
        title="One tap away"
        message="Wherever Smidgen says to contact your allergist, a button calls this number."
      />
      <Card>
        <FormTextField
          control={control}
          name="allergist.name"
          label="Allergist or clinic"
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="allergist.phone"
          label="Phone"
          inputMode="tel"
          autoComplete="off"
        />
      </Card>
      <Group label="Next visit">
        <DayField asRow label="Day" earliest={dayOf(now)} {...day} />
        {day.value !== null && (
          <DatePickerField
            asRow
            label="Time"
            mode="time"
            value={time.value === null ? null : timeOnDay(day.value, time.value, now)}
            onChange={(date) => time.onChange(lightFormat(date, 'HH:mm'))}
          />
        )}
      </Group>
      <Hint>
        Enter a visit at which a dose may be given. Smidgen then says not to dose at home that day.
      </Hint>
      {day.value !== null && (
        <Button label="Remove the visit" variant="text" onPress={removeVisit} />
      )}
      {leaveSheet}
    </Screen>
  );
}
