import { doseGate, logDose, stepCopy } from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components';
import { useNow } from '../../services/use-now';
import { BeforeYouGive } from './BeforeYouGive';
import { BlockedScreen } from './BlockedScreen';
import { DoseForm } from './DoseForm';
import { GoAheadBanner } from './GoAheadBanner';
import { SafetyCheckFlow, type GoAhead } from './SafetyCheckFlow';
import { useSaveOnce } from './use-save-once';

/** The gate, then the safety check, then the form. If either lapses, the form gives way to it. */
export function CheckedDoseScreen(): ReactElement {
  const router = useRouter();
  const { chart, save } = useSaveOnce();
  const gate = doseGate(chart, useNow());
  // Kept here, so that it outlives the form if the check has to be taken again.
  const [note, setNote] = useState('');

  if (gate.kind !== 'open') return <BlockedScreen block={gate} />;
  const { plan } = gate;

  function form({ check, result, changeAnswers }: GoAhead): ReactElement {
    const advisedMg = result.kind === 'reduce' ? result.doseMg : plan.step.doseMg;
    return (
      <DoseForm
        title="Log dose"
        step={stepCopy(plan.step)}
        measure={result.kind === 'proceed' ? plan.step.measure : undefined}
        initial={{ takenMg: advisedMg, givenAt: null, note }}
        advisedMgAt={() => advisedMg}
        onNoteChange={setNote}
        onSave={(input) =>
          save((fresh, moment) => logDose(fresh, { ...input, check }, moment), 'Dose logged')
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
