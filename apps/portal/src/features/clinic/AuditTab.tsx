import { AUDIT_LABELS } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useAuditEvents } from '../../api/clinic';
import { Loaded } from '../../components/Loaded';
import { Pager } from '../../components/Pager';
import { Table } from '../../components/Table';
import { useListParams } from '../../components/use-list-params';
import { clinicTime } from '../../formats';

export function AuditTab(): ReactElement {
  const { page, change } = useListParams();

  return (
    <Loaded query={useAuditEvents(page)}>
      {({ rows, total }) => (
        <>
          <Table label="Audit list" columns={['When', 'Who', 'What', 'Concerning']}>
            {rows.map(({ id, at, staffName, action, subject, linkId }) => (
              <tr key={id}>
                <th scope="row" className="one-line">
                  {clinicTime(at)}
                </th>
                <td className="long-text">{staffName}</td>
                <td>{AUDIT_LABELS[action]}</td>
                <td className="long-text">
                  {linkId ? <Link to={`/patients/${linkId}`}>{subject}</Link> : subject}
                </td>
              </tr>
            ))}
          </Table>
          <Pager page={page} total={total} onChange={(it) => change({ page: it })} />
        </>
      )}
    </Loaded>
  );
}
