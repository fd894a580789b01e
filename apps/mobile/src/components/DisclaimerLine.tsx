import type { ReactElement } from 'react';
import { Text } from './Text';

export const DISCLAIMER =
  'Smidgen only informs. It creates no provider–patient relationship and is no substitute for professional medical advice.';

export function DisclaimerLine(): ReactElement {
  return (
    <Text variant="fine" color="quiet" align="center">
      Information only. No substitute for medical advice.
    </Text>
  );
}
