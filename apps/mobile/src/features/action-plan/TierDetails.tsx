import { TIER_TONES, tierForReading, type TierLevel } from '@smidgen/core';
import type { ReactElement } from 'react';
import {
  Banner,
  FactRow,
  Group,
  Hint,
  NumberCircle,
  Row,
  Text,
  useIconsFit,
} from '../../components';
import { useEmergencyNumber } from '../../hooks/use-emergency-number';
import { useFormats } from '../../services/use-formats';
import { useChart } from '../../store';

export function TierDetails({ tier }: { tier: TierLevel }): ReactElement {
  const emergencyNumber = useEmergencyNumber();
  const circlesFit = useIconsFit();
  const { decimalMark } = useFormats();
  const { steps, signs } = tierForReading(useChart(), tier, { emergencyNumber, decimalMark });

  return (
    <>
      <Group>
        {steps.map(({ id, title, medicine, detail }, index) => (
          <Row
            key={id}
            leading={circlesFit && <NumberCircle number={index + 1} tone={TIER_TONES[tier]} />}
            title={circlesFit ? title : `${index + 1}. ${title}`}
          >
            {medicine !== '' && <Text variant="hint">{medicine}</Text>}
            {detail !== '' && <Hint>{detail}</Hint>}
          </Row>
        ))}
      </Group>
      {signs.length > 0 ? (
        <Group label="If you see any of these">
          {signs.map(({ label, text }) => (
            <FactRow key={label} label={label} text={text} />
          ))}
        </Group>
      ) : (
        <Banner message={`This plan counts no symptom as ${tier}.`} />
      )}
    </>
  );
}
