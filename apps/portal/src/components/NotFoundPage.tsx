import type { ReactElement } from 'react';
import { IoCompassOutline } from 'react-icons/io5';
import { LinkButton } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={IoCompassOutline}
        title="There is nothing here"
        message="The address may be mistyped, or a colleague may have removed what was here."
        action={<LinkButton to="/patients">Go to Patients</LinkButton>}
      />
    </Page>
  );
}
