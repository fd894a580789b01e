import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';
import { Notice } from './Notice';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A failed refresh leaves the content in place, and with it whatever was typed there. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactElement {
  const { data, error } = query;
  const retry = (
    <Button
      variant={data === undefined ? undefined : 'outlined'}
      disabled={query.isFetching}
      onClick={() => void query.refetch()}
    >
      Try again
    </Button>
  );

  if (data === undefined) {
    if (!error) return <Loading />;
    return (
      <EmptyState picture="cloud" title="This didn’t load" message={error.message} action={retry} />
    );
  }
  return (
    <>
      {error && (
        <Notice tone="caution" title="This may be out of date" action={retry}>
          {error.message}
        </Notice>
      )}
      {children(data)}
    </>
  );
}
