import { earlierSymptomToAskAbout, symptomLabel, type OpenReaction } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import type { Guide } from '../guide/use-guide';

interface EarlierSymptomProps {
  guide: Guide;
  open: OpenReaction;
}

export function EarlierSymptom({ guide, open }: EarlierSymptomProps): ReactElement | null {
  const formats = useFormats();
  const now = useNow();
  const earlier = earlierSymptomToAskAbout(open, guide.chart?.entries ?? [], guide.plan);
  if (!earlier) return null;

  return (
    <Banner
      tone="warning"
      title={`${symptomLabel(earlier.symptomId)} too?`}
      message={`It began ${formats.ago(earlier.since, now)}. If it hasn’t passed, this reaction is severe.`}
    >
      <Button
        label="It’s still there"
        variant="card"
        size="guide"
        onPress={() => guide.showStepsFor(earlier.symptomId)}
      />
    </Banner>
  );
}
