import { z } from 'zod';
import { daySchema, noteSchema, type Day } from '../model';

export const staffNoteFieldsSchema = z.object({
  text: noteSchema.default(''),
  followUpOn: daySchema.nullable().default(null),
});
export type NewStaffNote = z.infer<typeof staffNoteFieldsSchema>;

export function isEmptyStaffNote({ text, followUpOn }: NewStaffNote): boolean {
  return text === '' && followUpOn === null;
}

export const newStaffNoteSchema = staffNoteFieldsSchema.refine((note) => !isEmptyStaffNote(note), {
  path: ['text'],
  error: 'Write the note, or choose a day to follow up.',
});

export const followUpDoneSchema = z.object({ noteId: z.guid('Say which follow-up is done.') });
export type FollowUpDone = z.infer<typeof followUpDoneSchema>;

/** A staff note whose follow-up is not done yet. */
export interface FollowUp {
  id: string;
  text: string;
  staffName: string;
  followUpOn: Day;
}
