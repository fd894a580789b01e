import { epinephrineDoses, secondDoseDueAt } from '@smidgen/core';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../../../services/context';
import { StepsView } from '../steps/StepsView';
import { SymptomsView } from '../symptoms/SymptomsView';
import { SecondDoseAlarm } from './SecondDoseAlarm';
import { useBackOverride } from './use-back-override';
import { useGuide, type GuideInput } from './use-guide';

export interface EndingProps {
  visible: boolean;
  onStay: () => void;
  onLeave: () => void;
}

interface ReactionGuideProps extends GuideInput {
  /** Opens the guide at the steps for this symptom. */
  firstSymptomId?: string;
  /** Goes in the picker's subtitle, where it moves no symptom and needs no tap. */
  status?: string;
  notice?: ReactNode;
  onAlreadyOver?: () => void;
  /** The sheet that asks what becomes of a reaction that was started. */
  renderEnding: (props: EndingProps) => ReactNode;
}

export function ReactionGuide({
  firstSymptomId,
  status,
  notice,
  onAlreadyOver,
  renderEnding,
  ...input
}: ReactionGuideProps): ReactElement {
  const { keepAwake } = useServices();
  const guide = useGuide(input);
  const { open, tier, pickingSymptoms } = guide;
  const [ending, setEnding] = useState(false);
  const [ringCount, setRingCount] = useState(0);
  const askToEnd = (): void => setEnding(true);
  const leave = useBackOverride(open !== null, pickingSymptoms ? askToEnd : guide.showSymptoms);
  const dueAt = open && secondDoseDueAt(open);

  useEffect(() => keepAwake(), [keepAwake]);

  // Before the first paint, so that the picker never flashes by.
  const showStepsFor = useEffectEvent(guide.showStepsFor);
  useLayoutEffect(() => {
    if (firstSymptomId) showStepsFor(firstSymptomId);
  }, [firstSymptomId]);

  function showSecondDose(): void {
    guide.hideSymptoms();
    setRingCount(ringCount + 1);
  }

  function closeSheetAndLeave(): void {
    setEnding(false);
    leave();
  }

  return (
    <>
      {open && tier && !pickingSymptoms ? (
        // The key scrolls back to the top whenever a new instruction is there.
        <StepsView
          key={`${tier} ${epinephrineDoses(open.actionsDone).length} ${ringCount}`}
          guide={guide}
          open={open}
          tier={tier}
          notice={notice}
          onEnd={askToEnd}
        />
      ) : (
        <SymptomsView
          guide={guide}
          status={status}
          notice={notice}
          onClose={open ? askToEnd : leave}
          onAlreadyOver={onAlreadyOver}
        />
      )}
      {dueAt && <SecondDoseAlarm dueAt={dueAt} onRing={showSecondDose} />}
      {renderEnding({
        visible: ending,
        onStay: () => setEnding(false),
        onLeave: closeSheetAndLeave,
      })}
    </>
  );
}
