import type { ReactElement } from 'react';
import { Inline, Shortcut } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';

export function Shortcuts(): ReactElement {
  const open = useOpenScreen();
  return (
    <Inline wrap align="flex-start">
      <Shortcut icon="medical-outline" label="Medications" onPress={() => open('medications')} />
      <Shortcut
        icon="document-text-outline"
        label="Action plan"
        onPress={() => open('action-plan')}
      />
      <Shortcut icon="alarm-outline" label="Reminders" onPress={() => open('reminders')} />
    </Inline>
  );
}
