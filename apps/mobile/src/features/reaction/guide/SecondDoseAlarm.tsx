import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../services/context';
import { useNow } from '../../../services/use-now';

/** Opening the guide later than this is no reason to startle anyone. */
const ALARM_SECONDS = 300;

interface SecondDoseAlarmProps {
  dueAt: Date;
  onRing: () => void;
}

/** Vibrates when the wait ends, whichever view of the guide is showing. */
export function SecondDoseAlarm({ dueAt, onRing }: SecondDoseAlarmProps): null {
  const { haptics } = useServices();
  const now = useNow(1000);
  const isRinging = now >= dueAt && differenceInSeconds(now, dueAt) < ALARM_SECONDS;

  const ring = useEffectEvent(() => {
    haptics.alarm();
    onRing();
  });
  useEffect(() => {
    if (isRinging) ring();
  }, [isRinging]);

  return null;
}
