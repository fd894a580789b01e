import { useRouter, type Href } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { showRefusal, useGoBack, useLeaveGuard } from '../components';
import { useDelaySignOut, type Outcome } from '../store';

interface SaveAndLeave {
  /** Leaves the screen once the save is done. A refusal keeps the form and shows in it. */
  saveAndLeave: (save: () => Promise<Outcome>) => Promise<void>;
  /** The same, for a save that has already been made. */
  finish: (outcome: Outcome) => void;
  /** Moves on without asking, to a screen that has been handed what was typed. */
  leaveFor: (href: Href) => void;
  /** A refusal that belongs to no field. */
  error: string | undefined;
  /** Asks before what was typed is lost. Render it anywhere in the screen. */
  leaveSheet: ReactElement;
}

/**
 * A refusal can show beside any of `fields`. Leaving goes back, or to `next`, which takes this
 * screen's place unless it is already open beneath.
 */
export function useSaveAndLeave<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  fields: FieldPath<Typed>[] = [],
  next?: Href,
): SaveAndLeave {
  const { isDirty, errors } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty);
  useDelaySignOut();
  const router = useRouter();
  const goBack = useGoBack();
  // The button can still be tapped while the screen slides away.
  const isSaved = useRef(false);

  function finish(outcome: Outcome): void {
    if (!outcome.ok) return showRefusal(form, outcome, fields);
    isSaved.current = true;
    guard.release();
    if (next) router.dismissTo(next);
    else goBack();
  }

  function leaveFor(href: Href): void {
    guard.release();
    router.replace(href);
  }

  async function saveAndLeave(save: () => Promise<Outcome>): Promise<void> {
    if (!isSaved.current) finish(await save());
  }

  return { saveAndLeave, finish, leaveFor, error: errors.root?.message, leaveSheet: guard.sheet };
}
