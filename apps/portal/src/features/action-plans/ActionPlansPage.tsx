import { TIER_LABELS, TIER_LEVELS, TIER_TONES, type ActionPlan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { useTemplates } from '../../api/templates';
import { Badge } from '../../components/status/Badge';
import { LinkButton } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Row } from '../../components/layout/Layout';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { TemplateTable } from '../templates/TemplateTable';

export function ActionPlansPage(): ReactElement {
  return (
    <Page
      title="Action plans"
      subtitle="What the Reaction Guide tells a family to do."
      actions={
        <LinkButton to="new" variant="main" icon={IoAdd}>
          New action plan
        </LinkButton>
      }
    >
      <Loaded query={useTemplates('action-plans')}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              picture="medicine"
              title="No action plans yet"
              message="Until you add one, new patients get the standard action plan."
            />
          ) : (
            <TemplateTable
              path="action-plans"
              label="Action plans"
              templates={templates}
              columns={['Actions by tier', 'Two body systems']}
              cellsOf={actionPlanCells}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

function actionPlanCells({ tiers, twoSystemsAreSevere }: ActionPlan): ReactElement {
  return (
    <>
      <td>
        <Row gap="xs">
          {TIER_LEVELS.map((tier) => (
            <Badge key={tier} tone={TIER_TONES[tier]}>
              {TIER_LABELS[tier]} {tiers[tier].actions.length}
            </Badge>
          ))}
        </Row>
      </td>
      <td>{twoSystemsAreSevere ? 'Count as severe' : 'Keep their tier'}</td>
    </>
  );
}
