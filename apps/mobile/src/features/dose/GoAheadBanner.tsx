import { ruleLabel, type Plan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useFormats } from '../../services/use-formats';
import type { GoAhead } from './SafetyCheckFlow';

interface GoAheadBannerProps {
  plan: Plan;
  result: GoAhead['result'];
}

export function GoAheadBanner({ plan, result }: GoAheadBannerProps): ReactElement {
  const formats = useFormats();
  const usual = formats.amount(plan.step.doseMg);

  if (result.kind === 'proceed') {
    return <Banner large tone="good" title="Proceed" message={`Give the usual ${usual}.`} />;
  }

  const reasons = result.reasons.map(ruleLabel).join(' · ');
  return (
    <Banner
      large
      tone="caution"
      icon="arrow-down-circle"
      title={`Reduce to ${formats.amount(result.doseMg)}`}
      message={`${reasons}\nYour clinic’s rule takes ${result.percent}% off the usual ${usual}.`}
    />
  );
}
