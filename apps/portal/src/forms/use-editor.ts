import { zodResolver } from '@hookform/resolvers/zod';
import { STALE_SAVE } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { hasCode } from '../api/portal-error';
import { useToast } from '../components/feedback/Toast';

/** Form values, with the version of the record that they come from. A new record has version 0. */
export interface Versioned<Values> {
  version: number;
  values: Values;
}

export interface EditedRecord<Values extends FieldValues, Content> {
  /** The newest version that has been loaded from the server. */
  latest: Versioned<Values>;
  schema: z.ZodType<Content, Values>;
  toValues: (content: Content) => Values;
  onSave: (content: Content, version: number) => Promise<{ version: number }>;
}

interface Editing<Values extends FieldValues, Content> {
  form: UseFormReturn<Values, unknown, Content>;
  isSaving: boolean;
  /** A colleague saved a different version while this form had unsaved changes. */
  hasConflict: boolean;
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
  const hasNewerVersion = latest.version > base.version;
  // A newer version that equals the form is our own save, whose response was lost.
  const changedByColleague =
    !isEqual(latest.values, base.values) && !isEqual(latest.values, form.getValues());
  const hasConflict = hasNewerVersion && isDirty && changedByColleague;
  // In a conflict the form keeps its old version number, so that the server refuses the save.
  if (hasNewerVersion && !hasConflict) setBase(latest);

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
    // Our own save also arrives as a newer version, which is no conflict.
    hasConflict: hasConflict && !saving.isPending,
    wasRefusedAsStale: hasCode(saving.error, STALE_SAVE),
    save,
    discard: () => startFrom(latest),
  };
}
