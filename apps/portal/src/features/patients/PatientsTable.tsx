import { dayAtOffset, type Need, type PatientRow } from '@smidgen/core';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { RowLink, Table } from '../../components/Table';
import { Hint } from '../../components/Text';
import { formats } from '../../formats';
import { NEED_TONES, STATUS_LOOKS } from './status-looks';
import { WeekStrip } from './WeekStrip';

const COLUMNS = ['Patient', 'Needs', 'Step', 'Today', 'Last 7 days', 'Last dose'];

export function PatientsTable({ patients }: { patients: PatientRow[] }): ReactElement {
  return (
    <Table label="Patients" columns={COLUMNS}>
      {patients.map(({ linkId, name, birthDate, needs, step, today, lastSevenDays, lastDose }) => (
        <tr key={linkId}>
          <th scope="row">
            <RowLink to={`/patients/${linkId}`}>{name}</RowLink>
            <Hint>{formats.date(birthDate)}</Hint>
          </th>
          <td>
            <Row gap="xs">
              {needs.map((need) => (
                <NeedLabel key={need.label} need={need} />
              ))}
            </Row>
          </td>
          <td>
            {step.number}&nbsp;·&nbsp;{step.food} {formats.amount(step.plannedMg)}
          </td>
          <td className="one-line">
            {today === 'unknown' ? (
              <Hint>{STATUS_LOOKS[today].label}</Hint>
            ) : (
              <Badge tone={STATUS_LOOKS[today].tone}>{STATUS_LOOKS[today].label}</Badge>
            )}
          </td>
          <td>
            <WeekStrip days={lastSevenDays} />
          </td>
          <td>{lastDose ? lastDoseText(lastDose) : <Hint>None yet</Hint>}</td>
        </tr>
      ))}
    </Table>
  );
}

function NeedLabel({ need }: { need: Need }): ReactElement {
  if (need.tone === 'quiet') return <Hint>{need.label}</Hint>;
  return <Badge tone={NEED_TONES[need.tone]}>{need.label}</Badge>;
}

/** "Today" and the time are the patient's own, wherever the clinic is. */
function lastDoseText({
  day,
  deviceTime,
  utcOffsetMinutes,
}: NonNullable<PatientRow['lastDose']>): string {
  const patientsToday = parseISO(dayAtOffset(new Date(), utcOffsetMinutes));
  return `${formats.relativeDay(day, patientsToday)} ${formats.timeAt(deviceTime, utcOffsetMinutes)}`;
}
