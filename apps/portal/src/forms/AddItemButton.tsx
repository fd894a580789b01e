import { countOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Button } from '../components/buttons/Button';
import { Row } from '../components/layout/Layout';
import { Hint } from '../components/layout/Text';

interface Props {
  /** The "step" of "Add step". */
  noun: string;
  count: number;
  limit: number;
  onAdd: () => void;
}

export function AddItemButton({ noun, count, limit, onAdd }: Props): ReactElement {
  const isFull = count >= limit;
  return (
    <Row>
      <Button icon={IoAdd} disabled={isFull} onClick={onAdd}>
        Add {noun}
      </Button>
      {isFull && <Hint>The limit is {countOf(limit, noun)}.</Hint>}
    </Row>
  );
}
