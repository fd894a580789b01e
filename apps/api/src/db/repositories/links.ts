import type {
  ClinicContact,
  Day,
  Entry,
  EntryKind,
  Instant,
  LinkCodeTimes,
  StartingPlan,
} from '@smidgen/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { inAccountTransaction } from '../account-queue';
import type { Database, Queryable } from '../database';
import { auditEvents, clinicContact, clinicLinks, clinics, linkCodes, logEntries } from '../schema';
import { parseEntry, parseStartingPlan } from '../stored-json';
import { lockAccountRecords, type AccountRecords } from './account-records';

export interface CodeSummary extends LinkCodeTimes {
  /** It becomes the id of the link. */
  id: string;
  patientName: string;
}

export interface StoredLinkCode extends CodeSummary, StartingPlan {
  birthDate: Day;
  clinic: ClinicContact;
}

interface NewLink {
  codeId: string;
  patientId: string;
  usedAt: Instant;
  /** All codes that the clinic made for this patient. They are erased with the patient. */
  ownCodeIds: string[];
}

/** One account's records and links, while its lock is held. */
export interface AccountLinks extends AccountRecords {
  /**
   * Spends the code and returns the clinic's current details. Undefined if the code was used
   * or revoked meanwhile: of two calls at once, one succeeds.
   */
  startLink(link: NewLink): Promise<ClinicContact | undefined>;
  /** An unlink by the family also goes in the clinic's audit list. */
  endLink(linkId: string, unlink: Pick<Entry, 'author' | 'createdAt'>): Promise<void>;
  /** Oldest first. */
  listEntries(patientId: string, kinds: EntryKind[]): Promise<Entry[]>;
}

export interface LinkRepository {
  findCode(code: string): Promise<StoredLinkCode | undefined>;
  listCodesByBirthDate(clinicId: string, birthDate: Day): Promise<CodeSummary[]>;
  withLock<Result>(
    accountId: string,
    work: (account: AccountLinks) => Promise<Result>,
  ): Promise<Result>;
}

export async function lockAccountLinks(
  transaction: Queryable,
  accountId: string,
): Promise<AccountLinks> {
  return {
    ...(await lockAccountRecords(transaction, accountId)),

    async startLink({ codeId, patientId, usedAt, ownCodeIds }) {
      const [spent] = await transaction
        .update(linkCodes)
        .set({ usedAt, accountId, patientId })
        .where(and(eq(linkCodes.id, codeId), isNull(linkCodes.usedAt), isNull(linkCodes.revokedAt)))
        .returning({ id: linkCodes.id, clinicId: linkCodes.clinicId });
      if (!spent) return undefined;

      await transaction.insert(clinicLinks).values({ ...spent, accountId, patientId });
      await transaction
        .update(linkCodes)
        .set({ accountId, patientId })
        .where(and(inArray(linkCodes.id, ownCodeIds), isNull(linkCodes.accountId)));

      // The lock makes a change of the clinic's details wait, and then find this link.
      const [clinic] = await transaction
        .select(clinicContact)
        .from(clinics)
        .where(eq(clinics.id, spent.clinicId))
        .for('share');
      return clinic;
    },

    async endLink(linkId, { author, createdAt: at }) {
      const [ended] = await transaction
        .delete(clinicLinks)
        .where(and(eq(clinicLinks.accountId, accountId), eq(clinicLinks.id, linkId)))
        .returning({ clinicId: clinicLinks.clinicId });
      if (!ended) return;

      await transaction.update(linkCodes).set({ unlinkedAt: at }).where(eq(linkCodes.id, linkId));
      if (author === 'family') {
        await transaction
          .insert(auditEvents)
          .values({ ...ended, at, staffName: 'The family', action: 'unlinked', linkId });
      }
    },

    async listEntries(patientId, kinds) {
      const rows = await transaction
        .select({ format: logEntries.format, data: logEntries.data })
        .from(logEntries)
        .where(
          and(
            eq(logEntries.accountId, accountId),
            eq(logEntries.patientId, patientId),
            inArray(logEntries.kind, kinds),
          ),
        )
        .orderBy(logEntries.deviceTime);
      return rows.map(parseEntry);
    },
  };
}

export function createLinkRepository(database: Database): LinkRepository {
  return {
    async findCode(code) {
      const [found] = await database
        .select({ stored: linkCodes, clinic: clinicContact })
        .from(linkCodes)
        .innerJoin(clinics, eq(clinics.id, linkCodes.clinicId))
        .where(eq(linkCodes.code, code));
      return found && { ...found.stored, ...parseStartingPlan(found.stored), clinic: found.clinic };
    },

    listCodesByBirthDate: (clinicId, birthDate) =>
      database
        .select({
          id: linkCodes.id,
          patientName: linkCodes.patientName,
          expiresAt: linkCodes.expiresAt,
          revokedAt: linkCodes.revokedAt,
          usedAt: linkCodes.usedAt,
          unlinkedAt: linkCodes.unlinkedAt,
        })
        .from(linkCodes)
        .where(and(eq(linkCodes.clinicId, clinicId), eq(linkCodes.birthDate, birthDate))),

    withLock: (accountId, work) =>
      inAccountTransaction(database, accountId, async (transaction) =>
        work(await lockAccountLinks(transaction, accountId)),
      ),
  };
}
