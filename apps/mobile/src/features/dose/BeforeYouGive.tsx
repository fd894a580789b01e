import { formatMinutes, type ActiveTreatment, type DoseRoute } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Tips, type IconName } from '../../components';

interface Tip {
  icon: IconName;
  text: string;
}

const ROUTE_TIPS: Record<DoseRoute, Tip> = {
  oral: { icon: 'restaurant-outline', text: 'With a meal' },
  sublingual: { icon: 'water-outline', text: 'Under the tongue' },
};

/** Where the foods go by different routes, each tip names its own. */
function routeTips({ step }: ActiveTreatment): Tip[] {
  const routes = [...new Set(step.foods.map(({ route }) => route))];
  return routes.map((route) => {
    const { icon, text } = ROUTE_TIPS[route];
    const names = step.foods.filter((food) => food.route === route).map(({ name }) => name);
    return { icon, text: routes.length > 1 ? `${text}: ${names.join(', ')}` : text };
  });
}

function restTips({ protocol, noExerciseMinutes }: ActiveTreatment): Tip[] {
  const noBed = formatMinutes(protocol.restMinutes);
  const noExercise = formatMinutes(noExerciseMinutes);
  if (noBed === noExercise) {
    return [{ icon: 'moon-outline', text: `No bed, exercise or hot shower for ${noBed}` }];
  }
  return [
    { icon: 'moon-outline', text: `No bed for ${noBed}` },
    { icon: 'bicycle-outline', text: `No exercise or hot shower for ${noExercise}` },
  ];
}

export function BeforeYouGive({
  treatment,
  label = 'Before you give it',
}: {
  treatment: ActiveTreatment;
  label?: string;
}): ReactElement {
  const watch = formatMinutes(treatment.protocol.watchMinutes);
  const tips: Tip[] = [
    { icon: 'medkit-outline', text: 'Epinephrine within reach' },
    ...routeTips(treatment),
    { icon: 'eye-outline', text: `An adult watches for ${watch}` },
    ...restTips(treatment),
  ];
  return <Tips label={label} tips={tips} />;
}
