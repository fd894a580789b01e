import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { AccountLinks, LinkRepository } from '../../repositories';
import { inTransaction, type Database, type Queryable } from '../database';
import { clinicContact, clinicLinks, clinics, linkCodes, logEntries } from '../schema';
import { lockAccountRecords } from './account-records';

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

    async endLink(linkId) {
      await transaction
        .delete(clinicLinks)
        .where(and(eq(clinicLinks.accountId, accountId), eq(clinicLinks.id, linkId)));
    },

    async listEntries(patientId, kinds) {
      const rows = await transaction
        .select({ data: logEntries.data })
        .from(logEntries)
        .where(
          and(
            eq(logEntries.accountId, accountId),
            eq(logEntries.patientId, patientId),
            inArray(logEntries.kind, kinds),
          ),
        )
        .orderBy(logEntries.deviceTime);
      return rows.map(({ data }) => data);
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
      return found && { ...found.stored, ...found.stored.startingPlan, clinic: found.clinic };
    },

    listCodeHolders: (clinicId, birthDate) =>
      database
        .select({
          id: linkCodes.id,
          patientName: linkCodes.patientName,
          revokedAt: linkCodes.revokedAt,
        })
        .from(linkCodes)
        .where(and(eq(linkCodes.clinicId, clinicId), eq(linkCodes.birthDate, birthDate))),

    withLock: (accountId, work) =>
      inTransaction(database, async (transaction) =>
        work(await lockAccountLinks(transaction, accountId)),
      ),
  };
}
