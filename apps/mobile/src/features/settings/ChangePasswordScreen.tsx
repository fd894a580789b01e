import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  FormTextField,
  SaveButton,
  Screen,
  showRefusal,
  useGoBack,
  useToast,
} from '../../components';
import { useServices } from '../../services/context';
import { useAccount, useActions } from '../../store';
import { FormIntro } from '../welcome/FormIntro';
import { NEW_PASSWORD_INPUT } from '../welcome/input-hints';

export function ChangePasswordScreen(): ReactElement {
  const { changePassword } = useActions();
  const { haptics } = useServices();
  const account = useAccount();
  const toast = useToast();
  const goBack = useGoBack();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (change) => {
    const outcome = await changePassword(change);
    if (!outcome.ok) return showRefusal(form, outcome, ['currentPassword']);
    haptics.success();
    toast('Password changed');
    goBack();
  });

  return (
    <Screen
      title="Change password"
      footer={
        <SaveButton
          label="Save new password"
          error={errors.root?.message}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormIntro
        icon="key-outline"
        title="A new password for"
        email={account?.email}
        message="Your other phones will be signed out, and their reminders stop until they sign in again. They keep whatever hasn’t synced."
      />
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        password
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        password
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={() => !isSubmitting && void submit()}
      />
    </Screen>
  );
}
