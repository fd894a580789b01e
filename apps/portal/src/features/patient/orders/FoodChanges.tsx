import { plannedAmount, type ClinicPlan, type StepFood } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { IoArrowForward } from 'react-icons/io5';
import { FoodPicture } from '../../../components/art/Art';
import { Hint } from '../../../components/layout/Text';
import { DOSE_ROUTE_LABELS, formats } from '../../../formats';
import { Select } from '../../../forms/SelectField';
import { foodRows, withFoodChoice } from './food-rows';
import styles from './FoodChanges.module.css';
import type { FoodChoices } from './step-form';

interface Props {
  plan: ClinicPlan;
  stepId: string;
  choices: FoodChoices;
  onChange: (choices: FoodChoices) => void;
  /** Beneath the foods. */
  children: ReactNode;
}

/** The old and the new amount of each food, with the choice to keep or drop it. */
export function FoodChanges({ plan, stepId, choices, onChange, children }: Props): ReactElement {
  const rows = foodRows(plan, stepId, choices);
  return (
    <div className={styles.changes}>
      <ul aria-label="Old and new amounts" aria-live="polite">
        {rows.map(({ id, name, from, to, choice, options }) => (
          <li key={id} className={styles.food}>
            <span className={styles.name}>
              <FoodPicture food={name} size="small" />
              {name}
            </span>
            <Amount food={from} other={to} />
            <IoArrowForward role="img" aria-label="to" />
            <Amount food={to} other={from} isNew />
            {rows.length > 1 && (
              <Select
                label={name}
                hideLabel
                options={options}
                value={choice}
                onPick={({ value }) => onChange(withFoodChoice(choices, id, value))}
              />
            )}
          </li>
        ))}
      </ul>
      {children}
    </div>
  );
}

interface AmountProps {
  food: StepFood | undefined;
  other: StepFood | undefined;
  isNew?: boolean;
}

function Amount({ food, other, isNew }: AmountProps): ReactElement {
  const className = isNew ? styles.newAmount : styles.oldAmount;
  if (!food) return <p className={className}>None</p>;
  return (
    <div>
      <p className={className}>{formats.amount(food.plannedMg)}</p>
      <Hint>{formats.measure(plannedAmount(food))}</Hint>
      {other && other.route !== food.route && <Hint>{DOSE_ROUTE_LABELS[food.route]}</Hint>}
    </div>
  );
}
