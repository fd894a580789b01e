import {
  isSameName,
  joinFacts,
  plannedAmount,
  type ClinicPlan,
  type Protocol,
  type StepFood,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import { useState, type ReactElement } from 'react';
import { IoAdd, IoClose } from 'react-icons/io5';
import { useTemplates } from '../../../api/templates';
import { Button, IconButton } from '../../../components/buttons/Button';
import { Loaded } from '../../../components/feedback/Loaded';
import { Hint } from '../../../components/layout/Text';
import { formats } from '../../../formats';
import { Select, type Option } from '../../../forms/SelectField';
import { foodLadders, foodsIn } from '../../protocols/ladders';
import styles from './FoodChanges.module.css';

interface Props {
  plan: ClinicPlan;
  /** The foods that the form already shows. */
  listed: StepFood[];
  onAdd: (ladder: StepFood[]) => void;
}

interface LadderOption extends Option {
  ladder: StepFood[];
}

function laddersIn({ steps }: Protocol, sourceId: string, sourceName: string): LadderOption[] {
  return foodLadders(steps).map(({ id, name, ladder }) => ({
    value: `${sourceId} ${id}`,
    label: `${name} · ${sourceName}`,
    ladder,
  }));
}

function startingAmounts(ladder: StepFood[]): LadderOption[] {
  return ladder.map((food, index) => ({
    value: String(index),
    label: joinFacts(formats.amount(food.plannedMg), formats.measure(plannedAmount(food))),
    ladder: ladder.slice(index),
  }));
}

/** Another protocol may use one of this patient's food ids for a different food. */
function withPatientsFoodId(ladder: StepFood[], { protocol }: ClinicPlan): StepFood[] {
  const known = foodsIn(protocol.steps).find(({ name }) =>
    ladder.some((it) => isSameName(it.name, name)),
  );
  const id = known?.id ?? nanoid();
  return ladder.map((food) => ({ ...food, id }));
}

/** The button and the fields replace each other, which would lose the keyboard's place. */
function takeFocus(control: HTMLElement | null): void {
  control?.focus();
}

/** A new food brings its later amounts along, from one of the clinic's protocols. */
export function AddFood({ plan, listed, onAdd }: Props): ReactElement {
  const [view, setView] = useState<'unopened' | 'open' | 'closed'>('unopened');
  const [source, setSource] = useState<LadderOption>();
  const templates = useTemplates('protocols');

  const isNewFood = ({ ladder }: LadderOption): boolean =>
    !ladder.some((food) => listed.some(({ name }) => isSameName(name, food.name)));

  function close(): void {
    setView('closed');
    setSource(undefined);
  }

  function add({ ladder }: LadderOption): void {
    onAdd(withPatientsFoodId(ladder, plan));
    close();
  }

  if (view !== 'open') {
    return (
      <div className={styles.addButton}>
        <Button
          variant="plain"
          icon={IoAdd}
          ref={view === 'closed' ? takeFocus : undefined}
          onClick={() => setView('open')}
        >
          Add a food
        </Button>
      </div>
    );
  }

  return (
    <Loaded query={templates}>
      {(protocols) => (
        <div className={styles.addFields}>
          <Select
            ref={takeFocus}
            label="New food"
            options={[
              ...laddersIn(plan.protocol, plan.linkId, 'this patient’s protocol'),
              ...protocols.flatMap(({ id, content }) => laddersIn(content, id, content.name)),
            ].filter(isNewFood)}
            value={source?.value}
            onPick={setSource}
          />
          <Select
            label="Starting amount"
            options={startingAmounts(source?.ladder ?? [])}
            value={undefined}
            onPick={add}
          />
          <IconButton icon={IoClose} label="Don’t add a food" onClick={close} />
          <Hint>A food is listed here once it has a protocol under Protocols.</Hint>
        </div>
      )}
    </Loaded>
  );
}
