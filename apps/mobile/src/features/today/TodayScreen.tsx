import { activeTreatment, doseQuestion, todayLead } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, ButtonRow, DisclaimerLine, Screen } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useShortName } from '../../hooks/use-short-name';
import { useManualSync } from '../../hooks/use-manual-sync';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { HowDidItGo } from './HowDidItGo';
import { Lead } from './lead/Lead';
import { NextVisitCard } from './NextVisitCard';
import { Notices, useTodayNotices } from './notices/Notices';
import { SetUpChecklist } from './SetUpChecklist';
import { Shortcuts } from './Shortcuts';
import { Week } from './Week';

/** Patient Home. What bears on the dose is read before it, and upkeep follows the buttons. */
export function TodayScreen(): ReactElement {
  const chart = useChart();
  const name = useShortName();
  const open = useOpenScreen();
  const syncNow = useManualSync();
  const now = useNow();
  const notices = useTodayNotices(now);
  const treatment = activeTreatment(chart);
  const question = doseQuestion(chart, now);

  return (
    <Screen
      title={name}
      subtitle={treatment ? (treatment.clinic?.name ?? 'Standard plan') : 'No plan'}
      onRefresh={syncNow}
    >
      <Notices notices={notices.filter(({ kind }) => kind !== 'upkeep')} />
      <Lead lead={todayLead(chart, now)} now={now} />
      {question && <HowDidItGo key={question.dose.id} question={question} />}
      <ButtonRow>
        <Button label="Defer/Reduce check" variant="tint" onPress={() => open('check')} />
        <Button
          label="Reaction"
          variant="dangerTint"
          icon="medkit"
          onPress={() => open('reaction')}
        />
      </ButtonRow>
      <Notices notices={notices.filter(({ kind }) => kind === 'upkeep')} />
      <Week treatment={treatment} now={now} />
      <NextVisitCard now={now} />
      <SetUpChecklist />
      <Shortcuts />
      <DisclaimerLine />
    </Screen>
  );
}
