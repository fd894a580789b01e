import { dayOf, nextVisit } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Group, Row } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useFormats } from '../../services/use-formats';
import { useChart } from '../../store';
import { NO_DOSE_ON_VISIT_DAY, nextVisitTitle } from '../allergist/visit-words';

export function NextVisitCard({ now }: { now: Date }): ReactElement | null {
  const formats = useFormats();
  const open = useOpenScreen();
  const visit = nextVisit(useChart(), now);
  // On its own day the visit is a block, which Today shows higher up.
  if (!visit || visit.day === dayOf(now)) return null;

  return (
    <Group>
      <Row
        icon="calendar-outline"
        tone="clinic"
        title={nextVisitTitle(visit, formats, now)}
        subtitle={NO_DOSE_ON_VISIT_DAY}
        onPress={() => open('allergist')}
      />
    </Group>
  );
}
