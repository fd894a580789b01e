import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { DialogButton } from '../components/dialogs/DialogButton';
import { Stack } from '../components/layout/Layout';
import { Notice } from '../components/feedback/Notice';
import { Form, SubmitButton } from './Form';
import { LeaveGuard } from './LeaveGuard';
import { SaveBar } from './SaveBar';
import { useEditor, type EditedRecord } from './use-editor';

const CONFLICT_MESSAGE =
  'Someone else changed this after you opened it, so your change was not saved. Load their version, then make your change again.';
const OTHER_PART_CHANGED_MESSAGE =
  'Someone else changed another part of this plan, so your change was not saved. Save again if it still applies.';

interface Props<Values extends FieldValues, Content> extends EditedRecord<Values, Content> {
  /** What must be confirmed before the content is saved, a sentence each. */
  concernsOf?: (content: Content) => string[];
  children: ReactNode;
}

/** A form over a record that colleagues can change too. */
export function Editor<Values extends FieldValues, Content>({
  concernsOf = () => [],
  children,
  ...record
}: Props<Values, Content>): ReactElement {
  const { form, isSaving, hasConflict, wasRefusedAsStale, save, discard } = useEditor(record);
  const [unconfirmed, setUnconfirmed] = useState<Content | null>(null);
  const { isDirty } = form.formState;
  const staleReason = hasConflict ? CONFLICT_MESSAGE : OTHER_PART_CHANGED_MESSAGE;

  async function saveOrAsk(content: Content): Promise<void> {
    if (concernsOf(content).length > 0 && !hasConflict) setUnconfirmed(content);
    else await save(content);
  }

  return (
    <Form form={form} onSubmit={saveOrAsk}>
      {/* Anything typed during a save would be replaced by its result. */}
      <div inert={isSaving}>
        <Stack>{children}</Stack>
      </div>
      {(isDirty || record.latest.version === 0) && (
        <SaveBar
          status={hasConflict ? 'A colleague has saved a newer version.' : 'Not saved yet.'}
          refusal={wasRefusedAsStale ? staleReason : undefined}
        >
          {isDirty && (
            <DiscardButton
              label={hasConflict ? 'Load their version' : 'Discard'}
              onDiscard={discard}
            />
          )}
          <SubmitButton>Save</SubmitButton>
        </SaveBar>
      )}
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
    </Form>
  );
}

function DiscardButton({
  label,
  onDiscard,
}: {
  label: string;
  onDiscard: () => void;
}): ReactElement {
  return (
    <DialogButton label={label}>
      {(close) => (
        <ConfirmDialog
          title="Discard your changes?"
          description="The page goes back to what was last saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard changes"
          destructive
          onConfirm={onDiscard}
          onClose={close}
        />
      )}
    </DialogButton>
  );
}
