import type {
  AccountLinks,
  AccountRecords,
  LinkRepository,
  StoredLinkCode,
} from '@smidgen/api/src/db/repositories';
import { byTime } from '@smidgen/core';
import { aChart, aClinicPlan } from '../samples';
import type { Memory } from './memory';
import { memoryRecords } from './records';

const FAR_AHEAD = '2199-01-01T00:00:00.000Z';

function accountLinks({ linkCodes }: Memory, account: AccountRecords): AccountLinks {
  const codeWith = (codeId: string): StoredLinkCode | undefined =>
    [...linkCodes.values()].find(({ id }) => id === codeId);

  return {
    ...account,

    startLink({ codeId, usedAt }) {
      const code = codeWith(codeId);
      if (!code || code.usedAt || code.revokedAt) return Promise.resolve(undefined);
      code.usedAt = usedAt;
      return Promise.resolve(code.clinic);
    },

    endLink(linkId, { createdAt }) {
      const code = codeWith(linkId);
      if (code) code.unlinkedAt = createdAt;
      return Promise.resolve();
    },

    async listEntries(patientId, kinds) {
      return (await account.list(['entry']))
        .flatMap(({ record }) => (record.type === 'entry' ? record.data : []))
        .filter((entry) => entry.patientId === patientId && kinds.includes(entry.kind))
        .sort(byTime);
    },
  };
}

export function memoryLinks(memory: Memory): LinkRepository {
  return {
    findCode: (code) => Promise.resolve(memory.linkCodes.get(code)),

    listCodesByBirthDate(clinicId, birthDate) {
      const ofClinic = [...memory.linkCodes.values()].filter(
        ({ clinic }) => clinic.id === clinicId,
      );
      return Promise.resolve(ofClinic.filter((code) => code.birthDate === birthDate));
    },

    withLock: (accountId, work) =>
      memoryRecords(memory).withLock(accountId, (account) => work(accountLinks(memory, account))),
  };
}

/** Unless `facts` say otherwise, a valid code from Riverside Allergy that puts Maya on 20 mg. */
export function addLinkCode(
  memory: Memory,
  code: string,
  facts: Partial<StoredLinkCode> = {},
): void {
  const { name: patientName, birthDate } = aChart().patient;
  const { linkId: id, clinic, protocol, stepId, actionPlan, medications } = aClinicPlan();
  memory.linkCodes.set(code, {
    id,
    clinic,
    patientName,
    birthDate,
    protocol,
    stepId,
    actionPlan,
    medications,
    startsPaused: false,
    expiresAt: FAR_AHEAD,
    revokedAt: null,
    usedAt: null,
    unlinkedAt: null,
    ...facts,
  });
}
