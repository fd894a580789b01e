import type { ActiveTreatment } from '@smidgen/core';
import type { ComponentProps, ReactElement } from 'react';
import { Tips } from '../../../components';
import { BeforeYouGive } from '../BeforeYouGive';

const POWDER_TIPS: ComponentProps<typeof Tips>['tips'] = [
  { icon: 'cut-outline', text: 'Open the capsules or sachet' },
  { icon: 'ban-outline', text: 'Never swallow a capsule' },
  { icon: 'snow-outline', text: 'Mix all the powder into a little cool, soft food' },
  { icon: 'hand-left-outline', text: 'Wash your hands afterwards' },
];

/** What to do with the dose once it is measured. The powder is the standard protocol's. */
export function HowToGive({ treatment }: { treatment: ActiveTreatment }): ReactElement {
  return (
    <>
      <BeforeYouGive treatment={treatment} />
      {treatment.mode === 'standard' && <Tips label="How to give it" tips={POWDER_TIPS} />}
    </>
  );
}
