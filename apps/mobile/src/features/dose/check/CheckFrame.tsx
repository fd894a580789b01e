import { nextDoseAdvice, type ActiveTreatment } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { Loading, Screen } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { briefFoods } from '../../today/lead/dose-words';
import { useDoseDraft } from '../dose-draft';

const TITLE = 'Before the dose';

interface CheckFrameProps {
  treatment: ActiveTreatment;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame that each stage of the safety check shares. */
export function CheckFrame({ treatment, footer, children }: CheckFrameProps): ReactElement {
  const formats = useFormats();
  const name = useShortName();
  const { amounts } = nextDoseAdvice(useDoseDraft().chart, treatment, useNow());
  const dose = briefFoods(amounts, formats);
  return (
    <Screen title={TITLE} subtitle={`${name} · ${dose}`} leading="close" footer={footer}>
      {children}
    </Screen>
  );
}

/** Stands in for a result, for 2 seconds at most, while the first pull is under way. */
export function CheckingForEntries(): ReactElement {
  return (
    <Screen title={TITLE} subtitle={useShortName()} leading="close">
      <Loading label="Checking for new entries…" />
    </Screen>
  );
}
