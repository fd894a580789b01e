import type { ReactElement } from 'react';
import { FinePrint } from '../basics/Text';

export function DisclaimerLine(): ReactElement {
  return <FinePrint>Information only. No substitute for medical&nbsp;advice.</FinePrint>;
}
