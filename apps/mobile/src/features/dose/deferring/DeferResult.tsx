import {
  afterWait,
  changeableDeferral,
  dayOf,
  doseBlocks,
  recordDeferral,
  ruleLabel,
  type ActiveTreatment,
  type AfterWait,
  type Formats,
  type SafetyResult,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Column,
  DisclaimerLine,
  Group,
  Hero,
  IconLine,
  Row,
  SaveButton,
  Text,
} from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { useActions } from '../../../store';
import { UnreadClinicNotes } from '../../allergist/UnreadClinicNotes';
import { BlockBanner } from '../blocks/BlockBanner';
import { CheckFrame } from '../check/CheckFrame';
import { TRIGGER_ICONS, ruleOutcomeText } from '../check/rule-words';
import { useDoseDraft } from '../dose-draft';
import { ComingHoldNotice } from './ComingHoldNotice';

interface DeferResultProps {
  treatment: ActiveTreatment;
  result: Extract<SafetyResult, { kind: 'defer' }>;
  onChangeAnswers: () => void;
}

function laterDoseText({ until, endsLate }: AfterWait, usualTime: Date, formats: Formats): string {
  const later = `${formats.weekday(dayOf(until))}’s dose can’t be given at the usual ${formats.time(usualTime)}.`;
  return endsLate
    ? `${later} ${formats.time(until)} is late for a dose, so you can skip that day.`
    : `${later} Give it after ${formats.time(until)}, or skip that day.`;
}

export function DeferResult({
  treatment,
  result,
  onChangeAnswers,
}: DeferResultProps): ReactElement {
  const { chart, saveAndLeave } = useDoseDraft();
  const { setPatientLocal } = useActions();
  const formats = useFormats();
  const name = useShortName();
  const now = useNow();
  const [error, setError] = useState<string | null>(null);
  const wait = afterWait(chart, result.until, now);
  const blocksThen = doseBlocks(chart, result.until).map(({ kind }) => kind);
  const longerBlock = doseBlocks(chart, now).find(({ kind }) => blocksThen.includes(kind));
  const isFreeThen = blocksThen.length === 0;
  const isRecorded = changeableDeferral(chart, now) !== null;
  const check = chart.phone?.safetyCheck;

  async function accept(): Promise<void> {
    // This saves nothing more, unless storage failed as the result was shown.
    const outcome = await saveAndLeave(recordDeferral, `${name}’s dose is deferred`);
    if (!outcome.ok) return setError(outcome.message);
    const safetyCheck = check ? { ...check, deferralId: null } : null;
    await setPatientLocal(chart.patient.id, { safetyCheck });
  }

  return (
    <CheckFrame
      treatment={treatment}
      footer={<SaveButton label="Done" error={error} onPress={accept} />}
    >
      <UnreadClinicNotes />
      <Hero tone="caution">
        <Column accessible role="heading">
          <IconLine icon="pause-circle" variant="cardTitle" color="caution">
            Defer this dose
          </IconLine>
        </Column>
        <Text variant="pageTitle">
          No dose until {formats.when(result.until, now)}
          {isFreeThen ? '' : ' at the earliest'}
        </Text>
        <Text>Waiting is part of the plan. We’ll ask again before the next dose.</Text>
        {isRecorded && <IconLine icon="checkmark-circle-outline">Recorded in the log</IconLine>}
      </Hero>
      <Group>
        {result.reasons.map((rule) => (
          <Row
            key={rule.id}
            icon={TRIGGER_ICONS[rule.trigger]}
            tone="caution"
            title={ruleLabel(rule)}
            subtitle={rule.outcome === 'defer' ? ruleOutcomeText(rule) : 'Also noted in the log'}
          />
        ))}
      </Group>
      {longerBlock && <BlockBanner block={longerBlock} />}
      {isFreeThen && wait.outlastedDoseTime && (
        <Banner
          icon="alarm-outline"
          message={laterDoseText(wait, wait.outlastedDoseTime, formats)}
        />
      )}
      <ComingHoldNotice wait={wait} />
      <Button label="Change my answers" variant="text" size="small" onPress={onChangeAnswers} />
      <DisclaimerLine />
    </CheckFrame>
  );
}
