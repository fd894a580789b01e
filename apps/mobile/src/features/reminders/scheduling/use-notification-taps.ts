import type { NotificationSubject } from '@smidgen/core';
import { usePathname, useRouter, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { patientHref, useIsGuideShowing } from '../../../hooks/patient-routes';
import { useServices } from '../../../services/context';
import { useAccount, useCharts } from '../../../store';
import { useReactionToResume } from '../../reaction/guide/use-reaction-to-resume';

/** Opens what a tapped notification is about. Only the second-dose timer outranks a reaction. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const charts = useCharts();
  const isSignedIn = useAccount() !== null;
  const isGuideShowing = useIsGuideShowing();
  const guideToResume = useReactionToResume();

  function hrefOf({ kind, patientId }: NotificationSubject): Href | null {
    if (patientId === null && kind === 'second_dose') return '/reaction';
    if (patientId === null) return isSignedIn ? '/subscription' : null;
    if (!charts.some(({ patient }) => patient.id === patientId)) return null;
    return kind === 'second_dose' ? patientHref(patientId, 'reaction') : `/patients/${patientId}`;
  }

  function destination(tap: NotificationSubject | null, isInReaction: boolean): Href | null {
    if (!tap || (isInReaction && tap.kind !== 'second_dose')) return null;
    return hrefOf(tap);
  }

  // `navigate` would reuse a sibling's screens for this patient. A push also keeps what was typed.
  function open(href: Href | null): void {
    if (href && href !== pathname) router.push(href);
  }

  const onStart = useEffectEvent(() => {
    open(destination(notifier.takeLaunchTap(), guideToResume !== null) ?? guideToResume);
  });
  const onTap = useEffectEvent((tap: NotificationSubject) => {
    open(destination(tap, isGuideShowing));
  });

  useEffect(() => {
    onStart();
    return notifier.onTap((tap) => onTap(tap));
  }, [notifier]);
}
