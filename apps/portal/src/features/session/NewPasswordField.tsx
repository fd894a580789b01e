import type { ReactElement } from 'react';
import { TextField } from '../../forms/TextField';

export function NewPasswordField(): ReactElement {
  return (
    <TextField
      name="password"
      label="New password"
      type="password"
      autoComplete="new-password"
      hint="At least 12 characters."
    />
  );
}
