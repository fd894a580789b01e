import { dayOf, describeStep, type IssuedLinkCode, type LinkCodeState } from '@smidgen/core';
import type { ReactElement } from 'react';
import { revokeLinkCode } from '../../api/link-codes';
import { Badge } from '../../components/status/Badge';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { Row } from '../../components/layout/Layout';
import { ActionsCell, RowLink } from '../../components/tables/Table';
import { Hint } from '../../components/layout/Text';
import type { Tone } from '../../components/status/tone';
import { formats } from '../../formats';
import { codeText } from './code-text';

const STATE_LOOKS: Record<LinkCodeState, { label: string; tone: Tone }> = {
  valid: { label: 'Waiting', tone: 'action' },
  used: { label: 'Linked', tone: 'good' },
  unlinked: { label: 'Unlinked', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'caution' },
  revoked: { label: 'Revoked', tone: 'neutral' },
};

export function CodeRow({
  linkCode,
  onShow,
}: {
  linkCode: IssuedLinkCode;
  onShow: () => void;
}): ReactElement {
  const { id, code, state, patientName, birthDate, protocolName, step, expiresAt, linkId } =
    linkCode;
  const { chartNumber, parentName, parentPhone } = linkCode;
  const parent = [parentName, parentPhone.replaceAll(' ', '\u00a0')].filter(Boolean).join(', ');
  const isValid = state === 'valid';

  return (
    <tr>
      <th scope="row">
        {linkId ? (
          <RowLink to={`/patients/${linkId}`}>{patientName}</RowLink>
        ) : (
          <strong>{patientName}</strong>
        )}
        <Hint>
          {formats.date(birthDate)}
          {chartNumber && ` · Chart\u00a0${chartNumber}`}
        </Hint>
        {parent && <Hint>{parent}</Hint>}
      </th>
      <td className="long-text">
        {describeStep(step, formats)}
        <Hint>{protocolName}</Hint>
      </td>
      <td className="one-line">
        {isValid ? <strong>{codeText(code)}</strong> : <Hint>{codeText(code)}</Hint>}
      </td>
      <td className="one-line">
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
