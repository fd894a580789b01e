import { zodResolver } from '@hookform/resolvers/zod';
import { STALE_SAVE } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { hasCode } from '../api/portal-error';
import { useToast } from '../components/Toast';

/** Form values, with the version of the record that they come from. A new record has version 0. */
export interface Versioned<Values> {
  version: number;
  values: Values;
}

export interface EditedRecord<Values extends FieldValues, Content> {
  /** The newest that the server is known to hold. */
  latest: Versioned<Values>;
  schema: z.ZodType<Content, Values>;
  toValues: (content: Content) => Values;
  onSave: (content: Content, version: number) => Promise<{ version: number }>;
}

interface Editing<Values extends FieldValues, Content> {
  form: UseFormReturn<Values, unknown, Content>;
  isSaving: boolean;
  /** A colleague has saved something else in place of what the typed work began from. */
  isOvertaken: boolean;
  wasRefusedAsStale: boolean;
  save: (content: Content) => Promise<void>;
  discard: () => void;
}

export function useEditor<Values extends FieldValues, Content>({
  latest,
  schema,
  toValues,
  onSave,
}: EditedRecord<Values, Content>): Editing<Values, Content> {
  const toast = useToast();
  const [base, setBase] = useState(latest);
  const form = useForm({ values: base.values, resolver: zodResolver(schema) });
  const saving = useMutation({ mutationFn: (content: Content) => onSave(content, base.version) });

  const { isDirty } = form.formState;
  const isBehind = latest.version > base.version;
  // The server holds just what is typed when a save arrived but its answer was lost.
  const isOthersWork =
    !isEqual(latest.values, base.values) && !isEqual(latest.values, form.getValues());
  const isOvertaken = isBehind && isDirty && isOthersWork;
  // Overtaken work stays on the version that it began from, so that the server refuses it.
  if (isBehind && !isOvertaken) setBase(latest);

  function startFrom(next: Versioned<Values>): void {
    setBase(next);
    form.reset(next.values);
    saving.reset();
  }

  async function save(content: Content): Promise<void> {
    try {
      const { version } = await saving.mutateAsync(content);
      startFrom({ version, values: toValues(content) });
      toast('Saved');
    } catch (error) {
      if (!hasCode(error, STALE_SAVE)) throw error;
    }
  }

  return {
    form,
    isSaving: saving.isPending,
    // One's own save arrives as a newer version too.
    isOvertaken: isOvertaken && !saving.isPending,
    wasRefusedAsStale: hasCode(saving.error, STALE_SAVE),
    save,
    discard: () => startFrom(latest),
  };
}
