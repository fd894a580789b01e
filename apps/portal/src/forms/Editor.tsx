import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { useToast } from '../components/Toast';
import { Form, SubmitButton } from './Form';
import { LeaveGuard } from './LeaveGuard';
import { SaveBar } from './SaveBar';

/** Form values, with the version of the record that they come from. A new record has version 0. */
export interface Versioned<Values> {
  version: number;
  values: Values;
}

interface Props<Values extends FieldValues, Content> {
  /** The newest that the server is known to hold. */
  latest: Versioned<Values>;
  schema: z.ZodType<Content, Values>;
  toValues: (content: Content) => Values;
  /** What must be confirmed before the content is saved, a sentence each. */
  concernsOf?: (content: Content) => string[];
  onSave: (content: Content, version: number) => Promise<{ version: number }>;
  children: ReactNode;
}

/** A form over a record that colleagues can change too. */
export function Editor<Values extends FieldValues, Content>({
  latest,
  schema,
  toValues,
  concernsOf = () => [],
  onSave,
  children,
}: Props<Values, Content>): ReactElement {
  const toast = useToast();
  const [base, setBase] = useState(latest);
  const [unconfirmed, setUnconfirmed] = useState<Content | null>(null);
  const [discarding, setDiscarding] = useState(false);
  const form = useForm({ values: base.values, resolver: zodResolver(schema) });
  const { isDirty } = form.formState;

  // Typed work stays on the version that it began from, so that the server refuses a stale save.
  const overtaken = latest.version > base.version;
  if (overtaken && (!isDirty || isEqual(latest.values, base.values))) setBase(latest);

  function startFrom(next: Versioned<Values>): void {
    setBase(next);
    form.reset(next.values);
  }

  async function save(content: Content): Promise<void> {
    const { version } = await onSave(content, base.version);
    startFrom({ version, values: toValues(content) });
    toast('Saved');
  }

  async function saveOrAsk(content: Content): Promise<void> {
    if (concernsOf(content).length > 0) setUnconfirmed(content);
    else await save(content);
  }

  return (
    <>
      <Form form={form} onSubmit={saveOrAsk}>
        {children}
        {(isDirty || base.version === 0) && (
          <SaveBar status={overtaken ? 'A colleague has saved a newer version.' : 'Not saved yet.'}>
            {isDirty && (
              <Button onClick={() => setDiscarding(true)}>
                {overtaken ? 'Load the newer version' : 'Discard'}
              </Button>
            )}
            <SubmitButton>Save</SubmitButton>
          </SaveBar>
        )}
      </Form>
      {isDirty && <LeaveGuard />}
      {unconfirmed && (
        <ConfirmDialog
          title="Check before saving"
          description="Make sure that this is what you intend."
          cancelLabel="Keep editing"
          confirmLabel="Confirm and save"
          onConfirm={() => save(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        >
          <Stack gap="sm">
            {concernsOf(unconfirmed).map((concern) => (
              <Notice key={concern} tone="caution">
                {concern}
              </Notice>
            ))}
          </Stack>
        </ConfirmDialog>
      )}
      {discarding && (
        <ConfirmDialog
          title="Discard your changes?"
          description="The page goes back to what was last saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard changes"
          destructive
          onConfirm={() => startFrom(latest)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
