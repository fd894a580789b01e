import { formatMinutes, type Plan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Card, GroupLabel, Icon, Inline, Text, type IconName } from '../../components';

type Precaution = [IconName, string];

function precautions({ protocol, step, noExerciseMinutes }: Plan): Precaution[] {
  const how: Precaution =
    step.route === 'oral'
      ? ['restaurant-outline', 'Give it with a meal']
      : ['water-outline', 'Give it under the tongue'];
  return [
    ['medkit-outline', 'Epinephrine is within reach'],
    how,
    ['eye-outline', `An adult watches for ${formatMinutes(protocol.watchMinutes)}`],
    ['moon-outline', `No bed for ${formatMinutes(protocol.restMinutes)}`],
    ['bicycle-outline', `No exercise or hot shower for ${formatMinutes(noExerciseMinutes)}`],
  ];
}

export function BeforeYouGive({
  plan,
  label = 'Before you give it',
}: {
  plan: Plan;
  label?: string;
}): ReactElement {
  return (
    <Card>
      <GroupLabel>{label}</GroupLabel>
      {precautions(plan).map(([icon, text]) => (
        <Inline key={icon} gap="md" align="flex-start">
          <Icon name={icon} color="action" />
          <Text>{text}</Text>
        </Inline>
      ))}
    </Card>
  );
}
