import type { ActionPlan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { IoCopyOutline } from 'react-icons/io5';
import { useTemplates } from '../../api/templates';
import { Button } from '../../components/buttons/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Row, Stack } from '../../components/layout/Layout';
import { Loaded } from '../../components/feedback/Loaded';
import { actionPlanValues, type ActionPlanValues } from './action-plan-form';

export function CopyFromTemplate(): ReactElement {
  return (
    <DialogButton label="Copy from…" icon={IoCopyOutline}>
      {(close) => <TemplateChoice onClose={close} />}
    </DialogButton>
  );
}

function TemplateChoice({ onClose }: { onClose: () => void }): ReactElement {
  const { reset } = useFormContext<ActionPlanValues>();
  const templates = useTemplates('action-plans');

  function copy(plan: ActionPlan): void {
    reset(actionPlanValues(plan), { keepDefaultValues: true });
    onClose();
  }

  return (
    <Dialog
      title="Copy one of the clinic’s plans"
      description="It replaces what is in the editor. Nothing changes for the patient until you save."
      onClose={onClose}
    >
      <Stack gap="sm">
        <Loaded query={templates}>
          {(plans) =>
            plans.length === 0
              ? 'Your clinic keeps none yet. Add one under Action plans.'
              : plans.map(({ id, content }) => (
                  <Button key={id} variant="outlined" onClick={() => copy(content)}>
                    {content.name}
                  </Button>
                ))
          }
        </Loaded>
      </Stack>
      <Row justify="end">
        <Button onClick={onClose}>Cancel</Button>
      </Row>
    </Dialog>
  );
}
