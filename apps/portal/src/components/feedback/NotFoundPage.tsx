import type { ReactElement } from 'react';
import { LinkButton } from '../buttons/Button';
import { EmptyState } from './EmptyState';
import { Page } from '../layout/Page';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <EmptyState
        picture="signpost"
        title="There is nothing here"
        message="The address may be mistyped, or a colleague may have removed what was here."
        action={<LinkButton to="/patients">Go to Patients</LinkButton>}
      />
    </Page>
  );
}
