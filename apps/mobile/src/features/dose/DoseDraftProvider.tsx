import { zodResolver } from '@hookform/resolvers/zod';
import { doseFormSchema, isEdited, type DoseFormResult, type DoseFormValues } from '@smidgen/core';
import { useNavigation } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useGoBack, useLeaveGuard } from '../../components';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useFormats } from '../../services/use-formats';
import type { Decide, Outcome } from '../../store';
import { DoseDraftContext } from './dose-draft';

interface DoseDraftProviderProps {
  initialNote?: string;
  beforeSave?: () => Promise<void>;
  children: ReactNode;
}

/** Holds the form for the screens inside it, and asks before anything typed there is lost. */
export function DoseDraftProvider({
  initialNote = '',
  beforeSave,
  children,
}: DoseDraftProviderProps): ReactElement {
  const { chart, save } = useSaveOnce(beforeSave);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const form = useForm<DoseFormValues, unknown, DoseFormResult>({
    resolver: zodResolver(doseFormSchema(useFormats().decimalMark)),
    defaultValues: { amounts: [], givenAt: null, note: initialNote },
  });
  const hasTypedWork = useWatch({
    control: form.control,
    compute: ({ amounts, givenAt, note }) =>
      amounts.some(isEdited) || givenAt !== null || note !== initialNote,
  });
  const guard = useLeaveGuard(hasTypedWork);
  // The button can still be tapped while the screen slides away.
  const isSaved = useRef(false);

  async function saveAndLeave(decide: Decide, savedMessage: string): Promise<Outcome> {
    if (isSaved.current) return { ok: true };
    const outcome = await save(decide, savedMessage);
    if (outcome.ok) {
      isSaved.current = true;
      guard.release();
      // The user may have gone back already, while the save waited for its pull.
      if (navigation.isFocused()) goBack();
    }
    return outcome;
  }

  return (
    <DoseDraftContext value={{ chart, form, saveAndLeave }}>
      {children}
      {guard.sheet}
    </DoseDraftContext>
  );
}
