import type { ReactElement } from 'react';
import { LAST_DAY } from '../../forms/DayField';
import { Field } from '../../forms/Field';
import { Row } from '../layout/Layout';
import { Hint } from '../layout/Text';
import { useListParams } from './use-list-params';

/** Sets `from` and `to` in the list's address. */
export function DayRangeFilter({
  errors,
}: {
  errors?: { from?: string[]; to?: string[] };
}): ReactElement {
  return (
    <Row>
      <DayFilter name="from" label="First day" error={errors?.from?.[0]} />
      <Hint>to</Hint>
      <DayFilter name="to" label="Last day" error={errors?.to?.[0]} />
    </Row>
  );
}

interface DayFilterProps {
  name: 'from' | 'to';
  label: string;
  error?: string;
}

function DayFilter({ name, label, error }: DayFilterProps): ReactElement {
  const { params, change } = useListParams();

  return (
    <Field label={label} hideLabel error={error}>
      {(input) => (
        <input
          {...input}
          type="date"
          max={LAST_DAY}
          value={params[name] ?? ''}
          onChange={(event) => change({ [name]: event.target.value })}
        />
      )}
    </Field>
  );
}
