import type { Template } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { IoCopyOutline, IoTrashOutline } from 'react-icons/io5';
import { deleteTemplate, type TemplatePath } from '../../api/templates';
import { LinkButton } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { ActionsCell, RowLink, Table } from '../../components/tables/Table';
import { clinicTime } from '../../formats';

interface Props<Content> {
  path: TemplatePath;
  label: string;
  templates: Template<Content>[];
  /** The columns between the name and the last change. */
  columns: string[];
  cellsOf: (content: Content) => ReactNode;
}

export function TemplateTable<Content extends { name: string }>({
  path,
  label,
  templates,
  columns,
  cellsOf,
}: Props<Content>): ReactElement {
  return (
    <Table label={label} columns={['Name', ...columns, 'Last changed']} hasActions>
      {templates.map(({ id, content, updatedAt }) => (
        <tr key={id}>
          <th scope="row">
            <RowLink to={id}>{content.name}</RowLink>
          </th>
          {cellsOf(content)}
          <td className="one-line">{clinicTime(updatedAt)}</td>
          <ActionsCell>
            <LinkButton
              to={`new?from=${id}`}
              variant="iconOnly"
              icon={IoCopyOutline}
              aria-label={`Duplicate ${content.name}`}
              title={`Duplicate ${content.name}`}
            />
            <DialogButton label={`Delete ${content.name}`} variant="iconOnly" icon={IoTrashOutline}>
              {(close) => (
                <ConfirmDialog
                  title={`Delete ${content.name}?`}
                  description="Patients and link codes that have a copy of it keep theirs."
                  confirmLabel="Delete"
                  destructive
                  onConfirm={() => deleteTemplate(path, id)}
                  onClose={close}
                />
              )}
            </DialogButton>
          </ActionsCell>
        </tr>
      ))}
    </Table>
  );
}
