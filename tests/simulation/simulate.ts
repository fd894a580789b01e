import { parseArgs } from 'node:util';
import { z } from 'zod';
import { failureOf, traceOf } from './harness/report';
import { runSchedule } from './harness/schedule';

const USAGE = 'Usage: npm run simulate -- [--schedules 200] [--from 1], or -- --seed N';
const PROGRESS_EVERY = 500;

const count = z.coerce.number().int().positive();
const optionsSchema = z.object({
  schedules: count.default(200),
  from: count.default(1),
  seed: count.optional(),
});

function readOptions(): z.infer<typeof optionsSchema> {
  try {
    const text = { type: 'string' } as const;
    const { values } = parseArgs({ options: { schedules: text, from: text, seed: text } });
    return optionsSchema.parse(values);
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

async function replay(seed: number): Promise<boolean> {
  const result = await runSchedule(seed);
  const passed = result.problems.length === 0;
  console.log(traceOf(result));
  console.log(`Seed ${seed} ${passed ? 'passed' : 'failed'}.`);
  return passed;
}

async function runMany(from: number, schedules: number): Promise<boolean> {
  let failed = 0;
  for (let done = 1; done <= schedules; done += 1) {
    const result = await runSchedule(from + done - 1);
    if (result.problems.length > 0) {
      failed += 1;
      console.log(failureOf(result));
    }
    if (done % PROGRESS_EVERY === 0 || done === schedules) {
      const seconds = Math.round(process.uptime());
      console.log(`Seeds ${from} to ${result.seed}: ${failed} failed, in ${seconds} s.`);
    }
  }
  return failed === 0;
}

const { schedules, from, seed } = readOptions();
const passed = seed ? await replay(seed) : await runMany(from, schedules);
process.exitCode = passed ? 0 : 1;
