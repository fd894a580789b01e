import { LIMITS, RECORD_FORMAT, jsonBytes } from '@smidgen/core';
import { fullRecord, type StoredRecord } from '../storage/stored-record';

const EMPTY_PUSH_BYTES = jsonBytes({ format: RECORD_FORMAT, records: [] });

export function pushedJson(stored: StoredRecord): unknown {
  return fullRecord(stored.unsent ?? stored);
}

/** Splits records into pushes that the server accepts, each patient ahead of their other records. */
export function inBatches(records: StoredRecord[]): StoredRecord[][] {
  const oldestFirst = [...records].sort((a, b) => a.record.revision - b.record.revision);
  const patients = oldestFirst.filter(({ record }) => record.type === 'patient');
  const others = oldestFirst.filter(({ record }) => record.type !== 'patient');

  const batches: StoredRecord[][] = [];
  let bytesLeft = 0;
  for (const stored of [...patients, ...others]) {
    const bytes = jsonBytes(pushedJson(stored)) + ','.length;
    const batch = batches.at(-1);
    if (batch && batch.length < LIMITS.recordsPerPush && bytes <= bytesLeft) {
      batch.push(stored);
      bytesLeft -= bytes;
    } else {
      batches.push([stored]);
      bytesLeft = LIMITS.bodyBytes - EMPTY_PUSH_BYTES - bytes;
    }
  }
  return batches;
}
