import { currentPlan, todayStatus, weekStatuses, type Chart, type Formats } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Inline,
  STATUS_LOOKS,
  Text,
  Touchable,
  WeekStrip,
  type IconName,
  type Tone,
} from '../../components';
import { useFormats } from '../../services/use-formats';

const MODE_LABELS = { clinic: 'Clinic', standard: 'Standard' };
const LEAST_NAME_WIDTH = 120;

function planLine(chart: Chart, formats: Formats): string {
  const plan = currentPlan(chart);
  if (!plan) return 'Needs a new plan';
  return `${MODE_LABELS[plan.mode]} · ${plan.step.food} ${formats.amount(plan.step.doseMg)}`;
}

function badgeOf(chart: Chart, now: Date): { label: string; tone: Tone; icon?: IconName } {
  if (chart.reactionOpen) return { label: 'Reaction', tone: 'danger', icon: 'medkit' };
  const status = todayStatus(chart, now);
  if (status === 'due' && chart.unlockedSince === null) {
    return { label: 'Locked', tone: 'tint', icon: 'lock-closed' };
  }
  return STATUS_LOOKS[status];
}

export function PatientCard({ chart, now }: { chart: Chart; now: Date }): ReactElement {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const { id, name } = chart.patient;
  const plan = planLine(chart, useFormats());
  const badge = badgeOf(chart, now);

  return (
    <Touchable
      aria-label={`${name}, ${plan}, ${badge.label}`}
      onPress={() => router.navigate(`/patients/${id}`)}
    >
      <Card>
        <Inline gap="md" align="flex-start">
          <Avatar name={name} />
          <Inline fill wrap>
            <Column style={[styles.names, { flexBasis: LEAST_NAME_WIDTH * fontScale }]}>
              <Text variant="cardTitle">{name}</Text>
              <Text variant="hint" color="quiet">
                {plan}
              </Text>
            </Column>
            <Badge {...badge} />
          </Inline>
        </Inline>
        <WeekStrip days={weekStatuses(chart, now)} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ names: { flexGrow: 1, flexShrink: 1 } });
