import { MISSED_AFTER_HOURS, countOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Empty } from '../../components';
import { ReminderForm } from './ReminderForm';

interface FirstReminderFormProps {
  onSaved: () => void | Promise<void>;
}

export function FirstReminderForm({ onSaved }: FirstReminderFormProps): ReactElement {
  return (
    <Empty
      picture="bell"
      title="When is the daily dose?"
      message={`You get a reminder then, and an alert if no dose is logged ${countOf(MISSED_AFTER_HOURS, 'hour')} later. Without a reminder, there is no alert.`}
    >
      <ReminderForm onDone={onSaved} />
    </Empty>
  );
}
