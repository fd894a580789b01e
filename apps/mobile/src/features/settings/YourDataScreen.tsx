import { activeTreatment } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar, FinePrint, Group, Hero, Row, Screen, Text } from '../../components';
import { patientHref } from '../../hooks/patient-routes';
import { useShortNames } from '../../hooks/use-short-name';
import { useCharts } from '../../store';

export function YourDataScreen(): ReactElement {
  return (
    <Screen title="Your data">
      <Hero>
        <Text role="heading" variant="title">
          Your family’s log is yours
        </Text>
        <Text>
          You can export or delete it at any time, with or without a subscription. Smidgen has no
          ads and no trackers.
        </Text>
      </Hero>
      <WhatIsStored />
      <WhoCanSeeIt />
      <HowToExport />
      <HowToDelete />
      <FinePrint>
        After you delete, a clinic keeps only what it has exported, and the server’s backups hold a
        copy until they expire.
      </FinePrint>
    </Screen>
  );
}

function WhatIsStored(): ReactElement {
  return (
    <Group label="What is stored">
      <Row
        icon="document-text-outline"
        title="For each patient"
        subtitle="Name, date of birth, weight, allergist, plan, medications, reminders and the whole log"
      />
      <Row
        icon="person-outline"
        title="For your account"
        subtitle="Email, a scrambled form of the password, the subscription, and each phone’s name, time zone and last sync"
      />
      <Row
        icon="cloud-outline"
        title="On your phones and our server"
        subtitle="A phone keeps its copy after you sign out, unless you remove it"
      />
    </Group>
  );
}

function WhoCanSeeIt(): ReactElement {
  const shortNameOf = useShortNames();
  const links = useCharts().flatMap((chart) => {
    const clinic = activeTreatment(chart)?.clinic;
    return clinic ? [{ clinic, patient: chart.patient }] : [];
  });

  return (
    <Group label="Who can see it">
      <Row
        icon="people-outline"
        title="Your family"
        subtitle="Anyone who signs in to this account"
      />
      {links.map(({ clinic, patient }) => (
        <Row
          key={patient.id}
          icon="business-outline"
          tone="clinic"
          title={clinic.name}
          subtitle={`${shortNameOf(patient)}’s details and whole log, and your phones’ names and last syncs, until you unlink`}
        />
      ))}
      {links.length === 0 && (
        <Row
          icon="business-outline"
          tone="clinic"
          title="No clinic"
          subtitle="A clinic sees a patient only once you enter its code"
        />
      )}
      <Row
        icon="construct-outline"
        title="Those who run Smidgen’s server"
        subtitle="They have access to its database and backups"
      />
    </Group>
  );
}

function HowToExport(): ReactElement {
  const router = useRouter();
  const shortNameOf = useShortNames();
  const charts = useCharts();

  return (
    <Group label="To export it">
      <Row
        icon="share-outline"
        title="Use the share button in History"
        subtitle="The whole log as a spreadsheet, or a summary as a PDF"
      />
      {charts.map(({ patient }) => (
        <Row
          key={patient.id}
          leading={<Avatar inRow patient={patient} />}
          title={`${shortNameOf(patient)}’s History`}
          onPress={() => router.navigate(patientHref(patient.id, 'history'))}
        />
      ))}
    </Group>
  );
}

function HowToDelete(): ReactElement {
  const router = useRouter();

  return (
    <Group label="To delete it">
      <Row
        icon="person-remove-outline"
        title="One patient"
        subtitle="Open their Plan, then Edit patient"
      />
      <Row
        icon="trash-outline"
        tone="danger"
        title="The whole account"
        subtitle="With every patient and log"
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </Group>
  );
}
