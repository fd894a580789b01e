import type { LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { usePatientLog } from '../../api/patient-log';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Stack } from '../../components/layout/Layout';
import { Hint } from '../../components/layout/Text';
import { Pager } from '../../components/tables/Pager';
import { useListParams } from '../../components/tables/use-list-params';
import { LogFilters } from './LogFilters';
import { LogTable } from './LogTable';
import { useLogQuery } from './use-log-query';

export function PatientLog({ patient }: { patient: LinkedPatient }): ReactElement {
  const { page, change } = useListParams();
  const log = usePatientLog(patient.linkId, useLogQuery().query);

  return (
    <Stack>
      <LogFilters patient={patient} />
      <Loaded query={log}>
        {({ rows, total }) => (
          <>
            {total > 0 && <LogTable rows={rows} />}
            {total === 0 && (
              <EmptyState
                picture="calendar"
                title="No entries match"
                message="Choose another kind of entry, or other days."
              />
            )}
            {total > 0 && (
              <Hint>Times are as the patient’s clock read. Amounts are of protein.</Hint>
            )}
            <Pager page={page} total={total} onChange={(it) => change({ page: it })} />
          </>
        )}
      </Loaded>
    </Stack>
  );
}
