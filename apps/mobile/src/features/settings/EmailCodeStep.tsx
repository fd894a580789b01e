import { zodResolver } from '@hookform/resolvers/zod';
import { confirmEmailSchema } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Column,
  FormTextField,
  SaveButton,
  Screen,
  showRefusal,
  useGoBack,
  useToast,
} from '../../components';
import { useServices } from '../../services/context';
import { useActions, type Outcome } from '../../store';
import { FormIntro } from '../welcome/FormIntro';
import { CODE_INPUT } from '../welcome/input-hints';

interface EmailCodeStepProps {
  /** The address that the code went to. */
  email: string;
  reason: string;
  doneMessage: string;
  sendCode: () => Promise<Outcome>;
  onBack?: () => void;
  /** More buttons, under "Send a new code". */
  children?: ReactNode;
}

export function EmailCodeStep(props: EmailCodeStepProps): ReactElement {
  const { email, reason, doneMessage, sendCode, onBack, children } = props;
  const { confirmEmail } = useActions();
  const { haptics } = useServices();
  const toast = useToast();
  const goBack = useGoBack();
  const form = useForm({
    resolver: zodResolver(confirmEmailSchema),
    defaultValues: { email, code: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (confirmation) => {
    const outcome = await confirmEmail(confirmation);
    if (!outcome.ok) return showRefusal(form, outcome, ['code']);
    haptics.success();
    toast(doneMessage);
    goBack();
  });

  async function sendAgain(): Promise<void> {
    const outcome = await sendCode();
    if (!outcome.ok) return showRefusal(form, outcome);
    form.reset();
    toast('A new code is on its way');
  }

  return (
    <Screen title="Confirm email" onBack={onBack}>
      <FormIntro icon="mail-outline" title="Check your email" email={email} message={reason} />
      <FormTextField control={form.control} name="code" label="Code" {...CODE_INPUT} />
      <SaveButton
        label="Confirm"
        error={errors.root?.message}
        busy={isSubmitting}
        onPress={submit}
      />
      <Column gap="xs">
        <Button label="Send a new code" variant="text" size="small" onPress={sendAgain} />
        {children}
      </Column>
    </Screen>
  );
}
