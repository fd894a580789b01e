import { activeTreatment, countOf, joinFacts, MIN_HOURS_BETWEEN_DOSES } from '@smidgen/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { DisclaimerLine, Group, Row, Screen } from '../../components';
import { patientHref } from '../../hooks/patient-routes';
import { useShortName } from '../../hooks/use-short-name';
import { useChart } from '../../store';
import { BeforeYouGive } from '../dose/BeforeYouGive';
import { TRIGGER_ICONS, ruleOutcomeText } from '../dose/check/rule-words';

export function DosingRulesScreen(): ReactElement {
  const chart = useChart();
  const name = useShortName();
  const treatment = activeTreatment(chart);
  if (!treatment) return <Redirect href={patientHref(chart.patient.id, 'plan')} />;

  const { protocol } = treatment;
  const restartRules = [...protocol.restartRules].sort((a, b) => a.afterDays - b.afterDays);

  return (
    <Screen title="Dosing rules" subtitle={joinFacts(name, protocol.name)}>
      {protocol.rules.length > 0 && (
        <Group label="If the answer in the check is Yes">
          {protocol.rules.map((rule) => (
            <Row
              key={rule.id}
              icon={TRIGGER_ICONS[rule.trigger]}
              tone="caution"
              title={ruleOutcomeText(rule)}
              subtitle={rule.question}
            />
          ))}
        </Group>
      )}
      <Group label="Timing and breaks">
        <Row
          icon="time-outline"
          title="One dose a day"
          subtitle={`At least ${countOf(MIN_HOURS_BETWEEN_DOSES, 'hour')} apart`}
        />
        {restartRules.map(({ afterDays, percentOfDose, doseCount }) => (
          <Row
            key={afterDays}
            icon="arrow-down"
            title={`${percentOfDose}% of the dose for ${countOf(doseCount, 'dose')}`}
            subtitle={`After ${countOf(afterDays, 'day')} with no dose`}
          />
        ))}
        <Row
          icon="call-outline"
          title="Contact your allergist first"
          subtitle="After two missed days in a row"
        />
        <Row
          icon="hand-left-outline"
          title="Dosing goes on hold"
          subtitle={`After ${countOf(protocol.holdAfterDays, 'day')} with no dose, a moderate or severe reaction, or any epinephrine. Your allergist clears it.`}
        />
      </Group>
      <BeforeYouGive treatment={treatment} label="With every dose" />
      <DisclaimerLine />
    </Screen>
  );
}
