import {
  AUDIT_ACTIONS,
  AUDIT_FILTERS,
  daySchema,
  instantOf,
  type AuditEvent,
  type AuditQuery,
} from '@smidgen/core';
import { endOfDay, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useAuditEvents } from '../../api/clinic';
import { Chips } from '../../components/buttons/Chips';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Row } from '../../components/layout/Layout';
import { Hint } from '../../components/layout/Text';
import { DayRangeFilter } from '../../components/tables/DayRangeFilter';
import { Pager } from '../../components/tables/Pager';
import { Table } from '../../components/tables/Table';
import { useListParams } from '../../components/tables/use-list-params';
import { clinicTime } from '../../formats';
import { SearchField } from '../../components/tables/SearchField';

const FILTER_LABELS: Record<AuditQuery['filter'], string> = {
  all: 'All',
  care: 'Care',
  views: 'Views',
  links: 'Links',
  templates: 'Templates',
  staff: 'Staff',
};

/** The days are the clinic's own. One that is half typed filters nothing. */
function useAuditQuery(search: string): AuditQuery {
  const { params, page } = useListParams();
  const from = daySchema.safeParse(params.from).data;
  const to = daySchema.safeParse(params.to).data;
  return {
    page,
    filter: AUDIT_FILTERS.find((filter) => filter === params.filter) ?? 'all',
    search,
    since: from && instantOf(parseISO(from)),
    until: to && instantOf(endOfDay(parseISO(to))),
  };
}

export function AuditTab(): ReactElement {
  const { change } = useListParams();
  // A name stays out of the address and the browser's history.
  const [search, setSearch] = useState('');
  const query = useAuditQuery(search);

  function searchFor(text: string): void {
    setSearch(text);
    if (query.page > 1) change({ page: 1 });
  }

  return (
    <>
      <Row justify="space-between">
        <SearchField placeholder="Staff or patient name" value={search} onChange={searchFor} />
        <Chips
          label="Show"
          values={AUDIT_FILTERS}
          labelOf={(filter) => FILTER_LABELS[filter]}
          selected={query.filter}
          onSelect={(filter) => change({ filter })}
        />
        <DayRangeFilter />
      </Row>
      <Loaded query={useAuditEvents(query)}>
        {({ rows, total }) =>
          total === 0 ? (
            <EmptyState
              picture="signpost"
              title="Nothing matches"
              message="Try another name, kind or day."
            />
          ) : (
            <>
              <Table label="Audit list" columns={['When', 'Who', 'What', 'Concerning']}>
                {rows.map((event) => (
                  <AuditRow key={event.id} {...event} />
                ))}
              </Table>
              <Pager page={query.page} total={total} onChange={(page) => change({ page })} />
            </>
          )
        }
      </Loaded>
    </>
  );
}

function AuditRow({ at, staffName, action, subject, detail, linkId }: AuditEvent): ReactElement {
  return (
    <tr>
      <th scope="row" className="one-line">
        {clinicTime(at)}
      </th>
      <td className="long-text">{staffName}</td>
      <td className="long-text">
        {AUDIT_ACTIONS[action].label}
        {detail?.split('\n').map((line, index) => (
          <Hint key={index}>{line}</Hint>
        ))}
      </td>
      <td className="long-text">
        {linkId ? <Link to={`/patients/${linkId}`}>{subject}</Link> : subject}
      </td>
    </tr>
  );
}
