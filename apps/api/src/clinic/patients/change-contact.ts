import type { PatientContact } from '@smidgen/core';
import { eq } from 'drizzle-orm';
import { linkCodes } from '../../db/schema';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { withLockedPatient } from './change-patient';

function contactDetail({ chartNumber, parentName, parentPhone }: PatientContact): string {
  const parent = [parentName, parentPhone].filter(Boolean).join(', ');
  return `Chart number: ${chartNumber || 'none'}\nParent: ${parent || 'none'}`;
}

export function changeContact(
  context: StaffContext,
  linkId: string,
  contact: PatientContact,
): Promise<void> {
  return withLockedPatient(context, linkId, async ({ transaction }) => {
    await transaction.update(linkCodes).set(contact).where(eq(linkCodes.id, linkId));
    const detail = contactDetail(contact);
    await audit(transaction, context, { action: 'changed_contact', linkId, detail });
  });
}
