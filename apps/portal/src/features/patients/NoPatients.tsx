import type { PatientFilter } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoCheckmarkDoneOutline, IoPeopleOutline, IoSearch } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface Props {
  search: string;
  filter: PatientFilter;
  onShowAll: () => void;
}

export function NoPatients({ search, filter, onShowAll }: Props): ReactElement {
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
