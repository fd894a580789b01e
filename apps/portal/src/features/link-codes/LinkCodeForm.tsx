import { zodResolver } from '@hookform/resolvers/zod';
import {
  LINKED_ELSEWHERE,
  LINK_CODE_DAYS,
  newLinkCodeSchema,
  patientContactSchema,
  type ActionPlan,
  type IssuedLinkCode,
  type NewLinkCode,
  type Protocol,
  type Template,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createLinkCode } from '../../api/link-codes';
import { PortalError } from '../../api/portal-error';
import { Card } from '../../components/cards/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Columns } from '../../components/layout/Layout';
import { DayField } from '../../forms/DayField';
import { Form, SubmitButton } from '../../forms/Form';
import { LeaveGuard } from '../../forms/LeaveGuard';
import { SaveBar } from '../../forms/SaveBar';
import { SelectField, type Option } from '../../forms/SelectField';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { MedicationsCard } from '../medications/MedicationsCard';
import { stepOption } from '../protocols/step-options';

const schema = patientContactSchema.extend({
  patientName: newLinkCodeSchema.shape.patientName,
  birthDate: newLinkCodeSchema.shape.birthDate,
  protocolId: z.string().min(1, 'Choose a protocol.'),
  stepId: z.string().min(1, 'Choose a step.'),
  actionPlanId: z.string().min(1, 'Choose an action plan.'),
  medications: newLinkCodeSchema.shape.medications,
  startsPaused: z.boolean(),
});

/** For a clinic that keeps no action plan. */
const STANDARD_PLAN: Option = { value: 'standard', label: 'Standard action plan' };

const templateOption = ({ id, content }: Template<{ name: string }>): Option => ({
  value: id,
  label: content.name,
});

interface Props {
  protocols: Template<Protocol>[];
  actionPlans: Template<ActionPlan>[];
  onMade: (code: IssuedLinkCode) => void;
}

/** Where there is a choice, none is made for the user: a default could be the wrong food. */
function theOnly<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

export function LinkCodeForm({ protocols, actionPlans, onMade }: Props): ReactElement {
  const planOptions = actionPlans.length > 0 ? actionPlans.map(templateOption) : [STANDARD_PLAN];
  const protocolWith = (protocolId: string): Protocol | undefined =>
    protocols.find(({ id }) => id === protocolId)?.content;

  const form = useForm({
    defaultValues: {
      patientName: '',
      birthDate: '',
      chartNumber: '',
      parentName: '',
      parentPhone: '',
      protocolId: theOnly(protocols)?.id ?? '',
      stepId: theOnly(protocols)?.content.steps[0]?.id ?? '',
      actionPlanId: theOnly(planOptions)?.value ?? '',
      medications: [],
      startsPaused: true,
    },
    resolver: zodResolver(schema),
  });
  const protocol = protocolWith(useWatch({ control: form.control, name: 'protocolId' }));
  const stepId = useWatch({ control: form.control, name: 'stepId' });
  const startsPaused = useWatch({ control: form.control, name: 'startsPaused' });
  const medications = useController({ control: form.control, name: 'medications' }).field;
  const [secondLink, setSecondLink] = useState<{ request: NewLinkCode; warning: string }>();

  function startOnFirstStep(protocolId: string): void {
    form.setValue('stepId', protocolWith(protocolId)?.steps[0]?.id ?? '', { shouldValidate: true });
    form.setValue('startsPaused', true);
  }

  /** A patient who is past the first step already doses, and a pause would break that off. */
  function matchPauseToStep(pickedId: string): void {
    const firstId = protocol?.steps[0]?.id;
    if (pickedId === firstId) form.setValue('startsPaused', true);
    else if (stepId === firstId) form.setValue('startsPaused', false);
  }

  async function make({
    protocolId,
    actionPlanId,
    ...values
  }: z.infer<typeof schema>): Promise<void> {
    const chosen = protocolWith(protocolId);
    if (!chosen || !planOptions.some(({ value }) => value === actionPlanId)) {
      throw new Error('A colleague has deleted that protocol or action plan. Choose another.');
    }
    const actionPlan = actionPlans.find(({ id }) => id === actionPlanId)?.content ?? null;
    const request = { ...values, protocol: chosen, actionPlan };

    try {
      onMade(await createLinkCode(request));
    } catch (error) {
      if (!(error instanceof PortalError && error.code === LINKED_ELSEWHERE)) throw error;
      setSecondLink({ request, warning: error.message });
    }
  }

  return (
    <Form form={form} onSubmit={make}>
      <Card title="Patient">
        <Columns shares={[3, 2, 2]}>
          <TextField name="patientName" label="Full name" autoFocus />
          <DayField
            name="birthDate"
            label="Date of birth"
            hint="It must match the one in the app."
          />
          <TextField name="chartNumber" label="Chart number (optional)" />
          <TextField name="parentName" label="Parent’s name (optional)" />
          <TextField name="parentPhone" label="Their phone (optional)" type="tel" />
        </Columns>
      </Card>
      <Card
        title="Plan"
        hint="The patient gets copies, which you can tailor once the family has linked."
      >
        <Columns shares={[1, 1]}>
          <SelectField
            name="protocolId"
            label="Protocol"
            options={protocols.map(templateOption)}
            onPick={startOnFirstStep}
          />
          <SelectField
            name="stepId"
            label="Starting step"
            options={protocol?.steps.map(stepOption) ?? []}
            onPick={matchPauseToStep}
          />
          <SelectField name="actionPlanId" label="Action plan" options={planOptions} />
        </Columns>
        <SwitchField
          name="startsPaused"
          label="Wait for a first dose at the clinic"
          hint={
            startsPaused
              ? 'Dosing is paused until you record a tolerated visit. Turn this off if the patient already doses at home.'
              : 'The starting step is due at home as soon as the family enters the code.'
          }
        />
      </Card>
      <MedicationsCard medications={medications.value} onChange={medications.onChange} />
      <SaveBar status={`A code works once, for ${LINK_CODE_DAYS} days.`}>
        <SubmitButton>Make link code</SubmitButton>
      </SaveBar>
      {form.formState.isDirty && <LeaveGuard />}
      {secondLink && (
        <ConfirmDialog
          title="Make a second code?"
          description={secondLink.warning}
          confirmLabel="Make it anyway"
          onConfirm={() =>
            createLinkCode({ ...secondLink.request, confirmedSecondLink: true }).then(onMade)
          }
          onClose={() => setSecondLink(undefined)}
        />
      )}
    </Form>
  );
}
