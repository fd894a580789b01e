import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface SaveButtonProps extends ComponentProps<typeof Button> {
  /** Why the last try failed. It shows above the button. */
  error: string | null | undefined;
}

export function SaveButton({ error, ...button }: SaveButtonProps): ReactElement {
  return (
    <>
      <ErrorNotice message={error} />
      <Button {...button} />
    </>
  );
}
