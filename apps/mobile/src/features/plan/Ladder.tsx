import { countOf, stepName, type NumberedStep, type Plan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Group, Icon, Row, Text, themedStyles } from '../../components';
import { useFormats } from '../../services/use-formats';

function stepDetails(step: NumberedStep, isLast: boolean): string {
  const details = [
    step.route === 'sublingual' && 'Under the tongue',
    step.measure,
    !isLast && `${countOf(step.minDays, 'day')} or more`,
    step.notes,
  ];
  return details.filter(Boolean).join(' · ');
}

export function Ladder({ plan }: { plan: Plan }): ReactElement {
  const formats = useFormats();
  return (
    <Group label={plan.protocol.name}>
      {plan.steps.map((step) => (
        <Row
          key={step.id}
          leading={<Rung number={step.number} isCurrent={step === plan.step} />}
          title={`${step.number === null ? stepName(null) : step.food} ${formats.amount(step.doseMg)}`}
          subtitle={stepDetails(step, step === plan.steps.at(-1))}
          trailing={step === plan.step && <Badge label="Current" tone="action" />}
        />
      ))}
    </Group>
  );
}

function Rung({ number, isCurrent }: { number: number | null; isCurrent: boolean }): ReactElement {
  const styles = useStyles();
  const color = isCurrent ? 'onAction' : 'text';
  return (
    <View
      accessible
      role="img"
      aria-label={stepName(number)}
      style={[styles.rung, isCurrent && styles.current]}
    >
      {number === null ? (
        <Icon name="infinite" color={color} />
      ) : (
        <Text variant="label" color={color} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

const RUNG_SIZE = 36;

const useStyles = themedStyles((colors) => ({
  rung: {
    width: RUNG_SIZE,
    height: RUNG_SIZE,
    borderRadius: RUNG_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  current: { backgroundColor: colors.action },
}));
