import type { ReactElement } from 'react';
import { useLinkCodes } from '../../api/link-codes';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Pager } from '../../components/tables/Pager';
import { Table } from '../../components/tables/Table';
import { useListParams } from '../../components/tables/use-list-params';
import { CodeDialog } from './CodeDialog';
import { CodeRow } from './CodeRow';
import { NewLinkCodeButton } from './NewLinkCodeButton';

export function LinkCodesPage(): ReactElement {
  const { params, page, change } = useListParams();
  const query = useLinkCodes(page);
  const shown = query.data?.rows.find(({ id, state }) => id === params.show && state === 'valid');

  return (
    <Page
      title="Link codes"
      subtitle="A family enters one in the app to link a patient to your clinic."
      actions={<NewLinkCodeButton />}
    >
      <Loaded query={query}>
        {({ rows, total }) =>
          total === 0 ? (
            <EmptyState
              picture="lock"
              title="No link codes yet"
              message="Make one for each patient, with their protocol, action plan and medications."
            />
          ) : (
            <>
              <Table
                label="Link codes"
                columns={['Patient', 'Starts on', 'Code', 'Status']}
                hasActions
              >
                {rows.map((row) => (
                  <CodeRow
                    key={row.id}
                    linkCode={row}
                    onShow={() => change({ page, show: row.id })}
                  />
                ))}
              </Table>
              <Pager page={page} total={total} onChange={(it) => change({ page: it })} />
            </>
          )
        }
      </Loaded>
      {shown && <CodeDialog linkCode={shown} onClose={() => change({ page, show: '' })} />}
    </Page>
  );
}
