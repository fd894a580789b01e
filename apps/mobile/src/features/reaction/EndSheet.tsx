import { zodResolver } from '@hookform/resolvers/zod';
import { reactionEndingSchema, type ReactionEnding } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, FormTextField, SaveButton, Sheet, showRefusal } from '../../components';
import type { Outcome } from '../../store';
import { OutcomeChoice } from './OutcomeChoice';
import type { EndingProps } from './ReactionGuide';

interface EndSheetProps extends EndingProps {
  onSave: (ending: ReactionEnding) => Promise<Outcome>;
  /** Left out once a step is done. */
  onDiscard?: () => void;
}

export function EndSheet({
  visible,
  onSave,
  onDiscard,
  onStay,
  onLeave,
}: EndSheetProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(reactionEndingSchema),
    defaultValues: { outcome: null, note: '' },
  });
  const { field: outcome } = useController({ control, name: 'outcome' });

  async function save(ending: ReactionEnding): Promise<void> {
    const saved = await onSave(ending);
    if (!saved.ok) showRefusal({ setError }, saved);
  }

  function discard(): void {
    onDiscard?.();
    onLeave();
  }

  return (
    <Sheet visible={visible} title="End this reaction?" onClose={onStay}>
      {onDiscard && (
        <Button
          label="Discard, I was only looking"
          variant="dangerTint"
          size="guide"
          onPress={discard}
        />
      )}
      <OutcomeChoice value={outcome.value} onChange={outcome.onChange} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Anything the allergist should know"
        multiline
      />
      <SaveButton
        label="Save reaction"
        error={formState.errors.root?.message}
        size="guide"
        onPress={handleSubmit(save)}
      />
      <Button label="Leave it open for now" variant="text" size="guide" onPress={onLeave} />
    </Sheet>
  );
}
