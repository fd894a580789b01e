import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountSchema, firstName } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  ErrorNotice,
  FormTextField,
  Group,
  Row,
  Screen,
  showRefusal,
  useToast,
} from '../../components';
import { useAccount, useActions, useCharts } from '../../store';

export function DeleteAccountScreen(): ReactElement {
  const { deleteAccount } = useActions();
  const account = useAccount();
  const names = useCharts().map(({ patient }) => firstName(patient.name));
  const toast = useToast();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: '' },
  });

  const confirm = handleSubmit(async ({ password }) => {
    const outcome = await deleteAccount(password);
    if (outcome.ok) return toast('Your account was deleted');
    showRefusal({ setError }, outcome, ['password']);
  });

  return (
    <Screen
      title="Delete account"
      subtitle={account?.email}
      footer={
        <>
          <ErrorNotice message={formState.errors.root?.message} />
          <Button label="Delete my account" variant="danger" onPress={() => confirm()} />
        </>
      }
    >
      <Banner
        large
        tone="danger"
        title="This can’t be undone"
        message="To keep a patient’s log, export it from their History first."
      />
      <Group label="What is removed">
        <Row
          icon="people-outline"
          title="All patients and their logs"
          subtitle={names.join(', ')}
        />
        <Row
          icon="business-outline"
          title="Your clinic’s access"
          subtitle="It keeps only what it has exported"
        />
        <Row icon="notifications-off-outline" title="Reminders and subscription" />
      </Group>
      <FormTextField
        control={control}
        name="password"
        label="Password"
        hint="To confirm that it’s you"
        password
        autoComplete="current-password"
        returnKeyType="done"
      />
    </Screen>
  );
}
