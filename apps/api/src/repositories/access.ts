import type { Instant } from '@smidgen/core';

export interface SessionKey {
  accountId: string;
  sessionId: string;
}

export interface RefreshHashes {
  usedTokenHash: string | null;
  successorHashes: string[];
}

export interface PullReport {
  /** The phone holds every record up to here. */
  cursor: string | null;
  lastSyncAt: Instant;
  /** Null keeps the zone of an earlier report. */
  timeZone: string | null;
}

export interface SyncState {
  syncEpoch: string;
  syncCounter: number;
}

export interface SessionRepository {
  add(key: SessionKey, hashes: RefreshHashes, createdAt: Instant): Promise<void>;
  /** With the zone that the account last reported. Undefined once the session has ended. */
  find(key: SessionKey): Promise<{ timeZone: string } | undefined>;
  /** Undefined once the session has ended. A pull with nothing new needs only this one step. */
  reportPull(key: SessionKey, report: PullReport): Promise<SyncState | undefined>;
  /** Ends the session if `decide` returns null. False if there is no session afterwards. */
  rotate(
    key: SessionKey,
    decide: (stored: RefreshHashes) => RefreshHashes | null,
  ): Promise<boolean>;
}

export interface ResetCode {
  codeHash: string;
  expiresAt: Instant;
  tries: number;
}

export interface ResetCodeRepository {
  /** Takes the place of the account's earlier code. */
  put(accountId: string, code: ResetCode): Promise<void>;
  /** Counts a try, and answers with that try included. */
  countTry(accountId: string): Promise<ResetCode | undefined>;
  /** Deletes the code if it has this hash. Of two calls at once, one gets true. */
  spend(accountId: string, codeHash: string): Promise<boolean>;
}

export interface ThrottleCount {
  tries: number;
  endsAt: Instant;
}

export interface ThrottleRepository {
  /** Counts a try in the running window, or else starts one that ends at `endsAt`. */
  countTry(key: string, now: Instant, endsAt: Instant): Promise<ThrottleCount>;
  takeBackTry(key: string): Promise<void>;
  forget(key: string): Promise<void>;
}
