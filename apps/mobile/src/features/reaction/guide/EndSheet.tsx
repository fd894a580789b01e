import { zodResolver } from '@hookform/resolvers/zod';
import { epinephrineDoses, reactionEndingSchema, secondDoseDueAt } from '@smidgen/core';
import type { OpenReaction, ReactionEnding } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Column,
  FormTextField,
  SaveButton,
  Sheet,
  showRefusal,
  useField,
} from '../../../components';
import { useNow } from '../../../services/use-now';
import type { Outcome } from '../../../store';
import { OutcomeChoice } from '../OutcomeChoice';
import type { EndingProps } from './ReactionGuide';

interface EndSheetProps extends EndingProps {
  open: OpenReaction;
  onSave: (ending: ReactionEnding) => Promise<Outcome>;
  /** Left out where the reaction can't be discarded. */
  onDiscard?: () => Promise<Outcome>;
}

export function EndSheet({
  visible,
  open,
  onSave,
  onDiscard,
  onStay,
  onLeave,
}: EndSheetProps): ReactElement {
  const now = useNow();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(reactionEndingSchema),
    defaultValues: { outcome: null, note: '' },
  });
  const outcome = useField(control, 'outcome');

  async function save(ending: ReactionEnding): Promise<void> {
    const saved = await onSave(ending);
    if (!saved.ok) showRefusal({ setError }, saved);
  }

  async function leaveAfter(discarding: Promise<Outcome>): Promise<void> {
    const discarded = await discarding;
    if (discarded.ok) onLeave();
    else showRefusal({ setError }, discarded);
  }

  return (
    <Sheet
      visible={visible}
      title="End this reaction?"
      message={endingWarning(open, now)}
      onClose={onStay}
    >
      <OutcomeChoice value={outcome.value} onChange={outcome.onChange} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Anything the allergist should know"
        multiline
      />
      <Column>
        <SaveButton
          label="Save reaction"
          error={formState.errors.root?.message}
          size="guide"
          onPress={handleSubmit(save)}
        />
        <Button label="Leave it open for now" variant="text" size="guide" onPress={onLeave} />
        {onDiscard && (
          <Button
            label="Discard, I was only looking"
            variant="dangerText"
            size="guide"
            onPress={() => leaveAfter(onDiscard())}
          />
        )}
      </Column>
    </Sheet>
  );
}

function endingWarning(open: OpenReaction, now: Date): string | undefined {
  const dueAt = secondDoseDueAt(open);
  if (dueAt && dueAt > now) return 'Saving stops the timer for a second dose, on every phone.';
  if (open.startedElsewhere) return 'It began on another phone. Saving ends it there too.';

  const lacksEpinephrine = open.tierReached === 'severe' && !epinephrineDoses(open.actionsDone)[0];
  return lacksEpinephrine ? 'Gave epinephrine? You can add it after saving.' : undefined;
}
