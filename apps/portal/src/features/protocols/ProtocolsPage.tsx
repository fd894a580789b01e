import type { Protocol, StepFood } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { useTemplates } from '../../api/templates';
import { LinkButton } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { foodText, formats } from '../../formats';
import { TemplateTable } from '../templates/TemplateTable';
import { foodLadders } from './ladders';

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
              picture="sprout"
              title="No protocols yet"
              message="Add one before you make a link code."
            />
          ) : (
            <TemplateTable
              path="protocols"
              label="Protocols"
              templates={templates}
              columns={['Foods and doses', 'Steps', 'Rules']}
              cellsOf={protocolCells}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

function ladderText(ladder: StepFood[]): string {
  const names = [...new Set(ladder.map(foodText))].join('; ');
  const doses = ladder.map(({ plannedMg }) => plannedMg);
  const lowestAndHighest = new Set([Math.min(...doses), Math.max(...doses)]);
  return `${names} · ${[...lowestAndHighest].map(formats.amount).join(' to ')}`;
}

function protocolCells({ steps, rules }: Protocol): ReactElement {
  return (
    <>
      <td>
        {foodLadders(steps).map(({ id, ladder }) => (
          <p key={id}>{ladderText(ladder)}</p>
        ))}
      </td>
      <td>{steps.length}</td>
      <td>{rules.length}</td>
    </>
  );
}
