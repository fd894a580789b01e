import type { PatientFilter } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';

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
        picture="signpost"
        title="No patient matches"
        message="Check the spelling, or try part of the name or the chart number."
        action={showAll}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        picture="calendar"
        title="Nobody right now"
        message={
          filter === 'visit_today'
            ? 'No visit is left to record today.'
            : 'No patient falls under this filter.'
        }
        action={showAll}
      />
    );
  }
  return (
    <EmptyState
      picture="sprout"
      title="No patients yet"
      message="Make a link code and give it to the family. The patient appears here once they enter it in the app."
    />
  );
}
