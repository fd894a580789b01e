import { MISSED_AFTER_HOURS, countOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Empty, Introduction } from '../../components';
import { useIsTallPhone } from '../../hooks/use-is-tall-phone';
import { ReminderForm } from './ReminderForm';

const QUESTION = {
  picture: 'bell',
  title: 'When is the daily dose?',
  message: `You get a reminder then, and an alert if no dose is logged ${countOf(MISSED_AFTER_HOURS, 'hour')} later. Without a reminder, there is no alert.`,
} as const;

interface FirstReminderFormProps {
  onSaved: () => void | Promise<void>;
}

export function FirstReminderForm({ onSaved }: FirstReminderFormProps): ReactElement {
  const isTall = useIsTallPhone();
  const form = <ReminderForm onDone={onSaved} />;
  if (isTall) return <Empty {...QUESTION}>{form}</Empty>;

  return (
    <>
      <Introduction {...QUESTION} />
      {form}
    </>
  );
}
