import { TZDate } from '@date-fns/tz';
import {
  dayOf,
  firstName,
  foldName,
  instantOf,
  LINK_CODE_NOT_VALID,
  linkCodeState,
  type ClinicContact,
  type ClinicPlan,
  type Entry,
  type LinkPreview,
  type Patient,
  type Redeemed,
  type RedeemRequest,
} from '@smidgen/core';
import { ApiError, notFound } from '../../errors';
import type { Caller } from '../../middleware/authenticate';
import type { AccountLinks, CodeHolder, StoredLinkCode } from '../../repositories';
import type { Services } from '../services';
import { mergeRecords } from '../sync/merge-records';
import { writeAsServer } from '../sync/write-as-server';
import { findLinkChart, serverEntryBase } from './server-chart';

interface Redemption {
  code: StoredLinkCode;
  /** Whom the clinic made codes for, among those born on the same day. */
  holders: CodeHolder[];
  patient: Patient;
  now: Date;
}

function codeNotValid(): ApiError {
  return new ApiError(410, 'code_not_valid', LINK_CODE_NOT_VALID, 'code');
}

function linkEntryId(code: StoredLinkCode): string {
  return `link-${code.id}`;
}

function checkIsTheirCode({ code, holders, patient }: Redemption): void {
  if (patient.birthDate !== code.birthDate) {
    const message =
      'This code was made for a patient with another date of birth. Check the date, and that the code is this patient’s.';
    throw new ApiError(409, 'birth_date_mismatch', message, 'birthDate');
  }

  // Twins share a date of birth. A nickname matches neither of them, and so passes.
  const hasTheirFirstName = ({ patientName }: CodeHolder): boolean =>
    firstName(foldName(patientName)) === firstName(foldName(patient.name));
  const bornThatDay = holders.filter(({ revokedAt }) => revokedAt === null);
  if (!hasTheirFirstName(code) && bornThatDay.some(hasTheirFirstName)) {
    const message = `This code was made for someone else born on the same day. Use the one for ${firstName(patient.name)}.`;
    throw new ApiError(409, 'name_mismatch', message, 'code');
  }
}

/** Revision 0 never replaces a patient who is already stored. */
async function addPatientIfNew(account: AccountLinks, { patient, now }: Redemption): Promise<void> {
  const record = { type: 'patient', revision: 0, data: patient } as const;
  const [result] = await mergeRecords(account, [record], now);
  if (result?.outcome === 'patient_deleted') throw notFound('This patient has been deleted.');
  if (result?.outcome === 'refused') throw new ApiError(409, 'patient_refused', result.message);
}

function firstPlan({ code, patient, now }: Redemption, clinic: ClinicContact): ClinicPlan {
  const { protocol, stepId, actionPlan, medications } = code;
  return {
    patientId: patient.id,
    linkId: code.id,
    clinic,
    linkedAt: instantOf(now),
    unlinkedAt: null,
    version: 1,
    protocol,
    stepId,
    stepSince: dayOf(now),
    actionPlan,
    medications,
  };
}

async function link(account: AccountLinks, redemption: Redemption): Promise<void> {
  const { code, holders, patient, now } = redemption;
  const chart = await findLinkChart(account, patient.id);
  const livePlan = chart?.clinicPlan.unlinkedAt === null ? chart.clinicPlan : null;

  // The phone lost the reply to its first try.
  if (livePlan?.linkId === code.id) return;

  if (linkCodeState(code, now) !== 'valid') throw codeNotValid();
  checkIsTheirCode(redemption);
  if (livePlan) {
    const message = `${firstName(patient.name)} is already linked to ${livePlan.clinic.name}. Unlink first, then enter this code.`;
    throw new ApiError(409, 'already_linked', message, 'code');
  }

  await addPatientIfNew(account, redemption);
  const ownCodeIds = holders
    .filter(({ patientName }) => foldName(patientName) === foldName(code.patientName))
    .map(({ id }) => id);
  const newLink = { codeId: code.id, patientId: patient.id, usedAt: instantOf(now), ownCodeIds };
  const clinic = await account.startLink(newLink);
  if (!clinic) throw codeNotValid();

  const entry: Entry = {
    ...serverEntryBase({ patient, entries: chart?.entries ?? [] }, 'family', now),
    id: linkEntryId(code),
    kind: 'link',
    clinicName: clinic.name,
  };
  const changes = [
    { type: 'clinicPlan', data: firstPlan(redemption, clinic) } as const,
    { type: 'entry', data: entry } as const,
  ];
  await writeAsServer(account, changes, now);
}

export async function previewCode(services: Services, typedCode: string): Promise<LinkPreview> {
  const code = await services.repositories.links.findCode(typedCode);
  if (!code || linkCodeState(code, services.clock.now()) !== 'valid') throw codeNotValid();
  return { clinicName: code.clinic.name };
}

export async function redeemCode(
  { repositories: { links }, clock }: Services,
  { accountId, timeZone }: Caller,
  { code: typedCode, patient }: RedeemRequest,
): Promise<Redeemed> {
  const code = await links.findCode(typedCode);
  if (!code) throw codeNotValid();
  const holders = await links.listCodeHolders(code.clinic.id, code.birthDate);
  const now = new TZDate(clock.now(), timeZone);

  return links.withLock(accountId, async (account) => {
    await link(account, { code, holders, patient, now });
    const { records } = await account.find([patient.id, linkEntryId(code)]);
    return { clinicName: code.clinic.name, records };
  });
}
