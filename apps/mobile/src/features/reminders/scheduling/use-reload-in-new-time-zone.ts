import { openReactionOf } from '@smidgen/core';
import { useEffect } from 'react';
import { useIsGuideShowing } from '../../../hooks/patient-routes';
import { useServices } from '../../../services/context';
import { useCharts } from '../../../store';

/** After travel, a reload moves days and reminders to local time. It waits until no reaction is open. */
export function useReloadInNewTimeZone(): void {
  const { clock, lifecycle } = useServices();
  const hasOpenReaction = useCharts().some((chart) => openReactionOf(chart, clock.now()));
  const isInReaction = useIsGuideShowing() || hasOpenReaction;

  useEffect(() => {
    if (isInReaction) return;
    function reloadIfMoved(): void {
      if (lifecycle.hasTimeZoneChanged()) void lifecycle.reload();
    }
    reloadIfMoved();
    return lifecycle.onForeground(reloadIfMoved);
  }, [isInReaction, lifecycle]);
}
