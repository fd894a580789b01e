import { zodResolver } from '@hookform/resolvers/zod';
import { phoneNameSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField, SaveButton, Sheet, showRefusal } from '../../components';
import { useActions, useSyncStatus } from '../../store';

export const PHONE_NAME_WORDS = {
  title: 'Who uses this phone?',
  message: 'What you log here will carry the name, so everyone can see who gave a dose.',
};

export function PhoneNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { setPhoneName } = useActions();
  const defaultValues = { name: useSyncStatus().phoneName ?? '' };
  const form = useForm({ resolver: zodResolver(phoneNameSchema), defaultValues });

  const submit = form.handleSubmit(async ({ name }) => {
    const outcome = await setPhoneName(name);
    if (outcome.ok) onClose();
    else showRefusal(form, outcome);
  });

  return (
    <Sheet visible {...PHONE_NAME_WORDS} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="Mom, Dad, or any name"
        autoCapitalize="words"
        onSubmitEditing={() => void submit()}
      />
      <SaveButton label="Save name" error={form.formState.errors.root?.message} onPress={submit} />
    </Sheet>
  );
}
