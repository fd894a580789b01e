import { LIMITS, PATIENT_FILTERS, type PatientFilter } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { IoCheckmarkDoneOutline, IoPeopleOutline, IoSearch } from 'react-icons/io5';
import { usePatientList } from '../../api/patients';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Pager } from '../../components/Pager';
import { useListParams } from '../../components/use-list-params';
import { Field } from '../../forms/Field';
import { NewLinkCodeButton } from '../link-codes/NewLinkCodeButton';
import { PatientsTable } from './PatientsTable';

const FILTER_LABELS: Record<PatientFilter, string> = {
  all: 'All',
  needs_review: 'Needs review',
  no_sync: 'No recent sync',
  step_complete: 'Step interval complete',
};

export function PatientsPage(): ReactElement {
  const { params, page, change } = useListParams();
  const filter = PATIENT_FILTERS.find((it) => it === params.filter) ?? 'all';
  // A name stays out of the address, and so out of the browser's history.
  const [search, setSearch] = useState('');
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
          <SearchField value={search} onChange={searchFor} />
          <NewLinkCodeButton />
        </>
      }
    >
      <Chips
        label="Show"
        values={PATIENT_FILTERS}
        labelOf={(it) => `${FILTER_LABELS[it]} ${list.data?.counts[it] ?? ''}`}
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

function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  return (
    <Field label="Search by name" hideLabel>
      {(input) => (
        <>
          <IoSearch aria-hidden />
          <input
            {...input}
            type="search"
            placeholder="Search by name"
            autoComplete="off"
            maxLength={LIMITS.nameCharacters}
            value={value}
            onChange={(event) => onChange(event.target.value)}
          />
        </>
      )}
    </Field>
  );
}

interface NoPatientsProps {
  search: string;
  filter: PatientFilter;
  onShowAll: () => void;
}

function NoPatients({ search, filter, onShowAll }: NoPatientsProps): ReactElement {
  const showAll = <Button onClick={onShowAll}>Show all patients</Button>;
  if (search.trim()) {
    return (
      <EmptyState
        icon={IoSearch}
        title="No patient matches"
        message="Check the spelling, or try part of the name."
        action={showAll}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        icon={IoCheckmarkDoneOutline}
        title="Nobody right now"
        message="No patient falls under this filter."
        action={showAll}
      />
    );
  }
  return (
    <EmptyState
      icon={IoPeopleOutline}
      title="No patients yet"
      message="Make a link code and give it to the family. The patient appears here once they enter it in the app."
    />
  );
}
