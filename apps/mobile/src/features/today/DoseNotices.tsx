import {
  dayOf,
  doubleDoseDays,
  recentExtraDose,
  shiftDay,
  unseenPlan,
  type DoseGate,
  type Plan,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useFormats } from '../../services/use-formats';
import { useChart, usePatientLocal } from '../../store';
import { BlockBanner } from '../dose/BlockBanner';
import { ExtraDoseAdvice } from '../dose/ExtraDoseAdvice';
import { PlanChangeNotice } from '../dose/PlanChangeNotice';

interface DoseNoticesProps {
  gate: DoseGate;
  plan: Plan | null;
  now: Date;
}

/** What must be read before the dose figure. */
export function DoseNotices({ gate, plan, now }: DoseNoticesProps): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const open = useOpenPage();
  const planChange = unseenPlan(chart, usePatientLocal(chart.patient.id).seenPlan);
  const extraDose = recentExtraDose(chart, now);
  const doubled = doubleDoseDays(chart.entries);
  const doubledDay = [dayOf(now), shiftDay(dayOf(now), -1)].find((day) => doubled.has(day));

  return (
    <>
      {extraDose && (
        <ExtraDoseAdvice title={`Unplanned dose: ${formats.when(extraDose.deviceTime, now)}`} />
      )}
      {doubledDay && (
        <Banner
          tone="warning"
          title={`Two doses were logged on ${formats.weekday(doubledDay)}`}
          message="If both were given, call your allergist. If one dose was logged on two phones, delete one entry."
          onPress={() => open('history')}
        />
      )}
      {gate.kind !== 'open' && gate.kind !== 'already_taken' && <BlockBanner block={gate} />}
      {plan && planChange && <PlanChangeNotice plan={plan} change={planChange} />}
    </>
  );
}
