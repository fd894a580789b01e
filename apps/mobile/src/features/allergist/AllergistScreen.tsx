import { activeTreatment, nextVisit, type ClinicContact } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Column, Group, Hero, IconCircle, Inline, Row, Screen, Text } from '../../components';
import { useShortName } from '../../hooks/use-short-name';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { AllergistForm } from './AllergistForm';
import { CallAllergistButton } from './CallAllergistButton';
import { NO_DOSE_ON_VISIT_DAY, nextVisitTitle } from './visit-words';

/** A linked clinic supplies its number and the next visit. Any other family enters them. */
export function AllergistScreen(): ReactElement {
  const clinic = activeTreatment(useChart())?.clinic;
  return clinic ? <LinkedClinic clinic={clinic} /> : <AllergistForm />;
}

function LinkedClinic({ clinic }: { clinic: ClinicContact }): ReactElement {
  const formats = useFormats();
  const name = useShortName();
  const now = useNow();
  const visit = nextVisit(useChart(), now);

  return (
    <Screen title="Your clinic" subtitle={name}>
      <Hero tone="clinic">
        <Inline gap="md">
          <IconCircle icon="business" tone="clinic" />
          <Column fill>
            <Text variant="cardTitle">{clinic.name}</Text>
            <Text selectable>{clinic.phone}</Text>
          </Column>
        </Inline>
        <CallAllergistButton />
      </Hero>
      <Group>
        <Row
          icon="calendar-outline"
          tone="clinic"
          title={visit ? nextVisitTitle(visit, formats, now) : 'No next visit is entered'}
          subtitle={
            visit
              ? `${NO_DOSE_ON_VISIT_DAY}. Call them to move it.`
              : 'It shows here once the clinic enters it.'
          }
        />
        <Row
          icon="trending-up"
          tone="clinic"
          title="They set the plan"
          subtitle="Only the clinic changes the step and the rules."
        />
        <Row
          icon="eye-outline"
          tone="clinic"
          title="They can read the log"
          subtitle="They may not see an entry at once, so call about anything urgent."
        />
      </Group>
    </Screen>
  );
}
