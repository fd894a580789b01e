import { countOf, type ActiveTreatment, type Aftercare } from '@smidgen/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { FoodPicture, Ring, RingText } from '../../../components';
import { minutesToWatch } from './dose-words';

/** How far up the steps the patient is, around a lone food's picture or the step's number. */
export function StepRing({ treatment }: { treatment: ActiveTreatment }): ReactElement {
  const { step, lastStepNumber } = treatment;
  const number = step.number ?? lastStepNumber;
  const [food, ...others] = step.foods;
  return (
    <Ring progress={number / lastStepNumber}>
      {food && others.length === 0 ? (
        <FoodPicture food={food.name} />
      ) : (
        <RingText value={`Step ${number}`} caption={`of ${lastStepNumber}`} />
      )}
    </Ring>
  );
}

/** Counts down the minutes of watching. */
export function WatchRing({ times, now }: { times: Aftercare; now: Date }): ReactElement {
  const watchMinutes = differenceInMinutes(times.watchUntil, times.givenAt);
  const minutesLeft = minutesToWatch(times, now);
  return (
    <Ring
      progress={1 - minutesLeft / watchMinutes}
      label={`${countOf(minutesLeft, 'minute')} left to watch`}
    >
      <RingText value={String(minutesLeft)} caption="min left" />
    </Ring>
  );
}
