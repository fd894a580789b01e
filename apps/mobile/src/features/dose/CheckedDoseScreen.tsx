import { checkedDoseAdvice, doseGate, firstName, logDose, stepCopy } from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';
import { BeforeYouGive } from './BeforeYouGive';
import { BlockedScreen } from './BlockedScreen';
import { GoAheadBanner } from './GoAheadBanner';
import { NewDoseForm } from './NewDoseForm';
import { SafetyCheckFlow, type GoAhead } from './SafetyCheckFlow';

/** The gate, then the safety check, then the form. If either lapses, the form gives way to it. */
export function CheckedDoseScreen(): ReactElement {
  const router = useRouter();
  const { chart, save } = useSaveOnce();
  const now = useNow();
  const gate = doseGate(chart, now);
  // Kept here, so that it outlives the form if the check has to be taken again.
  const [note, setNote] = useState('');

  if (gate.kind !== 'open') return <BlockedScreen block={gate} />;
  const { plan } = gate;
  const savedMessage = `${firstName(chart.patient.name)}’s dose is logged`;

  function form({ check, result, changeAnswers }: GoAhead): ReactElement {
    const advisedMg = result.kind === 'reduce' ? result.doseMg : plan.step.doseMg;
    return (
      <NewDoseForm
        title="Log dose"
        step={stepCopy(plan.step)}
        measure={result.kind === 'proceed' ? plan.step.measure : undefined}
        initial={{ takenMg: advisedMg, givenAt: null, note }}
        advisedMgAt={(givenAt) => checkedDoseAdvice(chart, plan, { givenAt, check }, now).advisedMg}
        onNoteChange={setNote}
        onSave={(input) =>
          save((fresh, moment) => logDose(fresh, { ...input, check }, moment), savedMessage)
        }
        header={<GoAheadBanner plan={plan} result={result} />}
        aboveNote={<BeforeYouGive plan={plan} />}
        belowNote={<Button label="Change my answers" variant="text" onPress={changeAnswers} />}
      />
    );
  }

  const alreadyGiven = (
    <Button
      label="Record a dose already given"
      variant="text"
      onPress={() => router.setParams({ given: '1' })}
    />
  );

  return (
    <SafetyCheckFlow chart={chart} plan={plan} save={save} belowQuestions={alreadyGiven}>
      {form}
    </SafetyCheckFlow>
  );
}
