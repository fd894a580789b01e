import { LIMITS, type SyncRecord } from '@smidgen/core';

const EMPTY_PUSH_BYTES = JSON.stringify({ records: [] }).length;

/** Splits records into pushes that the server accepts, each patient ahead of what is theirs. */
export function inBatches(records: SyncRecord[]): SyncRecord[][] {
  const oldestFirst = [...records].sort((a, b) => a.revision - b.revision);
  const patients = oldestFirst.filter(({ type }) => type === 'patient');
  const others = oldestFirst.filter(({ type }) => type !== 'patient');

  const encoder = new TextEncoder();
  const batches: SyncRecord[][] = [];
  let bytesLeft = 0;
  for (const record of [...patients, ...others]) {
    const bytes = encoder.encode(`${JSON.stringify(record)},`).length;
    const batch = batches.at(-1);
    if (batch && batch.length < LIMITS.recordsPerPush && bytes <= bytesLeft) {
      batch.push(record);
      bytesLeft -= bytes;
    } else {
      batches.push([record]);
      bytesLeft = LIMITS.bodyBytes - EMPTY_PUSH_BYTES - bytes;
    }
  }
  return batches;
}
