import { TZDate } from '@date-fns/tz';
import {
  RECORD_FORMAT,
  dayOf,
  firstDosePauseId,
  firstName,
  instantOf,
  isSameName,
  LINKED_ELSEWHERE,
  LINK_CODE_NOT_VALID,
  linkCodeState,
  linkedPlan,
  type ClinicContact,
  type ClinicPlan,
  type Entry,
  type LinkAnswers,
  type LinkPreview,
  type Patient,
  type RecordContent,
  type Redeemed,
  type RedeemRequest,
} from '@smidgen/core';
import { ApiError, notFound } from '../../errors';
import type { Caller } from '../account/authenticate';
import type { AccountLinks, CodeSummary, StoredLinkCode } from '../../db/repositories';
import type { Services } from '../../services';
import { mergeRecords } from '../sync/merge-records';
import { writeAsServer } from '../sync/write-as-server';
import { findLinkChart, serverEntryBase } from './server-chart';

interface Redemption extends LinkAnswers {
  code: StoredLinkCode;
  /** All of the clinic's codes with this one's name and date of birth. */
  ownCodes: CodeSummary[];
  patient: Patient;
  now: Date;
}

function linkCodeNotValid(): ApiError {
  return new ApiError(410, 'code_not_valid', LINK_CODE_NOT_VALID, 'code');
}

function linkEntryId(code: StoredLinkCode): string {
  return `link-${code.id}`;
}

function checkCodeMatchesPatient({ code, patient, confirmedName }: Redemption): void {
  if (patient.birthDate !== code.birthDate) {
    const message =
      'This code was made for a patient with another date of birth. Check the date, and that the code is this patient’s.';
    throw new ApiError(409, 'birth_date_mismatch', message, 'birthDate');
  }

  // Twins share a date of birth, so only the name tells their codes apart.
  if (!isSameName(patient.name, code.patientName) && !confirmedName) {
    const message = `This code is for ${code.patientName}. Is that ${patient.name}?`;
    throw new ApiError(409, 'name_mismatch', message, 'confirmedName');
  }
}

function checkFirstLink({ code, ownCodes, confirmedSecondLink, now }: Redemption): void {
  if (ownCodes.some((own) => linkCodeState(own, now) === 'used') && !confirmedSecondLink) {
    const message = `${code.patientName} is already linked to ${code.clinic.name}. A second parent signs in to the same account. Linking again would make two logs, each with its own dose due.`;
    throw new ApiError(409, LINKED_ELSEWHERE, message, 'confirmedSecondLink');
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
    foodAddedOn: {},
    earlierHoldLimits: [],
    restartRulesChangedAt: null,
    actionPlan,
    medications,
  };
}

function firstDosePause({ code, patient, now }: Redemption, link: Entry): Entry {
  return {
    ...serverEntryBase({ patient, entries: [link] }, 'clinic', now),
    id: firstDosePauseId(code.id),
    kind: 'pause',
    resumesOn: null,
    note: 'Dosing at home starts once the clinic has recorded a first dose with no reaction.',
  };
}

async function linkPatient(account: AccountLinks, redemption: Redemption): Promise<void> {
  const { code, ownCodes, patient, now } = redemption;
  const chart = await findLinkChart(account, patient.id);
  const livePlan = chart && linkedPlan(chart);

  // The phone lost the reply to its first try.
  if (livePlan?.linkId === code.id) return;

  if (linkCodeState(code, now) !== 'valid') throw linkCodeNotValid();
  checkCodeMatchesPatient(redemption);
  if (livePlan) {
    const message = `${firstName(patient.name)} is already linked to ${livePlan.clinic.name}. Unlink first, then enter this code.`;
    throw new ApiError(409, 'already_linked', message, 'code');
  }
  checkFirstLink(redemption);

  await addPatientIfNew(account, redemption);
  const ownCodeIds = ownCodes.map(({ id }) => id);
  const newLink = { codeId: code.id, patientId: patient.id, usedAt: instantOf(now), ownCodeIds };
  const clinic = await account.startLink(newLink);
  if (!clinic) throw linkCodeNotValid();

  const entry: Entry = {
    ...serverEntryBase({ patient, entries: chart?.entries ?? [] }, 'family', now),
    id: linkEntryId(code),
    kind: 'link',
    clinicName: clinic.name,
  };
  const changes: RecordContent[] = [
    { type: 'clinicPlan', data: firstPlan(redemption, clinic) },
    { type: 'entry', data: entry },
  ];
  // The pause is written first, so that no phone can pull the plan without it.
  if (code.startsPaused)
    changes.unshift({ type: 'entry', data: firstDosePause(redemption, entry) });
  await writeAsServer(account, changes, now);
}

export async function previewCode(services: Services, typedCode: string): Promise<LinkPreview> {
  const code = await services.repositories.links.findCode(typedCode);
  if (!code || linkCodeState(code, services.clock.now()) !== 'valid') throw linkCodeNotValid();
  return { clinicName: code.clinic.name, startsPaused: code.startsPaused };
}

export async function redeemCode(
  { repositories: { links }, clock }: Services,
  { accountId, timeZone }: Caller,
  { code: typedCode, ...request }: RedeemRequest,
): Promise<Redeemed> {
  const code = await links.findCode(typedCode);
  if (!code) throw linkCodeNotValid();
  const bornThatDay = await links.listCodesByBirthDate(code.clinic.id, code.birthDate);
  const ownCodes = bornThatDay.filter(({ patientName }) =>
    isSameName(patientName, code.patientName),
  );
  const now = new TZDate(clock.now(), timeZone);

  return links.withLock(accountId, async (account) => {
    await linkPatient(account, { ...request, code, ownCodes, now });
    const ids = [request.patient.id, linkEntryId(code), firstDosePauseId(code.id)];
    const { records } = await account.find(ids);
    return { format: RECORD_FORMAT, clinicName: code.clinic.name, records };
  });
}
