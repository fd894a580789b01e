import { zodResolver } from '@hookform/resolvers/zod';
import { dayOf, familyResetSchema } from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  DayField,
  FormTextField,
  SaveButton,
  Screen,
  showRefusal,
  useAnnouncement,
  useField,
  useToast,
} from '../../components';
import { useNow } from '../../services/use-now';
import { useActions } from '../../store';
import { FormIntro } from './FormIntro';
import { CODE_INPUT, NEW_PASSWORD_INPUT } from './input-hints';

const WHY_BIRTH_DATE =
  'One more step. Your email was never confirmed, so we ask for a date of birth to keep your family’s log safe.';

interface NewPasswordStepProps {
  email: string;
  onBack: () => void;
}

export function NewPasswordStep({ email, onBack }: NewPasswordStepProps): ReactElement {
  const router = useRouter();
  const toast = useToast();
  const today = dayOf(useNow());
  const { confirmPasswordReset, requestPasswordReset, signIn } = useActions();
  const [needsBirthDate, setNeedsBirthDate] = useState(false);
  const form = useForm({
    resolver: zodResolver(familyResetSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const birthDate = useField(form.control, 'birthDate');
  const { errors, isSubmitting } = form.formState;
  useAnnouncement(needsBirthDate ? WHY_BIRTH_DATE : null);

  const submit = form.handleSubmit(async (confirmation) => {
    const reset = await confirmPasswordReset(confirmation);
    if (!reset.ok) {
      // The first time, the date is a question and not a mistake.
      if (reset.field === 'birthDate' && !needsBirthDate) return setNeedsBirthDate(true);
      return showRefusal(form, reset, ['code', 'password', 'birthDate']);
    }

    // The password has changed, so this screen is left even if signing in fails.
    const signedIn = await signIn({ email, password: confirmation.password });
    toast(signedIn.ok ? 'Password changed' : 'Password changed. Sign in with the new one.');
    router.dismissTo(signedIn.ok ? '/' : '/welcome');
  });

  async function sendAgain(): Promise<void> {
    const outcome = await requestPasswordReset(email);
    if (!outcome.ok) return showRefusal(form, outcome);
    form.reset({ ...form.getValues(), code: '' });
    toast('A new code is on its way');
  }

  return (
    <Screen title="Choose a new password" onBack={onBack}>
      <FormIntro
        icon="mail-outline"
        title="Check your email"
        email={email}
        message="If this address has an account, the code goes there. Use the newest one within 15 minutes."
      />
      <FormTextField control={form.control} name="code" label="Code" {...CODE_INPUT} />
      <FormTextField
        control={form.control}
        name="password"
        label="New password"
        hint="Your other phones will be signed out."
        password
        {...NEW_PASSWORD_INPUT}
        returnKeyType="go"
        onSubmitEditing={() => !isSubmitting && void submit()}
      />
      {needsBirthDate && (
        <DayField
          label="A patient’s date of birth"
          hint={WHY_BIRTH_DATE}
          latest={today}
          {...birthDate}
        />
      )}
      <SaveButton
        label="Save and sign in"
        error={errors.root?.message}
        busy={isSubmitting}
        onPress={submit}
      />
      <Button label="Send a new code" variant="text" size="small" onPress={sendAgain} />
    </Screen>
  );
}
