import type { ReactElement } from 'react';
import { IoFunnelOutline } from 'react-icons/io5';
import { usePatientLog } from '../../api/patients';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Pager } from '../../components/Pager';
import { useListParams } from '../../components/use-list-params';
import { usePatient } from '../patient/use-patient';
import { ChartCard } from './ChartCard';
import { LogFilters } from './LogFilters';
import styles from './LogTab.module.css';
import { LogTable } from './LogTable';
import { NeedNotice } from './NeedNotice';
import { StepCard } from './StepCard';
import { useLogQuery } from './use-log-query';

export function LogTab(): ReactElement {
  const patient = usePatient();
  const { page, change } = useListParams();
  const log = usePatientLog(patient.linkId, useLogQuery().query);
  // A hold and a pause have their own notices above the tabs.
  const needs = patient.needs.filter(({ kind }) => kind !== 'hold' && kind !== 'paused');

  return (
    <>
      {needs.map((need) => (
        <NeedNotice key={need.label} linkId={patient.linkId} need={need} />
      ))}
      <div className={styles.overview}>
        <ChartCard linkId={patient.linkId} />
        <StepCard patient={patient} />
      </div>
      <LogFilters />
      <Loaded query={log}>
        {({ rows, total }) => (
          <>
            {total > 0 && <LogTable rows={rows} />}
            {total === 0 && (
              <EmptyState
                icon={IoFunnelOutline}
                title="No entries match"
                message="Choose another kind of entry, or other days."
              />
            )}
            <Pager page={page} total={total} onChange={(it) => change({ page: it })} />
          </>
        )}
      </Loaded>
    </>
  );
}
