import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { LinkButton } from '../../components/buttons/Button';

export function NewLinkCodeButton(): ReactElement {
  return (
    <LinkButton to="/link-codes/new" variant="main" icon={IoAdd}>
      New link code
    </LinkButton>
  );
}
