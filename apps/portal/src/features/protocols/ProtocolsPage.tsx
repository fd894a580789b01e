import type { Protocol } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoAdd, IoTrendingUpOutline } from 'react-icons/io5';
import { useTemplates } from '../../api/templates';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { foodText, formats } from '../../formats';
import { TemplateTable } from '../templates/TemplateTable';

export function ProtocolsPage(): ReactElement {
  return (
    <Page
      title="Protocols"
      subtitle="Steps and safety rules to start new patients on."
      actions={
        <LinkButton to="new" variant="main" icon={IoAdd}>
          New protocol
        </LinkButton>
      }
    >
      <Loaded query={useTemplates('protocols')}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              icon={IoTrendingUpOutline}
              title="No protocols yet"
              message="Add one before you make a link code."
            />
          ) : (
            <TemplateTable
              library="protocols"
              label="Protocols"
              templates={templates}
              columns={['Food', 'Doses', 'Steps', 'Rules']}
              cellsOf={protocolCells}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

function protocolCells({ steps, rules }: Protocol): ReactElement {
  const doses = steps.map(({ doseMg }) => doseMg);
  const lowestAndHighest = new Set([Math.min(...doses), Math.max(...doses)]);
  return (
    <>
      <td>{[...new Set(steps.map(foodText))].join('; ')}</td>
      <td>{[...lowestAndHighest].map(formats.amount).join(' to ')}</td>
      <td>{steps.length}</td>
      <td>{rules.length}</td>
    </>
  );
}
