import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  FormTextField,
  Group,
  Row,
  SaveButton,
  Screen,
  showRefusal,
  useToast,
} from '../../components';
import { useShortNames } from '../../hooks/use-short-name';
import { useAccount, useActions, useCharts } from '../../store';

export function DeleteAccountScreen(): ReactElement {
  const { deleteAccount } = useActions();
  const account = useAccount();
  const shortNameOf = useShortNames();
  const names = useCharts().map(({ patient }) => shortNameOf(patient));
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: '' },
  });

  const submit = form.handleSubmit(async ({ password }) => {
    const outcome = await deleteAccount(password);
    if (outcome.ok) return toast('Your account was deleted');
    showRefusal(form, outcome, ['password']);
  });

  const footer = (
    <SaveButton
      label="Delete my account"
      variant="danger"
      error={form.formState.errors.root?.message}
      onPress={submit}
    />
  );

  return (
    <Screen title="Delete account" subtitle={account?.email} footer={footer}>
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
          tone="clinic"
          title="Your clinic’s access"
          subtitle="It keeps only what it has exported"
        />
        <Row icon="notifications-off-outline" title="Reminders and subscription" />
      </Group>
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint="To confirm that it’s you"
        password
        autoComplete="current-password"
      />
    </Screen>
  );
}
