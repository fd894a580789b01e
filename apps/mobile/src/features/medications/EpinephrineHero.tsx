import { medicationProblem, routeText, type Medication } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, BigAmount, Hero, IconLine } from '../../components';
import { useFormats } from '../../services/use-formats';

/** The dose that a severe reaction's first step gives. */
export function EpinephrineHero({ device }: { device: Medication }): ReactElement | null {
  const formats = useFormats();
  if (medicationProblem(device)) {
    return (
      <Banner
        large
        tone="warning"
        title="This epinephrine dose can’t be right"
        message="Until it is corrected, the Reaction Guide says to use epinephrine and shows no dose."
      />
    );
  }

  return (
    <Hero>
      <BigAmount
        above={
          <IconLine icon="medkit" variant="label" color="action">
            Epinephrine, for a severe reaction
          </IconLine>
        }
        number={formats.number(device.dose)}
        unit={device.unit}
        detail={`${device.name}, ${routeText(device.route)}`}
      />
    </Hero>
  );
}
