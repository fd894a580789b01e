import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import { StepsView } from './StepsView';
import { SymptomsView } from './SymptomsView';
import { useBackOverride } from './use-back-override';
import { useGuide, type GuideInput } from './use-guide';

export interface EndingProps {
  visible: boolean;
  onStay: () => void;
  onLeave: () => void;
}

interface ReactionGuideProps extends GuideInput {
  notice?: ReactNode;
  onAlreadyOver?: () => void;
  /** The sheet that asks what becomes of a reaction that was started. */
  renderEnding: (props: EndingProps) => ReactNode;
}

export function ReactionGuide({
  notice,
  onAlreadyOver,
  renderEnding,
  ...input
}: ReactionGuideProps): ReactElement {
  const { keepAwake } = useServices();
  const guide = useGuide(input);
  const { open, tier, pickingSymptoms } = guide;
  const [ending, setEnding] = useState(false);
  const askToEnd = (): void => setEnding(true);
  const leave = useBackOverride(open !== null, pickingSymptoms ? askToEnd : guide.showSymptoms);

  useEffect(() => keepAwake(), [keepAwake]);

  function closeSheetAndLeave(): void {
    setEnding(false);
    leave();
  }

  return (
    <>
      {open && tier && !pickingSymptoms ? (
        // The key starts each tier at its first step, however far the last one was scrolled.
        <StepsView
          key={tier}
          guide={guide}
          open={open}
          tier={tier}
          notice={notice}
          onEnd={askToEnd}
        />
      ) : (
        <SymptomsView
          guide={guide}
          notice={notice}
          onClose={open ? askToEnd : leave}
          onAlreadyOver={onAlreadyOver}
        />
      )}
      {renderEnding({
        visible: ending,
        onStay: () => setEnding(false),
        onLeave: closeSheetAndLeave,
      })}
    </>
  );
}
