import {
  currentPlan,
  restrictionWhileLocked,
  resultInForce,
  todayStatus,
  weekStatuses,
  type Chart,
  type Formats,
  type SafetyResult,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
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
import { usePatientLocal } from '../../store';

const MODE_LABELS = { clinic: 'Clinic', standard: 'Standard' };

/** While a safety check has reduced today's dose, the full amount must not stand beside "Due". */
function planLine(chart: Chart, result: SafetyResult | null, formats: Formats): string {
  const plan = currentPlan(chart);
  if (!plan) return 'Needs a new plan';

  const amount =
    result?.kind === 'reduce'
      ? `reduced to ${formats.amount(result.doseMg)}`
      : formats.amount(plan.step.doseMg);
  return `${MODE_LABELS[plan.mode]} · ${plan.step.food} ${amount}`;
}

function badgeOf(chart: Chart, now: Date): { label: string; tone: Tone; icon?: IconName } {
  if (chart.reactionOpen) return { label: 'Reaction', tone: 'danger', icon: 'medkit' };
  const status = todayStatus(chart, now);
  const isUndosed = status === 'due' || status === 'held';
  if (chart.unlockedSince === null && isUndosed && !restrictionWhileLocked(chart, now)) {
    return { label: 'Locked', tone: 'tint', icon: 'lock-closed' };
  }
  return STATUS_LOOKS[status];
}

export function PatientCard({ chart, now }: { chart: Chart; now: Date }): ReactElement {
  const router = useRouter();
  const { id, name } = chart.patient;
  const result = resultInForce(usePatientLocal(id).safetyCheck, chart, now);
  const plan = planLine(chart, result, useFormats());
  const badge = badgeOf(chart, now);

  return (
    <Touchable
      aria-label={`${name}, ${plan}, ${badge.label}`}
      onPress={() => router.navigate(`/patients/${id}`)}
    >
      <Card>
        <Inline gap="md" align="flex-start">
          <Avatar name={name} />
          <Column fill gap="xs">
            <Inline gap="xs" justify="space-between" wrap>
              <Text variant="cardTitle">{name}</Text>
              <Badge {...badge} />
            </Inline>
            <Text variant="hint" color="quiet">
              {plan}
            </Text>
          </Column>
        </Inline>
        <WeekStrip days={weekStatuses(chart, now)} />
      </Card>
    </Touchable>
  );
}
