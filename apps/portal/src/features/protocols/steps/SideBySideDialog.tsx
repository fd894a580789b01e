import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useTemplates } from '../../../api/templates';
import { Loaded } from '../../../components/feedback/Loaded';
import { formats } from '../../../formats';
import { FormDialog } from '../../../forms/FormDialog';
import { SelectField } from '../../../forms/SelectField';
import { foodLadders } from '../ladders';
import { stepFormSchema, stepValues, type ProtocolValues } from '../protocol-form';
import { sideBySide } from './side-by-side';
import { stepOption } from '../step-options';

const stepsSchema = z.array(stepFormSchema(formats.decimalMark));

const schema = z.object({
  templateId: z.string().min(1, 'Choose a protocol.'),
  fromStepId: z.string(),
  besideStepId: z.string(),
});

interface Props {
  typedSteps: ProtocolValues['steps'];
  currentStepId?: string;
  onChange: (steps: ProtocolValues['steps']) => void;
  onClose: () => void;
}

export function SideBySideDialog({
  typedSteps,
  currentStepId,
  onChange,
  onClose,
}: Props): ReactElement {
  const templatesQuery = useTemplates('protocols');
  const isBlank = typedSteps.every(({ foods }) => foods.every(({ name }) => name === ''));
  const steps = isBlank ? [] : stepsSchema.safeParse(typedSteps).data;

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      templateId: '',
      fromStepId: '',
      besideStepId: currentStepId ?? typedSteps[0]?.id ?? '',
    },
  });
  const templateId = useWatch({ control: form.control, name: 'templateId' });
  const templates =
    templatesQuery.data?.filter(({ content }) => foodLadders(content.steps).length === 1) ?? [];
  const added = templates.find(({ id }) => id === templateId)?.content;

  function startOnFirstStep(pickedId: string): void {
    form.setValue(
      'fromStepId',
      templates.find(({ id }) => id === pickedId)?.content.steps[0]?.id ?? '',
    );
  }

  function add(values: z.infer<typeof schema>): Promise<void> {
    if (!steps || !added)
      return Promise.reject(new Error('First fill in the steps that are already there.'));
    const result = sideBySide(steps, { ...values, added });
    if (!result.ok) return Promise.reject(new Error(result.message));

    onChange(result.steps.map((step) => stepValues(step, formats.decimalMark)));
    return Promise.resolve();
  }

  return (
    <FormDialog
      title="Add a protocol’s food"
      description="Its amounts go beside these steps, one to a step. A food that reaches its last amount stays there. The other protocol’s rules are not copied."
      form={form}
      submitLabel="Add to the steps"
      onSubmit={add}
      onClose={onClose}
    >
      <Loaded query={templatesQuery}>
        {() => (
          <SelectField
            name="templateId"
            label="Protocol of one food"
            options={templates.map(({ id, content }) => ({ value: id, label: content.name }))}
            onPick={startOnFirstStep}
          />
        )}
      </Loaded>
      {added && (
        <SelectField name="fromStepId" label="Start at its" options={added.steps.map(stepOption)} />
      )}
      {added && !isBlank && steps && (
        <SelectField name="besideStepId" label="Beside" options={steps.map(stepOption)} />
      )}
    </FormDialog>
  );
}
