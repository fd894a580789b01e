import { countOf, type DosingRule, type Trigger } from '@smidgen/core';
import type { IconName } from '../../../components';

export const TRIGGER_ICONS: Record<Trigger, IconName> = {
  illness: 'thermometer-outline',
  vaccination: 'bandage-outline',
  dental: 'happy-outline',
  exercise: 'bicycle-outline',
  asthma: 'cloud-outline',
  other: 'help-circle-outline',
};

export function ruleOutcomeText(rule: DosingRule): string {
  return rule.outcome === 'defer'
    ? `Wait ${countOf(rule.deferHours, 'hour')}`
    : `Reduce the dose by ${rule.reducePercent}%`;
}
