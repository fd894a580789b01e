import { resultInForce, todayStatus, type Dose, type DoseGate, type Plan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Badge, Button, Card, GroupLabel, StatusBadge, Text } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useFormats } from '../../services/use-formats';
import { useChart, useEntrySync, usePatientLocal } from '../../store';
import { SYNC_LABELS } from '../sync-status/sync-words';
import { Aftercare } from './Aftercare';
import { DoseFigure } from './DoseFigure';

interface CardProps {
  plan: Plan;
  now: Date;
}

export function DoseCard({ gate, ...props }: CardProps & { gate: DoseGate }): ReactElement {
  if (gate.kind === 'open') return <DueCard {...props} />;
  if (gate.kind === 'already_taken') return <TakenCard dose={gate.dose} {...props} />;
  return <WaitingCard {...props} />;
}

const STATUS_NOTES = new Map([
  ['missed', 'No dose is logged for today. Don’t give it near bedtime, and never double up.'],
  ['deferred', 'The wait is over. The safety check comes first.'],
]);

function DueCard({ plan, now }: CardProps): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const open = useOpenPage();
  const status = todayStatus(chart, now);
  const result = resultInForce(usePatientLocal(chart.patient.id).safetyCheck, chart, now);
  const { food, doseMg, measure, route } = plan.step;
  const how = route === 'sublingual' ? 'under the tongue' : '';

  // The household measure is for the full dose, so it never stands beside a reduced one.
  const figure =
    result?.kind === 'reduce'
      ? { mg: result.doseMg, details: [food, how, `reduced from ${formats.amount(doseMg)}`] }
      : { mg: doseMg, details: [food, how, measure] };
  const saidToDefer = result?.kind === 'defer';
  const note = saidToDefer
    ? 'The safety check said to wait. The deferral isn’t recorded yet.'
    : STATUS_NOTES.get(status);
  const label = saidToDefer ? (
    <Badge label="Defer this dose" tone="caution" icon="pause" />
  ) : (
    <StatusBadge status={status} />
  );

  return (
    <Card tone="tint">
      <DoseFigure plan={plan} label={label} {...figure} />
      {note && <Text>{note}</Text>}
      <Button
        label="Log dose"
        variant={saidToDefer ? 'quietOnTint' : 'primary'}
        onPress={() => open('log-dose')}
      />
    </Card>
  );
}

function TakenCard({ dose, plan, now }: CardProps & { dose: Dose }): ReactElement {
  const open = useOpenPage();
  const time = useFormats().timeAt(dose.deviceTime, dose.utcOffsetMinutes);
  const { syncState } = useEntrySync(dose);

  return (
    <Card tone="tint">
      <DoseFigure
        plan={plan}
        label={<StatusBadge status={dose.status} detail={time} />}
        mg={dose.takenMg}
        details={[dose.step.food, SYNC_LABELS[syncState]]}
      />
      <Aftercare plan={plan} now={now} />
      <Button label="Log dose" variant="quietOnTint" onPress={() => open('log-dose')} />
    </Card>
  );
}

function WaitingCard({ plan, now }: CardProps): ReactElement {
  const open = useOpenPage();
  return (
    <Card>
      <DoseFigure
        plan={plan}
        label={<GroupLabel>Current step</GroupLabel>}
        mg={plan.step.doseMg}
        details={[plan.step.food]}
      />
      <Aftercare plan={plan} now={now} />
      <Button
        label="Log dose"
        variant="quiet"
        icon="lock-closed"
        onPress={() => open('log-dose')}
      />
    </Card>
  );
}
