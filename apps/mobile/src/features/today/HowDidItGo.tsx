import { recordDoseOutcome, type DoseOutcome, type DoseQuestion } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Card, Chip, ChoiceList, Inline, Sheet, Text, type Choice } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useQuickSave } from '../../hooks/use-quick-save';
import { useShortName } from '../../hooks/use-short-name';
import { useServices } from '../../services/context';
import type { Decide } from '../../store';
import { HowItWent } from './HowItWent';

const PARTS: Choice<DoseOutcome>[] = [
  { value: 'ate_quarter', label: 'About a quarter' },
  { value: 'ate_half', label: 'About half' },
  { value: 'ate_most', label: 'Most of it' },
  { value: 'ate_unknown_part', label: 'Not sure' },
];

/** Asks once, and then shows the answer. Symptoms go through the Reaction Guide. */
export function HowDidItGo({ question }: { question: DoseQuestion }): ReactElement {
  const { dose, answer, reaction } = question;
  const save = useQuickSave();
  const { haptics } = useServices();
  const name = useShortName();
  const open = useOpenScreen();
  const [isChanging, setIsChanging] = useState(false);
  const [asksHowMuch, setAsksHowMuch] = useState(false);

  function choose(outcome: DoseOutcome): Promise<void> {
    setAsksHowMuch(false);
    const decide: Decide = (chart, context) =>
      recordDoseOutcome(chart, { doseId: dose.id, outcome }, context);
    return save(decide, () => {
      haptics.success();
      setIsChanging(false);
    });
  }

  function openGuide(params?: { symptom: string }): void {
    setIsChanging(false);
    open('reaction', params);
  }

  if ((answer || reaction) && !isChanging) {
    return <HowItWent question={question} onChange={() => setIsChanging(true)} />;
  }

  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        How did it go?
      </Text>
      <Inline wrap>
        {!reaction && (
          <Chip role="button" icon="happy-outline" label="Fine" onPress={() => choose('fine')} />
        )}
        <Chip role="button" label="Ate only part" onPress={() => setAsksHowMuch(true)} />
        <Chip role="button" label="Spat it out" onPress={() => choose('spat_out')} />
        <Chip
          role="button"
          label="Itchy mouth"
          onPress={() => openGuide({ symptom: 'itchy_mouth' })}
        />
        <Chip
          role="button"
          label="Tummy ache"
          onPress={() => openGuide({ symptom: 'mild_nausea' })}
        />
        <Chip role="button" label="Something else" onPress={() => openGuide()} />
      </Inline>
      <Sheet
        visible={asksHowMuch}
        title={`How much did ${name} eat?`}
        onClose={() => setAsksHowMuch(false)}
      >
        <ChoiceList options={PARTS} value={answer?.outcome} onChange={choose} />
      </Sheet>
    </Card>
  );
}
