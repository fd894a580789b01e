import type { ClinicContact, Day, Entry, EntryKind, Instant, NewLinkCode } from '@smidgen/core';
import type { AccountRecords } from './records';

export interface StoredLinkCode extends NewLinkCode {
  /** It becomes the id of the link. */
  id: string;
  clinic: ClinicContact;
  expiresAt: Instant;
  revokedAt: Instant | null;
  usedAt: Instant | null;
}

export type CodeHolder = Pick<StoredLinkCode, 'id' | 'patientName' | 'revokedAt'>;

export interface NewLink {
  codeId: string;
  patientId: string;
  usedAt: Instant;
  /** All codes that the clinic made for this patient. They are erased with the patient. */
  ownCodeIds: string[];
}

/** One account's records and links, while its lock is held. */
export interface AccountLinks extends AccountRecords {
  /**
   * Answers with the clinic's details as they are now. Undefined if the code was used or revoked
   * meanwhile: of two calls at once, one succeeds.
   */
  startLink(link: NewLink): Promise<ClinicContact | undefined>;
  endLink(linkId: string): Promise<void>;
  /** Oldest first. */
  listEntries(patientId: string, kinds: EntryKind[]): Promise<Entry[]>;
}

export interface LinkRepository {
  findCode(code: string): Promise<StoredLinkCode | undefined>;
  listCodeHolders(clinicId: string, birthDate: Day): Promise<CodeHolder[]>;
  withLock<Result>(
    accountId: string,
    work: (account: AccountLinks) => Promise<Result>,
  ): Promise<Result>;
}
