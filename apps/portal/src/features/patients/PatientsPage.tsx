import { PATIENT_FILTERS, type PatientFilter } from '@smidgen/core';
import type { ReactElement } from 'react';
import { usePatientList } from '../../api/patients';
import { Chips } from '../../components/buttons/Chips';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Pager } from '../../components/tables/Pager';
import { useListParams } from '../../components/tables/use-list-params';
import { NewLinkCodeButton } from '../link-codes/NewLinkCodeButton';
import { NoPatients } from './NoPatients';
import { PatientsTable } from './PatientsTable';
import { SearchField } from '../../components/tables/SearchField';
import { useSearch } from './use-search';

const FILTER_LABELS: Record<PatientFilter, string> = {
  all: 'All',
  needs_review: 'Needs review',
  visit_today: 'Visits today',
  no_sync: 'No recent sync',
  step_complete: 'Step interval complete',
};

export function PatientsPage(): ReactElement {
  const { params, page, change } = useListParams();
  const filter = PATIENT_FILTERS.find((it) => it === params.filter) ?? 'all';
  const [search, setSearch] = useSearch();
  const list = usePatientList({ search, filter, page });

  function searchFor(text: string): void {
    setSearch(text);
    if (page > 1) change({ page: 1 });
  }

  function showAll(): void {
    setSearch('');
    change({ filter: '' });
  }

  return (
    <Page
      title="Patients"
      actions={
        <>
          <SearchField placeholder="Name or chart number" value={search} onChange={searchFor} />
          <NewLinkCodeButton />
        </>
      }
    >
      <Chips
        label="Show"
        values={PATIENT_FILTERS}
        labelOf={(it) => FILTER_LABELS[it]}
        counts={list.data?.counts}
        selected={filter}
        onSelect={(it) => change({ filter: it })}
      />
      <Loaded query={list}>
        {({ rows, total }) => (
          <>
            {total > 0 && <PatientsTable patients={rows} />}
            {total === 0 && <NoPatients search={search} filter={filter} onShowAll={showAll} />}
            <Pager page={page} total={total} onChange={(it) => change({ page: it })} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
