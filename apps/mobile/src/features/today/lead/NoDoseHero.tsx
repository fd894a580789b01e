import {
  activeTreatment,
  aftercare,
  countOf,
  joinFacts,
  plannedAmounts,
  sinceLastDose,
  todayStatus,
} from '@smidgen/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Button, Column, Hero, IconLine, StatusBadge, Text } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useFormats } from '../../../services/use-formats';
import { useChart } from '../../../store';
import { stepPosition } from '../../plan/step-words';
import {
  briefFoods,
  lastDoseText,
  minutesToWatch,
  REACTED_AT_CLINIC,
  restLines,
} from './dose-words';

interface NoDoseHeroProps {
  tone: ComponentProps<typeof Hero>['tone'];
  title: string;
  message: string;
  /** Off after a reaction or a worrying dose, when the routine times would mislead. */
  showsAftercare?: boolean;
  now: Date;
  /** Buttons for what to do next. */
  children: ReactNode;
}

/** Leads with why there is no dose now. The step stays in small type, so that nobody measures it. */
export function NoDoseHero({
  tone,
  title,
  message,
  showsAftercare,
  now,
  children,
}: NoDoseHeroProps): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const open = useOpenScreen();
  const treatment = activeTreatment(chart);
  const status = todayStatus(chart, now);
  const { lastDose, reactedAtClinic } = sinceLastDose(chart, now);
  // Giving a time that is in doubt would suggest the answer.
  const dose = status !== 'dose_in_doubt' && lastDose;
  const times = showsAftercare && treatment ? aftercare(chart, treatment, now) : null;

  return (
    <Hero tone={tone}>
      <Column gap="sm">
        <StatusBadge status={status} />
        <Text variant="title">{title}</Text>
        <Text>{message}</Text>
      </Column>
      {children}
      {treatment && (
        <Column gap="xs">
          <IconLine icon="trending-up">
            {joinFacts(
              stepPosition(treatment),
              briefFoods(plannedAmounts(treatment.step), formats),
            )}
          </IconLine>
          {dose && <IconLine icon="checkmark">{lastDoseText(dose, formats, now)}</IconLine>}
          {reactedAtClinic && <IconLine icon="medkit-outline">{REACTED_AT_CLINIC}</IconLine>}
          {times && times.watchUntil > now && (
            <IconLine icon="eye-outline">
              {`Watch for ${countOf(minutesToWatch(times, now), 'more minute')}, until ${formats.time(times.watchUntil)}`}
            </IconLine>
          )}
          {times &&
            restLines(times, formats, now).map((line) => (
              <IconLine key={line} icon="time-outline">
                {line}
              </IconLine>
            ))}
        </Column>
      )}
      <Button
        label="Log dose"
        variant="quietOnTint"
        size="small"
        icon="lock-closed"
        onPress={() => open('log-dose')}
      />
    </Hero>
  );
}
