import { dayOf, describeStep, type IssuedLinkCode, type LinkCodeState } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoKeyOutline } from 'react-icons/io5';
import { revokeLinkCode, useLinkCodes } from '../../api/link-codes';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Pager } from '../../components/Pager';
import { ActionsCell, RowLink, Table } from '../../components/Table';
import { Hint } from '../../components/Text';
import type { Tone } from '../../components/tone';
import { useListParams } from '../../components/use-list-params';
import { formats } from '../../formats';
import { codeText } from './code-text';
import { CodeDialog } from './CodeDialog';
import { NewLinkCodeButton } from './NewLinkCodeButton';

const STATE_LOOKS: Record<LinkCodeState, { label: string; tone: Tone }> = {
  valid: { label: 'Waiting', tone: 'action' },
  used: { label: 'Linked', tone: 'good' },
  expired: { label: 'Expired', tone: 'caution' },
  revoked: { label: 'Revoked', tone: 'tint' },
};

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
              icon={IoKeyOutline}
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

function CodeRow({
  linkCode,
  onShow,
}: {
  linkCode: IssuedLinkCode;
  onShow: () => void;
}): ReactElement {
  const { id, code, state, patientName, birthDate, protocolName, step, expiresAt, linkId } =
    linkCode;
  const isValid = state === 'valid';

  return (
    <tr>
      <th scope="row">
        {linkId ? (
          <RowLink to={`/patients/${linkId}`}>{patientName}</RowLink>
        ) : (
          <strong>{patientName}</strong>
        )}
        <Hint>{formats.date(birthDate)}</Hint>
      </th>
      <td>
        {describeStep(step, formats)}
        <Hint>{protocolName}</Hint>
      </td>
      <td className="one-line">
        {isValid ? <strong>{codeText(code)}</strong> : <Hint>{codeText(code)}</Hint>}
      </td>
      <td>
        <Row>
          <Badge tone={STATE_LOOKS[state].tone}>{STATE_LOOKS[state].label}</Badge>
          {isValid && <Hint>until {formats.shortDate(dayOf(new Date(expiresAt)))}</Hint>}
        </Row>
      </td>
      <ActionsCell>
        {isValid && (
          <>
            <Button variant="plain" onClick={onShow}>
              Copy or print
            </Button>
            <DialogButton label="Revoke" variant="plain">
              {(close) => (
                <ConfirmDialog
                  title={`Revoke the code for ${patientName}?`}
                  description="It stops working at once. You can make a new one."
                  confirmLabel="Revoke"
                  destructive
                  onConfirm={() => revokeLinkCode(id)}
                  onClose={close}
                />
              )}
            </DialogButton>
          </>
        )}
      </ActionsCell>
    </tr>
  );
}
