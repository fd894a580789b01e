import type { ReactElement } from 'react';
import { Card } from '../../components/cards/Card';
import { Columns } from '../../components/layout/Layout';
import { TextField } from '../../forms/TextField';

export function BasicsCard({ hint }: { hint: string }): ReactElement {
  return (
    <Card title="Protocol" hint={hint}>
      <Columns shares={[2, 1, 1]}>
        <TextField name="name" label="Name" />
        <TextField
          name="watchMinutes"
          label="Watch after a dose"
          suffix="minutes"
          inputMode="numeric"
          hint="An adult stays close."
        />
        <TextField
          name="restMinutes"
          label="Rest after a dose"
          suffix="minutes"
          inputMode="numeric"
          hint="No exercise or bed."
        />
      </Columns>
    </Card>
  );
}
