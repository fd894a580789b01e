import type { ReactElement } from 'react';
import { Empty, Loading, Screen } from '../../components';
import { useShortName } from '../../hooks/use-short-name';
import { useLogStatus } from '../../store';

/** While older months are being read, the entry may still turn up. */
export function NoSuchEntry(): ReactElement {
  const patientName = useShortName();
  const { loading } = useLogStatus();
  return (
    <Screen title="Log entry" subtitle={patientName}>
      {loading ? (
        <Loading />
      ) : (
        <Empty
          picture="signpost"
          title="This entry isn’t in the log"
          message="Go back and pick one from History."
        />
      )}
    </Screen>
  );
}
