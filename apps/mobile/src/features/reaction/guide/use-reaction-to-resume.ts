import { byLastTouch, hasLapsed, openReactionOf } from '@smidgen/core';
import type { Instant, OpenReaction, PatientChart } from '@smidgen/core';
import { usePathname, type Href } from 'expo-router';
import { useState } from 'react';
import { patientHref } from '../../../hooks/patient-routes';
import { useServices } from '../../../services/context';
import { useCharts, usePreferences } from '../../../store';

/** An app that was killed during a reaction starts again in this guide. */
export function useReactionToResume(): Href | null {
  const pathname = usePathname();
  const charts = useCharts();
  const { clock } = useServices();
  const { standardReaction } = usePreferences();
  const [href] = useState(() =>
    pathname === '/' ? lastTouchedGuide(charts, standardReaction, clock.now()) : null,
  );
  return href;
}

function lastTouchedGuide(
  charts: PatientChart[],
  standardReaction: OpenReaction | null,
  now: Date,
): Href | null {
  const guides: { href: Href; openUntil: Instant }[] = charts.flatMap((chart) => {
    const draft = chart.phone?.reactionDraft;
    if (!draft || !openReactionOf(chart, now)) return [];
    return { href: patientHref(chart.patient.id, 'reaction'), openUntil: draft.openUntil };
  });
  if (standardReaction) guides.push({ href: '/reaction', openUntil: standardReaction.openUntil });

  const open = guides.filter((guide) => !hasLapsed(guide, now));
  return open.sort(byLastTouch).at(-1)?.href ?? null;
}
