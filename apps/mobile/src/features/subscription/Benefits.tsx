import type { ReactElement } from 'react';
import { Column, Icon, Inline, Text, type IconName } from '../../components';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'people-outline', text: 'Covers all your patients' },
  { icon: 'shield-checkmark-outline', text: 'The dose log and its safety check' },
  { icon: 'alarm-outline', text: 'Reminders and missed-dose alerts' },
];

export function Benefits(): ReactElement {
  return (
    <Column gap="md">
      {BENEFITS.map(({ icon, text }) => (
        <Inline key={text} gap="md">
          <Icon name={icon} color="action" />
          <Text>{text}</Text>
        </Inline>
      ))}
    </Column>
  );
}
