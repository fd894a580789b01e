import {
  activeTreatment,
  STATUS_LABELS,
  stepName,
  todayStatus,
  weekStatuses,
  type PatientChart,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  FoodPicture,
  Hint,
  Icon,
  Inline,
  Inset,
  StatusBadge,
  Text,
  Touchable,
  WeekStrip,
  useTextWidth,
} from '../../components';
import { useShortNames } from '../../hooks/use-short-name';
import { useFormats } from '../../services/use-formats';
import { cardLine } from './card-line';

const MODE_LABELS = { clinic: 'Clinic', standard: 'Standard' };

// With less room than this beside the foods' pictures, the line goes beneath them.
const NARROWEST_LINE = 128;

function planText(chart: PatientChart): string {
  const treatment = activeTreatment(chart);
  if (!treatment) return 'Needs a new plan';
  return `${MODE_LABELS[treatment.mode]} · ${stepName(treatment.step.number)}`;
}

export function PatientCard({ chart, now }: { chart: PatientChart; now: Date }): ReactElement {
  const router = useRouter();
  const lineWidth = useTextWidth(NARROWEST_LINE);
  const { patient } = chart;
  const shortName = useShortNames()(patient);
  // The whole name, with the year or number that a namesake's short name adds to it.
  const name = shortName.length > patient.name.length ? shortName : patient.name;
  const plan = planText(chart);
  const { text, foods } = cardLine(chart, useFormats(), now);
  const status = todayStatus(chart, now);

  return (
    <Touchable
      aria-label={`${name}, ${plan}, ${text}, ${STATUS_LABELS[status]}`}
      purpose={name}
      onPress={() => router.navigate(`/patients/${patient.id}`)}
    >
      <Card>
        <Inline gap="md">
          <Avatar patient={patient} />
          <Inline fill wrap gap="xs">
            <Column style={styles.flexible}>
              <Text variant="cardTitle" maxFontSizeMultiplier={1.5}>
                {name}
              </Text>
              <Hint maxFontSizeMultiplier={1.5}>{plan}</Hint>
            </Column>
            <StatusBadge status={status} />
          </Inline>
        </Inline>
        <Inset>
          <Inline gap="xs">
            {foods.map((food) => (
              <FoodPicture key={food.id} food={food.name} size="small" />
            ))}
            {foods.length === 0 && <Icon name="information-circle-outline" color="quiet" />}
          </Inline>
          <Text variant="choice" weight={400} style={[styles.flexible, { flexBasis: lineWidth }]}>
            {text}
          </Text>
        </Inset>
        <WeekStrip days={weekStatuses(chart, now)} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ flexible: { flexGrow: 1, flexShrink: 1 } });
