import type { IssuedLinkCode } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Navigate } from 'react-router';
import { useTemplates } from '../../api/templates';
import { LinkButton } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { BackLink, Page } from '../../components/layout/Page';
import { LinkCodeForm } from './LinkCodeForm';

export function NewLinkCodePage(): ReactElement {
  const protocolsQuery = useTemplates('protocols');
  const actionPlansQuery = useTemplates('action-plans');
  const [made, setMade] = useState<IssuedLinkCode | null>(null);

  if (made) return <Navigate to={`/link-codes?show=${made.id}`} replace />;
  return (
    <Page
      title="New link code"
      subtitle="Set up a patient. The family enters the code in the app and gets this plan."
      leading={<BackLink to="/link-codes" label="Back to link codes" />}
    >
      <Loaded query={protocolsQuery}>
        {(protocols) =>
          protocols.length === 0 ? (
            <EmptyState
              picture="sprout"
              title="Add a protocol first"
              message="A link code starts its patient on one of your clinic’s protocols."
              action={<LinkButton to="/protocols/new">New protocol</LinkButton>}
            />
          ) : (
            <Loaded query={actionPlansQuery}>
              {(actionPlans) => (
                <LinkCodeForm protocols={protocols} actionPlans={actionPlans} onMade={setMade} />
              )}
            </Loaded>
          )
        }
      </Loaded>
    </Page>
  );
}
