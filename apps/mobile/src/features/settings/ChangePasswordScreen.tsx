import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  ErrorNotice,
  FormTextField,
  Screen,
  showRefusal,
  useGoBack,
  useToast,
} from '../../components';
import { useServices } from '../../services/context';
import { useAccount, useActions } from '../../store';
import { NEW_PASSWORD_INPUT } from '../welcome/input-hints';

export function ChangePasswordScreen(): ReactElement {
  const { changePassword } = useActions();
  const { haptics } = useServices();
  const account = useAccount();
  const toast = useToast();
  const goBack = useGoBack();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const save = handleSubmit(async (change) => {
    const outcome = await changePassword(change);
    if (!outcome.ok) return showRefusal({ setError }, outcome, ['currentPassword']);
    haptics.success();
    toast('Password changed');
    goBack();
  });

  return (
    <Screen
      title="Change password"
      subtitle={account?.email}
      footer={
        <>
          <ErrorNotice message={formState.errors.root?.message} />
          <Button label="Save new password" busy={formState.isSubmitting} onPress={() => save()} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label="Current password"
        password
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label="New password"
        password
        {...NEW_PASSWORD_INPUT}
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
      <Banner message="Your other phones will be signed out. They keep whatever hasn’t synced." />
    </Screen>
  );
}
