import type { ReactElement } from 'react';
import { Empty, Loading, Screen } from '../../components';
import { useChart } from '../../store';

/** While older months are `loading`, the entry may still turn up. */
export function NoSuchEntry({ loading }: { loading: boolean }): ReactElement {
  const { patient } = useChart();
  return (
    <Screen title="Log entry" subtitle={patient.name}>
      {loading ? (
        <Loading />
      ) : (
        <Empty
          icon="search-outline"
          title="This entry isn’t in the log"
          message="Go back and pick one from History."
        />
      )}
    </Screen>
  );
}
