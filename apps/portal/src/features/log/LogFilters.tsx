import { LOG_FILTERS, LOG_FILTER_LABELS } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Chips } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { Hint } from '../../components/Text';
import { useListParams } from '../../components/use-list-params';
import { LAST_DAY } from '../../forms/DayField';
import { Field } from '../../forms/Field';
import { useLogQuery } from './use-log-query';

export function LogFilters(): ReactElement {
  const { change } = useListParams();
  const { query } = useLogQuery();

  return (
    <Row justify="space-between">
      <Chips
        label="Show"
        values={LOG_FILTERS}
        labelOf={(filter) => LOG_FILTER_LABELS[filter]}
        selected={query.filter}
        onSelect={(filter) => change({ filter })}
      />
      <Row>
        <DayFilter name="from" label="First day" />
        <Hint>to</Hint>
        <DayFilter name="to" label="Last day" />
      </Row>
    </Row>
  );
}

function DayFilter({ name, label }: { name: 'from' | 'to'; label: string }): ReactElement {
  const { params, change } = useListParams();
  const { errors } = useLogQuery();

  return (
    <Field label={label} hideLabel error={errors[name]?.[0]}>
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
