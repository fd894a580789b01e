import type { Result } from './schedule';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Ids become #1, #2 and so on. That reads better, and the server's own ids differ in each run. */
export function traceOf({ trace }: Result): string {
  const numbers = new Map<string, number>();
  return trace.join('\n').replace(UUID, (id) => {
    if (!numbers.has(id)) numbers.set(id, numbers.size + 1);
    return `#${numbers.get(id)}`;
  });
}

export function failureOf({ seed, problems }: Result): string {
  return [
    `Seed ${seed} failed:`,
    ...problems.map((problem) => `  ${problem}`),
    `Replay it with: npm run simulate -- --seed ${seed}`,
  ].join('\n');
}
