import { currentPlan, doseGate } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, DisclaimerLine, Text, useGoBack } from '../../components';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';
import { BeforeYouGive } from './BeforeYouGive';
import { BlockBanner } from './BlockBanner';
import { BlockedScreen } from './BlockedScreen';
import { CheckFrame } from './CheckFrame';
import { GoAheadBanner } from './GoAheadBanner';
import { SafetyCheckFlow } from './SafetyCheckFlow';

/** The Defer/Reduce check on its own. It never says to proceed while something blocks the dose. */
export function CheckScreen(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const { chart, save } = useSaveOnce();
  const gate = doseGate(chart, useNow());
  const plan = currentPlan(chart);
  if (!plan) return <BlockedScreen block={{ kind: 'no_plan' }} />;

  const mainButton =
    gate.kind === 'open' ? (
      <Button
        label="Log dose"
        onPress={() => router.replace(`/patients/${chart.patient.id}/log-dose`)}
      />
    ) : (
      <Button label="OK" variant="tint" onPress={goBack} />
    );

  return (
    <SafetyCheckFlow chart={chart} plan={plan} save={save}>
      {({ result, changeAnswers }) => (
        <CheckFrame
          plan={plan}
          footer={
            <>
              {mainButton}
              <Button label="Change my answers" variant="text" onPress={changeAnswers} />
            </>
          }
        >
          {gate.kind === 'open' ? (
            <>
              <GoAheadBanner plan={plan} result={result} />
              <BeforeYouGive plan={plan} />
            </>
          ) : (
            <>
              <BlockBanner block={gate} />
              <Text color="quiet">
                Your answers add no further wait. We’ll ask again before the next dose.
              </Text>
            </>
          )}
          <DisclaimerLine />
        </CheckFrame>
      )}
    </SafetyCheckFlow>
  );
}
