import { PORTAL_LOG_FILTERS, PORTAL_LOG_FILTER_LABELS, type LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Chips } from '../../components/buttons/Chips';
import { Row, Stack } from '../../components/layout/Layout';
import { DayRangeFilter } from '../../components/tables/DayRangeFilter';
import { useListParams } from '../../components/tables/use-list-params';
import { ExportButton } from './ExportButton';
import { useLogQuery } from './use-log-query';

export function LogFilters({ patient }: { patient: LinkedPatient }): ReactElement {
  const { change } = useListParams();
  const { query, errors } = useLogQuery();

  return (
    <Stack gap="sm">
      <Chips
        label="Show"
        values={PORTAL_LOG_FILTERS}
        labelOf={(filter) => PORTAL_LOG_FILTER_LABELS[filter]}
        selected={query.filter}
        onSelect={(filter) => change({ filter })}
      />
      <Row justify="space-between">
        <DayRangeFilter errors={errors} />
        {query.filter !== 'staff_notes' && <ExportButton patient={patient} />}
      </Row>
    </Stack>
  );
}
