import {
  LIMITS,
  listText,
  orderedLowerDose,
  type LinkedPatient,
  type StepFood,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Notice } from '../../../components/feedback/Notice';
import { SelectField } from '../../../forms/SelectField';
import { SwitchField } from '../../../forms/SwitchField';
import { patientNow } from '../../../patient-time';
import { isMoreThanDouble } from '../../protocols/protocol-concerns';
import { stepOption } from '../../protocols/step-options';
import { AddFood } from './AddFood';
import { withAddedFood } from './food-rows';
import { FoodChanges } from './FoodChanges';
import { chosenFoods, currentFoods, defaultFoodChoices, type StepValues } from './step-form';

function SteepRiseNotice({ from, to }: { from: StepFood[]; to: StepFood[] }): ReactElement | null {
  const steep = to.filter((next) =>
    from.some(({ id, plannedMg }) => id === next.id && isMoreThanDouble(plannedMg, next.plannedMg)),
  );
  if (steep.length === 0) return null;
  const which = to.length > 1 ? ` of ${listText(steep.map(({ name }) => name))}` : '';
  return (
    <Notice tone="caution" role="alert">
      That is more than double the current dose{which}.
    </Notice>
  );
}

export function StepFields({
  patient,
  label,
}: {
  patient: LinkedPatient;
  label: string;
}): ReactElement {
  const { plan } = patient;
  const stepId = useWatch<StepValues, 'stepId'>({ name: 'stepId' });
  const { value: choices, onChange } = useController<StepValues, 'foods'>({ name: 'foods' }).field;
  const foods = chosenFoods(plan, { stepId, ...choices });
  const lowerDose = orderedLowerDose(patient.chart, patientNow(patient));

  const steps = plan.protocol.steps.map((step, index) => {
    const option = stepOption(step, index);
    return step.id === plan.stepId ? { ...option, label: `${option.label} · current` } : option;
  });

  return (
    <>
      <SelectField
        name="stepId"
        label={label}
        options={steps}
        onPick={(picked) => onChange(defaultFoodChoices(plan, picked))}
      />
      {stepId && (
        <FoodChanges plan={plan} stepId={stepId} choices={choices} onChange={onChange}>
          {foods.length < LIMITS.foodsPerStep && (
            <AddFood
              plan={plan}
              listed={[...currentFoods(plan), ...foods]}
              onAdd={(ladder) => onChange(withAddedFood(choices, ladder))}
            />
          )}
        </FoodChanges>
      )}
      <SteepRiseNotice from={currentFoods(plan)} to={foods} />
      {lowerDose && (
        <SwitchField
          name="endsLowerDose"
          label="End the lower dose"
          hint={`Otherwise it goes on, at ${lowerDose.percentOfDose}% of the step’s dose.`}
        />
      )}
    </>
  );
}
