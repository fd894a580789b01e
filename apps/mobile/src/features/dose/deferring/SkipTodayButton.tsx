import {
  LIMITS,
  SKIP_REASONS,
  SKIP_REASON_LABELS,
  afterWait,
  dayOf,
  skipToday,
  startOfNextDay,
  type SkipReason,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Button, Chip, ConfirmSheet, Inline, TextField } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { useDoseDraft } from '../dose-draft';
import { ComingHoldNotice } from './ComingHoldNotice';

interface SkipTodayButtonProps {
  variant: 'text' | 'card';
  likelyReason?: SkipReason;
}

export function SkipTodayButton({ variant, likelyReason }: SkipTodayButtonProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label="Skip today" variant={variant} size="small" onPress={() => setAsking(true)} />
      {isAsking && <SkipSheet likelyReason={likelyReason} onClose={() => setAsking(false)} />}
    </>
  );
}

interface SkipSheetProps {
  likelyReason: SkipReason | undefined;
  onClose: () => void;
}

function SkipSheet({ likelyReason, onClose }: SkipSheetProps): ReactElement {
  const { chart, form, saveAndLeave } = useDoseDraft();
  const name = useShortName();
  const now = useNow();
  const today = useFormats().weekday(dayOf(now));
  const [reason, setReason] = useState(likelyReason);
  const [note, setNote] = useState(form.getValues('note'));
  const [error, setError] = useState<string | null>(null);

  function choose(chosen: SkipReason): void {
    setReason(chosen);
    setError(null);
  }

  async function skip(): Promise<void> {
    if (!reason) return setError('Choose a reason.');
    const outcome = await saveAndLeave(
      (fresh, context) => skipToday(fresh, { reason, note }, context),
      `${name} skips today’s dose`,
    );
    if (!outcome.ok) setError(outcome.message);
  }

  return (
    <ConfirmSheet
      visible
      title="Why skip today?"
      message={`${name} will have no dose for the rest of ${today}. Never give extra to make up for it.`}
      confirmLabel={`Skip ${today}’s dose`}
      error={error}
      onConfirm={skip}
      onClose={onClose}
    >
      <Inline wrap role="radiogroup" aria-label="Reason">
        {SKIP_REASONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={SKIP_REASON_LABELS[option]}
            selected={option === reason}
            onPress={() => choose(option)}
          />
        ))}
      </Inline>
      <TextField
        label="Note (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteCharacters}
      />
      <ComingHoldNotice wait={afterWait(chart, startOfNextDay(now), now)} />
    </ConfirmSheet>
  );
}
