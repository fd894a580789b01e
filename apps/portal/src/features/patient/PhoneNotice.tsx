import type { LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { Notice } from '../../components/feedback/Notice';
import { phoneNoticeWords } from './phone-words';

/** Names each of the family's phones that lacks the current plan. */
export function PhoneNotice({ patient }: { patient: LinkedPatient }): ReactElement | null {
  if (patient.phoneHasCurrentPlan) return null;
  const { title, text } = phoneNoticeWords(patient.phones);
  return (
    <Notice tone="caution" icon={IoPhonePortraitOutline} title={title}>
      {text}
    </Notice>
  );
}
